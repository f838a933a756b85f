import { endAlarm, startAlarm, type Turn } from './alarm';
import { extendTrail, isFresh, type Fix, type Sighting } from './fixTrust';
import { newestSighting, SHOCK_ALLOWANCE, type MonitorState } from './state';

const FIXES_TO_RETURN = 2;
const INSIDE_TO_REFILL_MS = 60_000;

export function breakRun(state: MonitorState) {
  state.run = null;
  if (state.zone.is === 'outside') {
    state.zone = { is: 'inside' };
  }
}

/** Moves the zone by one decisive fix. */
export function moveZone(turn: Turn, side: 'inside' | 'outside') {
  const { state } = turn;
  const { zone } = state;
  if (zone.is === 'disarmed') {
    return;
  }
  if (side === 'inside') {
    if (zone.is !== 'alarming') {
      state.zone = { is: 'inside' };
    } else if (state.run?.count === FIXES_TO_RETURN) {
      endAlarm(turn, 'returned');
    }
  } else if (zone.is === 'unknown') {
    state.zone = { is: 'cooldown', cause: 'startedOutside' };
  } else if (zone.is === 'inside') {
    state.zone = { is: 'outside' };
  } else if (zone.is === 'outside') {
    startAlarm(turn);
  } else if (zone.is === 'cooldown' && zone.cause === 'disconnected') {
    state.zone = { is: 'cooldown', cause: 'reconnectedOutside' };
  }
}

function countSighting(turn: Turn, { side, fix }: Sighting) {
  const { state } = turn;
  if (side === 'doubtful') {
    breakRun(state);
    return;
  }
  const run =
    state.run?.side === side
      ? { ...state.run, count: state.run.count + 1 }
      : { side, count: 1, since: fix.measuredAt };
  state.run = run;
  if (side === 'inside' && fix.measuredAt - run.since >= INSIDE_TO_REFILL_MS) {
    state.shocksLeft = SHOCK_ALLOWANCE;
  }
  moveZone(turn, side);
}

export function takeFix(turn: Turn, fix: Fix) {
  const { state, now } = turn;
  state.trail = extendTrail(state.trail, fix, state.boundary);
  state.isTracking = true;
  const sighting = newestSighting(state);
  if (!sighting || !isFresh(sighting, now)) {
    return;
  }
  // Also without a fence: one that is drawn and armed between two fixes is not blind.
  if (sighting.side !== 'doubtful') {
    state.expectingFixSince = Math.max(state.expectingFixSince, fix.measuredAt);
  }
  if (state.fence) {
    countSighting(turn, sighting);
  }
}
