export const INTENSITY = { min: 1, max: 5 };
export const RADIUS_FT = { min: 100, max: 3000 };
export const VERTEX_COUNT = { min: 3, max: 30 };
export const FENCE_NAME_LENGTH = 40;
export const NICKNAME_LENGTH = 30;
export const FIXES_KEPT = 500;
export const LOG_ENTRIES_KEPT = 5000;

export const ALARM_MS = 180_000;
export const SHOCK_SPACING_MS = 1000;
/** How far ahead a frame's expiry may lie. */
export const FRAME_LIFE_MS = 2000;
export const HOLD_MS = 1000;
export const COMMAND_SPACING_MS = 1000;

export const isIntensity = (value: unknown): value is number =>
  typeof value === 'number' &&
  Number.isInteger(value) &&
  value >= INTENSITY.min &&
  value <= INTENSITY.max;
