import { ALARM_MS, FRAME_LIFE_MS } from '../limits';
import { alarmPulse } from '../pulse';
import type { EndReason } from '../records';
import { judgeShock } from './shockRules';
import type { MonitorEffect, MonitorState } from './state';

const FRAME_PERIOD_MS = 5000;
const FRAME_SPACING_MS = 4000;

/** One step in progress. `state` is a shallow copy, so replacing its fields changes nothing outside. */
export interface Turn {
  state: MonitorState;
  effects: MonitorEffect[];
  now: number;
}

export function startAlarm({ state, effects, now }: Turn) {
  if (state.fence) {
    state.zone = {
      is: 'alarming',
      startedAt: now,
      nextFrameAt: Math.max(now, state.lastFrameAt + FRAME_SPACING_MS),
    };
    effects.push({ type: 'alarmStarted', fence: state.fence });
  }
}

/** Does nothing unless an alarm is running. */
export function endAlarm({ state, effects, now }: Turn, reason: EndReason) {
  if (state.zone.is === 'alarming') {
    const alarmRanMs = Math.min(now - state.zone.startedAt, ALARM_MS);
    effects.push({ type: 'alarmEnded', reason, alarmRanMs });
    state.zone =
      reason === 'returned'
        ? { is: 'inside' }
        : { is: 'cooldown', cause: reason };
  }
}

export function sendDueFrame({ state, effects, now }: Turn) {
  const { zone, fence } = state;
  if (zone.is !== 'alarming' || !fence || now < zone.nextFrameAt) {
    return;
  }
  const verdict = fence.alarmLevel === 3 ? judgeShock(state, now) : null;
  const shockUntil = verdict?.withheld === null ? verdict.justifiedUntil : null;
  const alarmRanMs = now - zone.startedAt;
  effects.push({
    type: 'frame',
    pulse: alarmPulse(fence, shockUntil !== null),
    notAfter: Math.min(
      now + FRAME_LIFE_MS,
      zone.startedAt + ALARM_MS - 1,
      shockUntil ?? Infinity,
    ),
    alarmRanMs,
  });
  // The next frame keeps to the 5 s grid: slots that are past or too near are skipped.
  const slot = Math.ceil((alarmRanMs + FRAME_SPACING_MS) / FRAME_PERIOD_MS);
  state.zone = {
    ...zone,
    nextFrameAt: zone.startedAt + slot * FRAME_PERIOD_MS,
  };
  state.lastFrameAt = now;
}
