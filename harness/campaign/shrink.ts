import type { Episode } from './episode';
import { HOUR_MS } from './plan';
import { playEpisode, type Violation } from './playEpisode';

/** Simulated time, so that the result is the same on any machine. */
const BUDGET_MS = 400 * HOUR_MS;
/** Whole inspections and whole fixes, so that what moves earlier keeps its phase. */
const GRID_MS = 5000;
const SHORTEST_GAPS_MS = [5000, 70_000];

export interface Failure {
  episode: Episode;
  violation: Violation;
}

const kindOf = ({ check, detail }: Violation) =>
  check + detail.replace(/\d+/g, '');

const endingAt = ({ episode, violation }: Failure): Failure => ({
  violation,
  episode: {
    ...episode,
    untilMs: violation.atMs,
    steps: episode.steps.filter(step => step.atMs <= violation.atMs),
  },
});

/** Moves step `from` and all after it earlier, to about `gapMs` after the step before. */
function closeGap(episode: Episode, from: number, gapMs: number): Episode {
  const { steps, untilMs } = episode;
  const idleMs = (steps[from]?.atMs ?? 0) - (steps[from - 1]?.atMs ?? 0);
  const cutMs = Math.max(0, Math.floor((idleMs - gapMs) / GRID_MS) * GRID_MS);
  return {
    ...episode,
    untilMs: untilMs - cutMs,
    steps: steps.map((step, i) =>
      i < from ? step : { ...step, atMs: step.atMs - cutMs },
    ),
  };
}

const without = (episode: Episode, from: number, length: number): Episode => ({
  ...episode,
  steps: episode.steps.filter((_, i) => i < from || i >= from + length),
});

/** Removes steps and idle time for as long as it still fails in the same way. */
export async function shrink(failure: Failure): Promise<Failure> {
  let best = endingAt(failure);
  let spentMs = 0;

  async function keepIfFailing(episode: Episode) {
    if (spentMs > BUDGET_MS) {
      return false;
    }
    spentMs += episode.untilMs;
    const violation = await playEpisode(episode);
    const stillFails =
      violation !== null && kindOf(violation) === kindOf(failure.violation);
    if (stillFails) {
      best = endingAt({ episode, violation });
    }
    return stillFails;
  }

  // Most failures need only their last scenes, and those are cheap to try.
  const { length } = best.episode.steps;
  for (let kept = 8; kept < length; kept = Math.ceil(kept * 1.3)) {
    const tail = closeGap(without(best.episode, 0, length - kept), 0, 0);
    if (await keepIfFailing(tail)) {
      break;
    }
  }
  for (let size = best.episode.steps.length; size > 1; ) {
    size = Math.ceil(size / 2);
    for (let from = 0; from < best.episode.steps.length; ) {
      if (!(await keepIfFailing(without(best.episode, from, size)))) {
        from += size;
      }
    }
  }
  for (let from = 0; from < best.episode.steps.length; from++) {
    for (const gapMs of SHORTEST_GAPS_MS) {
      const sooner = closeGap(best.episode, from, gapMs);
      if (sooner.untilMs < best.episode.untilMs) {
        await keepIfFailing(sooner);
      }
    }
  }
  return best;
}
