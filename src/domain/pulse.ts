import type { CommandKind, FenceRules, Intensities } from './records';

/** One short stimulus that ends by itself. A null intensity leaves that part out. */
export interface Pulse {
  sound: boolean;
  light: boolean;
  vibration: number | null;
  shock: number | null;
}

export const hasIntensity = (kind: CommandKind): kind is keyof Intensities =>
  kind === 'vibration' || kind === 'shock';

export const commandPulse = (kind: CommandKind, intensity: number): Pulse => ({
  sound: kind === 'sound',
  light: kind === 'light',
  vibration: kind === 'vibration' ? intensity : null,
  shock: kind === 'shock' ? intensity : null,
});

export const alarmPulse = (fence: FenceRules, withShock: boolean): Pulse => ({
  sound: true,
  light: false,
  vibration: fence.alarmLevel >= 2 ? fence.vibrationIntensity : null,
  shock: withShock ? fence.shockIntensity : null,
});
