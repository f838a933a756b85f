import { boundaryOf } from '../geo/boundary';
import { ALARM_MS } from '../limits';
import { fenceRulesSchema, type CollarState, type Fence } from '../records';
import { endAlarm, sendDueFrame, type Turn } from './alarm';
import { extendTrail, FIX_LIFE_MS, type Sighting } from './fixTrust';
import { EVIDENCE_LIFE_MS } from './shockRules';
import {
  freshSighting,
  initialMonitor,
  isConnected,
  newestSighting,
  type MonitorEvent,
  type MonitorState,
} from './state';
import { breakRun, moveZone, takeFix } from './zone';

const LONG_LINK_LOSS_MS = 30_000;
const BATTERY_PCT = { critical: 10, low: 20, recharged: 25 };

export type ArmRefusal = 'noFence' | 'disconnected' | 'noFreshFix';

export function armRefusal(
  state: MonitorState,
  now: number,
): ArmRefusal | null {
  if (!state.fence) {
    return 'noFence';
  }
  if (!isConnected(state.link)) {
    return 'disconnected';
  }
  return freshSighting(state, now) ? null : 'noFreshFix';
}

function arm(turn: Turn) {
  const { state, now } = turn;
  if (state.zone.is === 'disarmed' && !armRefusal(state, now)) {
    state.zone = { is: 'unknown' };
    const side = newestSighting(state)?.side;
    if (side === 'inside' || side === 'outside') {
      moveZone(turn, side);
    }
  }
}

function disarm(turn: Turn) {
  endAlarm(turn, 'user_stopped');
  turn.state.zone = { is: 'disarmed' };
}

function loseTrack(state: MonitorState) {
  state.isTracking = false;
  breakRun(state);
}

function changeLink(turn: Turn, link: CollarState) {
  const { state, now } = turn;
  if (link === 'awake' && state.link !== 'awake') {
    state.expectingFixSince = now;
  } else if (link !== 'awake') {
    loseTrack(state);
  }
  if (isConnected(link)) {
    state.linkLostAt = null;
  } else if (isConnected(state.link)) {
    state.linkLostAt = now;
    endAlarm(turn, 'disconnected');
    if (state.zone.is === 'cooldown') {
      state.zone = { is: 'cooldown', cause: 'disconnected' };
    }
  }
  state.link = link;
}

const rulesOf = (fence: Fence | null) =>
  fence && JSON.stringify([fence.id, fenceRulesSchema.parse(fence)]);

function changeFence(turn: Turn, fence: Fence | null) {
  const { state } = turn;
  const isOnlyRenamed = rulesOf(fence) === rulesOf(state.fence);
  state.fence = fence;
  if (isOnlyRenamed) {
    return;
  }
  const staysArmed = fence !== null && state.zone.is !== 'disarmed';
  disarm(turn);
  if (staysArmed) {
    state.zone = { is: 'unknown' };
  }
  const boundary = fence && boundaryOf(fence);
  state.boundary = boundary;
  state.run = null;
  state.trail = state.trail.reduce<Sighting[]>(
    (trail, { fix }) => extendTrail(trail, fix, boundary),
    [],
  );
}

/** A reading that wobbles round a threshold warns once. */
function readBattery(state: MonitorState, pct: number) {
  if (pct <= BATTERY_PCT.critical) {
    state.battery = 'critical';
  } else if (pct > BATTERY_PCT.recharged) {
    state.battery = 'fine';
  } else if (pct <= BATTERY_PCT.low && state.battery === 'fine') {
    state.battery = 'low';
  }
}

function expireDeadlines(turn: Turn) {
  const { state, now } = turn;
  if (state.zone.is === 'alarming' && now - state.zone.startedAt >= ALARM_MS) {
    endAlarm(turn, 'timeout');
  }
  if (!freshSighting(state, now)) {
    breakRun(state);
  }
  if (state.linkLostAt !== null && now - state.linkLostAt > LONG_LINK_LOSS_MS) {
    state.shocksLeft = 0;
  }
}

function applyEvent(turn: Turn, event: MonitorEvent) {
  const { state } = turn;
  switch (event.type) {
    case 'tick':
      break;
    case 'fix':
      takeFix(turn, event.fix);
      break;
    case 'noPosition':
      loseTrack(state);
      break;
    case 'link':
      changeLink(turn, event.state);
      break;
    case 'battery':
      readBattery(state, event.pct);
      break;
    case 'arm':
      arm(turn);
      break;
    case 'disarm':
      disarm(turn);
      break;
    case 'stop':
      if (state.zone.is === 'alarming') {
        state.shocksLeft = 0;
        endAlarm(turn, 'user_stopped');
      }
      break;
    case 'shockSent':
      state.shocksLeft -= 1;
      break;
    case 'fenceChanged':
      changeFence(turn, event.fence);
      break;
    case 'collarChanged': {
      disarm(turn);
      const { fence, boundary, lastFrameAt } = state;
      // Another dog has not earned the allowance, and a switch and back must not hide a lost link.
      const shocksLeft = event.hadOne ? 0 : state.shocksLeft;
      turn.state = {
        ...initialMonitor(shocksLeft),
        fence,
        boundary,
        lastFrameAt,
      };
      break;
    }
  }
}

/** The monitor: expires deadlines, applies the event, then sends what is due. */
export function step(state: MonitorState, event: MonitorEvent, now: number) {
  const turn: Turn = { state: { ...state }, effects: [], now };
  expireDeadlines(turn);
  applyEvent(turn, event);
  sendDueFrame(turn);
  return { state: turn.state, effects: turn.effects };
}

/** When the state, or what the owner is told, next changes without an event. */
export function nextDeadline(state: MonitorState, now: number): number {
  const { zone } = state;
  const measuredAt = newestSighting(state)?.fix.measuredAt ?? -Infinity;
  const deadlines = [
    measuredAt + FIX_LIFE_MS + 1,
    state.expectingFixSince + FIX_LIFE_MS + 1,
  ];
  if (zone.is === 'alarming') {
    deadlines.push(
      zone.nextFrameAt,
      zone.startedAt + ALARM_MS,
      measuredAt + EVIDENCE_LIFE_MS + 1,
    );
  }
  return Math.min(...deadlines.filter(at => at > now));
}
