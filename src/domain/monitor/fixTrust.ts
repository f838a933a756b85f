import type { Boundary } from '../geo/boundary';
import type { LatLon } from '../geo/sphere';

export const FIX_LIFE_MS = 30_000;
const ASSUMED_ACCURACY_M = 5;
const GOOD_ACCURACY_M = 10;
const WIDEST_MARGIN_M = 100;
const RUNNING_AWAY = { overMs: 8000, speedMps: 2, gainedM: 16 };

export interface Fix extends LatLon {
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  /** When the collar measured it, on the app's timeline. */
  measuredAt: number;
}

/** A fix, judged against the active fence and the fixes before it. */
export interface Sighting {
  fix: Fix;
  /** Metres outside the line; zero or less inside, and without a fence. */
  beyondM: number;
  /** The worst accuracy reported in the 30 s up to this fix. */
  errorM: number;
  side: 'inside' | 'outside' | 'doubtful';
}

export const isWeak = (errorM: number) => errorM > GOOD_ACCURACY_M;

export const isFresh = ({ fix }: Sighting, now: number) =>
  now - fix.measuredAt <= FIX_LIFE_MS;

/** The last sighting made at or before `time`. */
export const sightingAt = (trail: readonly Sighting[], time: number) =>
  trail.filter(({ fix }) => fix.measuredAt <= time).pop();

/**
 * A resting receiver's position wanders, but its speed comes from Doppler shift and stays low.
 * When both agree that the dog is leaving, the position deserves more trust.
 */
function isRunningAway(trail: readonly Sighting[], fix: Fix, beyondM: number) {
  const start = sightingAt(trail, fix.measuredAt - RUNNING_AWAY.overMs);
  return (
    start !== undefined &&
    beyondM - start.beyondM >= RUNNING_AWAY.gainedM &&
    [...trail.slice(trail.indexOf(start) + 1).map(s => s.fix), fix].every(
      ({ speedMps }) => (speedMps ?? 0) >= RUNNING_AWAY.speedMps,
    )
  );
}

function sideOfLine(
  trail: readonly Sighting[],
  fix: Fix,
  beyondM: number,
  errorM: number,
): Sighting['side'] {
  if (beyondM <= 0) {
    return 'inside';
  }
  if (!isWeak(errorM)) {
    return 'outside';
  }
  const errors = isRunningAway(trail, fix, beyondM) ? 1 : 2;
  const marginM = Math.min(errors * errorM, WIDEST_MARGIN_M);
  return beyondM < marginM ? 'doubtful' : 'outside';
}

/** The trail of the last 30 s, oldest first, with `fix` judged and added. */
export function extendTrail(
  trail: readonly Sighting[],
  fix: Fix,
  boundary: Boundary | null,
): Sighting[] {
  const kept = trail.filter(sighting => isFresh(sighting, fix.measuredAt));
  const errorM = kept.reduce(
    (worst, earlier) =>
      Math.max(worst, earlier.fix.accuracyM ?? ASSUMED_ACCURACY_M),
    fix.accuracyM ?? ASSUMED_ACCURACY_M,
  );
  const beyondM = boundary?.metresBeyond(fix) ?? 0;
  const side = sideOfLine(kept, fix, beyondM, errorM);
  kept.push({ fix, beyondM, errorM, side });
  return kept;
}
