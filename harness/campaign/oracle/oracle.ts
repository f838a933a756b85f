import type { Stage } from '../stage';
import type { Expect } from './checks';
import { checkFrames } from './frames';
import { checkLiveness } from './liveness';
import { checkRecords } from './records';
import { checkOwnerIsTold } from './told';
import { followTruth } from './truth';

export function attachOracle(stage: Stage, expect: Expect) {
  const truth = followTruth(stage, expect);
  checkFrames(truth);
  checkLiveness(truth);
  checkOwnerIsTold(truth);
  checkRecords(truth);
}
