import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { WithheldReason } from './monitor/shockRules';
import { alarmMsLeft, type Chip, type Watch } from './monitor/status';
import type { AlarmLevel, CommandKind, EndReason } from './records';

// Words that more than one screen, notification or export must agree on.

export const RANGE_CAUTION =
  'The fence works only while this phone is within Bluetooth range of the collar. Disarm it before a walk.';

export const ALREADY_OUTSIDE = {
  title: 'Dog is already outside the zone',
  body: 'No alarm will start until the dog has been back inside.',
};

export const INTERRUPTED = {
  title: 'Monitoring stopped',
  body: 'The app was closed while armed. Your dog is not watched until you arm it again.',
};

export const COMMAND_LABEL: Record<CommandKind, string> = {
  sound: 'Sound',
  vibration: 'Vibration',
  shock: 'Shock',
  light: 'Light',
};

export const commandText = (kind: CommandKind, intensity: number | null) =>
  intensity === null
    ? COMMAND_LABEL[kind]
    : `${COMMAND_LABEL[kind]} ${intensity}`;

export const LEVEL_LABEL: Record<AlarmLevel, string> = {
  1: 'Sound',
  2: 'Sound and vibration',
  3: 'Sound, vibration and shock',
};

export const END_LABEL: Record<EndReason, string> = {
  timeout: 'Timed out',
  returned: 'Dog returned',
  user_stopped: 'Stopped by you',
  disconnected: 'Disconnected',
};

export const WATCH_TEXT: Record<Watch, string> = {
  off: 'Monitoring is off',
  on: 'Monitoring is on',
  paused: 'Paused until the dog is back inside',
  waiting: 'Not watching yet: waiting for a clear fix',
  noLink: 'Not watching: the collar is disconnected',
  blind: 'Not watching: no usable GPS position',
};

export const WITHHELD_TEXT: Record<WithheldReason, string> = {
  noFreshEvidence: 'Shock withheld: no fresh position',
  notClearlyOutside: 'Shock withheld: not clearly outside',
  headingHome: 'Shock withheld: the dog is heading home',
  allowanceSpent: 'Shock withheld until the dog has stayed inside for a minute',
};

const CHIP_LABEL: Record<Chip, string> = {
  disconnected: 'Disconnected',
  asleep: 'Collar asleep',
  noFix: 'No fix',
  alarm: 'Alarm running',
  outside: 'Outside',
  inside: 'Inside',
  noFence: 'No active fence',
};

/** mm:ss, rounded up so that a countdown reaches 00:00 only at its end. */
export const minutesAndSeconds = (ms: number) =>
  new Date(Math.ceil(ms / 1000) * 1000).toISOString().slice(14, 19);

export const chipText = (
  chip: Chip,
  alarmStartedAt: number | null,
  now: number,
) =>
  chip === 'alarm' && alarmStartedAt !== null
    ? `${CHIP_LABEL.alarm} ${minutesAndSeconds(
        alarmMsLeft(alarmStartedAt, now),
      )}`
    : CHIP_LABEL[chip];

export const ageText = (ageMs: number) =>
  ageMs < 60_000
    ? `${Math.max(0, Math.floor(ageMs / 1000))} s ago`
    : `${formatDistanceStrict(0, ageMs, { roundingMethod: 'floor' })} ago`;
