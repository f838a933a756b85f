import { isWeak, sightingAt, type Sighting } from './fixTrust';
import { newestSighting, type MonitorState } from './state';

export const EVIDENCE_LIFE_MS = 3000;
const HEADING_HOME = { overMs: 5000, nearerM: 3 };
const WEAK_ERRORS_TO_CLEAR = 4;

export type WithheldReason =
  | 'noFreshEvidence'
  | 'notClearlyOutside'
  | 'headingHome'
  | 'allowanceSpent';

export type ShockVerdict =
  | { withheld: WithheldReason }
  | { withheld: null; justifiedUntil: number };

/** Without a fix from exactly 5 s ago, the one on either side of that moment speaks for the dog. */
function isHeadingHome(trail: readonly Sighting[], newest: Sighting) {
  const then = newest.fix.measuredAt - HEADING_HOME.overMs;
  return [
    sightingAt(trail, then),
    trail.find(({ fix }) => fix.measuredAt >= then),
  ].some(
    before => before && before.beyondM - newest.beyondM >= HEADING_HOME.nearerM,
  );
}

/** Whether a level 3 frame sent now may carry its shock. */
export function judgeShock(state: MonitorState, now: number): ShockVerdict {
  const newest = newestSighting(state);
  if (
    !newest ||
    !state.isTracking ||
    now - newest.fix.measuredAt > EVIDENCE_LIFE_MS
  ) {
    return { withheld: 'noFreshEvidence' };
  }
  const { beyondM, errorM, fix } = newest;
  if (beyondM <= errorM * (isWeak(errorM) ? WEAK_ERRORS_TO_CLEAR : 1)) {
    return { withheld: 'notClearlyOutside' };
  }
  if (isHeadingHome(state.trail, newest)) {
    return { withheld: 'headingHome' };
  }
  if (state.shocksLeft <= 0) {
    return { withheld: 'allowanceSpent' };
  }
  return { withheld: null, justifiedUntil: fix.measuredAt + EVIDENCE_LIFE_MS };
}
