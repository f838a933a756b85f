import { createAppLife } from './appLife';
import { countEvents, createCounts } from './counts';
import { releaseDog } from './dog';
import { FAULTS, type Episode, type Fault, type Step } from './episode';
import { createMishaps } from './mishaps';
import type { Check } from './oracle/checks';
import { attachOracle } from './oracle/oracle';
import { createOwner } from './owner';
import { createRandom } from './random';
import { createStage } from './stage';
import { count } from './tally';

const INSPECT_EVERY_MS = 5000;

export interface Violation {
  check: Check;
  atMs: number;
  detail: string;
}

const isFault = (kind: Step['do']): kind is Fault => kind in FAULTS;

/** Plays an episode on the real app, and answers the first promise that it broke. */
export async function playEpisode(
  { seed, steps, untilMs }: Episode,
  counts = createCounts(),
): Promise<Violation | null> {
  let violation: Violation | null = null;

  function expect(check: Check, holds: boolean, detail = '') {
    count(counts.checks, check);
    if (!holds) {
      violation ??= { check, atMs: time.now(), detail };
    }
  }
  const crash = (error: unknown) => expect('noCrash', false, String(error));

  const random = createRandom(seed);
  const stage = createStage(random, counts.faults, crash);
  const { time } = stage;
  attachOracle(stage, expect);
  countEvents(stage, counts);
  const life = createAppLife(stage);
  const startFault = createMishaps(stage, life);
  const acts = { ...createOwner(stage), ...releaseDog(stage, random) };

  function play(step: Step) {
    const dice = createRandom(step.seed);
    if (isFault(step.do)) {
      startFault(step.do, step.forMs, dice);
    } else {
      count(counts.acts, step.do);
      acts[step.do](step.forMs, dice);
    }
  }

  function inspect() {
    time.after(INSPECT_EVERY_MS, inspect);
    stage.happenings.emit('inspection');
  }

  process.on('unhandledRejection', crash);
  try {
    life.launch();
    inspect();
    for (const step of steps) {
      await time.advanceTo(Math.min(step.atMs, untilMs));
      if (violation || step.atMs > untilMs) {
        break;
      }
      play(step);
    }
    await time.advanceTo(violation ? time.now() : untilMs);
    expect('noCrash', true);
  } catch (error) {
    crash(error);
  } finally {
    process.off('unhandledRejection', crash);
  }
  return violation;
}
