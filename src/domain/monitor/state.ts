import type { Boundary } from '../geo/boundary';
import type { Pulse } from '../pulse';
import type { CollarState, EndReason, Fence } from '../records';
import { isFresh, type Fix, type Sighting } from './fixTrust';

// Every time in this folder is milliseconds on the app's timeline.

export const SHOCK_ALLOWANCE = 36;

export type PauseCause =
  | Exclude<EndReason, 'returned'>
  | 'startedOutside'
  | 'reconnectedOutside';

export type Zone =
  | { is: 'disarmed' | 'unknown' | 'inside' | 'outside' }
  | { is: 'alarming'; startedAt: number; nextFrameAt: number }
  | { is: 'cooldown'; cause: PauseCause };

export interface MonitorState {
  zone: Zone;
  fence: Fence | null;
  boundary: Boundary | null;
  link: CollarState;
  /** Set while a link that was up is down. */
  linkLostAt: number | null;
  trail: Sighting[];
  /** False once the collar has slept, lost its position or disconnected after the newest fix. */
  isTracking: boolean;
  /** The consecutive fixes on one side that end with the newest. */
  run: { side: 'inside' | 'outside'; count: number; since: number } | null;
  /** The later of the last decisive fix and the collar's waking. */
  expectingFixSince: number;
  lastFrameAt: number;
  shocksLeft: number;
  battery: 'fine' | 'low' | 'critical';
}

export type MonitorEvent =
  | { type: 'tick' | 'arm' | 'disarm' | 'stop' | 'noPosition' }
  | { type: 'shockSent' }
  | { type: 'collarChanged'; hadOne: boolean }
  | { type: 'fix'; fix: Fix }
  | { type: 'link'; state: CollarState }
  | { type: 'battery'; pct: number }
  | { type: 'fenceChanged'; fence: Fence | null };

export type MonitorEffect =
  | { type: 'frame'; pulse: Pulse; notAfter: number; alarmRanMs: number }
  | { type: 'alarmStarted'; fence: Fence }
  | { type: 'alarmEnded'; reason: EndReason; alarmRanMs: number };

export const initialMonitor = (shocksLeft: number): MonitorState => ({
  zone: { is: 'disarmed' },
  fence: null,
  boundary: null,
  link: 'disconnected',
  linkLostAt: null,
  trail: [],
  isTracking: false,
  run: null,
  expectingFixSince: -Infinity,
  lastFrameAt: -Infinity,
  shocksLeft,
  battery: 'fine',
});

export const isConnected = (link: CollarState) =>
  link === 'awake' || link === 'asleep';

export const newestSighting = ({ trail }: MonitorState): Sighting | undefined =>
  trail[trail.length - 1];

export function freshSighting(state: MonitorState, now: number) {
  const newest = newestSighting(state);
  return newest && isFresh(newest, now) ? newest : undefined;
}
