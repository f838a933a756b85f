import { ALARM_MS } from '../limits';
import { FIX_LIFE_MS, isWeak, type Fix } from './fixTrust';
import { judgeShock, type WithheldReason } from './shockRules';
import {
  freshSighting,
  isConnected,
  newestSighting,
  type MonitorState,
  type Zone,
} from './state';

export type Chip =
  | 'disconnected'
  | 'asleep'
  | 'noFix'
  | 'alarm'
  | 'outside'
  | 'inside'
  | 'noFence';

/** Only `on` means that an escape would raise the alarm. */
export type Watch = 'off' | 'on' | 'paused' | 'waiting' | 'noLink' | 'blind';

export type Concern =
  | 'alarm'
  | 'timeout'
  | 'startedOutside'
  | 'reconnectedOutside'
  | 'outOfRange'
  | 'blind'
  | 'batteryLow'
  | 'batteryCritical';

/** What screens know of the monitor. */
export interface MonitorStatus {
  armed: boolean;
  zoneState: Exclude<Zone['is'], 'disarmed'>;
  consecutiveOutside: number;
  alarmStartedAt: number | null;
  chip: Chip;
  watch: Watch;
  hasWeakGps: boolean;
  shockWithheld: WithheldReason | null;
  fix: Fix | null;
}

const isBlind = (state: MonitorState, now: number) =>
  state.link === 'awake' && now - state.expectingFixSince > FIX_LIFE_MS;

function chipOf(state: MonitorState, now: number): Chip {
  if (!isConnected(state.link)) {
    return 'disconnected';
  }
  if (state.link === 'asleep') {
    return 'asleep';
  }
  const sighting = freshSighting(state, now);
  if (!sighting) {
    return 'noFix';
  }
  if (state.zone.is === 'alarming') {
    return 'alarm';
  }
  if (!state.fence) {
    return 'noFence';
  }
  return sighting.side === 'inside' ? 'inside' : 'outside';
}

function watchOf(state: MonitorState, chip: Chip, now: number): Watch {
  if (state.zone.is === 'disarmed') {
    return 'off';
  }
  if (chip === 'disconnected') {
    return 'noLink';
  }
  if (chip === 'noFix' || isBlind(state, now)) {
    return 'blind';
  }
  if (state.zone.is === 'cooldown') {
    return 'paused';
  }
  return state.zone.is === 'unknown' ? 'waiting' : 'on';
}

export function statusOf(state: MonitorState, now: number): MonitorStatus {
  const { zone, run } = state;
  const chip = chipOf(state, now);
  const fresh = freshSighting(state, now);
  const mayShock = zone.is === 'alarming' && state.fence?.alarmLevel === 3;
  return {
    armed: zone.is !== 'disarmed',
    zoneState: zone.is === 'disarmed' ? 'unknown' : zone.is,
    consecutiveOutside: run?.side === 'outside' ? run.count : 0,
    alarmStartedAt: zone.is === 'alarming' ? zone.startedAt : null,
    chip,
    watch: watchOf(state, chip, now),
    hasWeakGps: fresh !== undefined && isWeak(fresh.errorM),
    shockWithheld: mayShock ? judgeShock(state, now).withheld : null,
    fix: newestSighting(state)?.fix ?? null,
  };
}

/** What the owner should have a notification about right now. */
export function concernsOf(state: MonitorState, now: number): Concern[] {
  const { zone } = state;
  const concerns: Concern[] = [];
  if (zone.is === 'alarming') {
    concerns.push('alarm');
  }
  if (
    zone.is === 'cooldown' &&
    zone.cause !== 'user_stopped' &&
    zone.cause !== 'disconnected' &&
    state.run?.side !== 'inside'
  ) {
    concerns.push(zone.cause);
  }
  if (state.linkLostAt !== null) {
    concerns.push('outOfRange');
  }
  if (zone.is !== 'disarmed' && isBlind(state, now)) {
    concerns.push('blind');
  }
  if (state.battery !== 'fine') {
    concerns.push(state.battery === 'low' ? 'batteryLow' : 'batteryCritical');
  }
  return concerns;
}

export const alarmMsLeft = (startedAt: number, now: number) =>
  Math.max(0, startedAt + ALARM_MS - now);
