import { z } from 'zod';
import { INTENSITY, RADIUS_FT, VERTEX_COUNT } from './limits';

// What is stored. Positions are WGS-84; times are milliseconds since 1970.

const id = z.string().min(1);
const time = z.int().min(-8.64e15).max(8.64e15);
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
const intensity = z.int().min(INTENSITY.min).max(INTENSITY.max);
const alarmLevel = z.literal([1, 2, 3]);

export const collarSchema = z.object({
  id,
  bleId: id,
  nickname: z.string(),
  model: z.string(),
  firmware: z.string(),
  batteryPct: z.int().min(0).max(100).nullable(),
  lastSeenAt: time.nullable(),
  state: z.enum(['disconnected', 'connecting', 'awake', 'asleep']),
  isActive: z.boolean(),
});

const circle = z.object({
  shape: z.literal('circle'),
  centerLat: latSchema,
  centerLon: lonSchema,
  radiusFt: z.int().min(RADIUS_FT.min).max(RADIUS_FT.max),
});
const polygon = z.object({
  shape: z.literal('polygon'),
  vertices: z
    .array(z.object({ lat: latSchema, lon: lonSchema }))
    .min(VERTEX_COUNT.min)
    .max(VERTEX_COUNT.max),
});
const correction = {
  alarmLevel,
  vibrationIntensity: intensity,
  shockIntensity: intensity,
};
const filing = {
  id,
  name: z.string(),
  isActive: z.boolean(),
  createdAt: time,
  updatedAt: time,
};

/** Everything about a fence that changes what the monitor does. */
export const fenceRulesSchema = z.discriminatedUnion('shape', [
  circle.extend(correction),
  polygon.extend(correction),
]);

export const fenceSchema = z.discriminatedUnion('shape', [
  circle.extend({ ...correction, ...filing }),
  polygon.extend({ ...correction, ...filing }),
]);

export const positionFixSchema = z.object({
  id: z.int(),
  collarId: id,
  lat: latSchema,
  lon: lonSchema,
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  receivedAt: time,
});

export const alarmEventSchema = z.object({
  id,
  collarId: id,
  fenceId: id,
  level: alarmLevel,
  startedAt: time,
  endedAt: time.nullable(),
  endReason: z
    .enum(['timeout', 'returned', 'user_stopped', 'disconnected'])
    .nullable(),
});

export const commandKindSchema = z.enum([
  'sound',
  'vibration',
  'shock',
  'light',
]);

export const commandLogSchema = z.object({
  id,
  collarId: id,
  kind: commandKindSchema,
  intensity: intensity.nullable(),
  sentAt: time,
  acked: z.boolean(),
});

export const preferencesSchema = z.object({
  mapEngine: z.enum(['global', 'china', 'auto']),
  units: z.enum(['ft', 'm']),
  showOwner: z.boolean(),
  onboardingDone: z.boolean(),
});

export const intensitiesSchema = z.object({
  vibration: intensity,
  shock: intensity,
});

/** What a restarted app needs to know about the run before it. */
export const lastRunSchema = z.object({
  armed: z.boolean(),
  /** It died armed, and the owner has not yet dismissed the warning. */
  interrupted: z.boolean(),
  alarmLastRanAt: time.nullable(),
  hasSeenRangeCaution: z.boolean(),
});

export type Collar = z.infer<typeof collarSchema>;
export type CollarState = Collar['state'];
export type FenceShape = z.infer<typeof circle> | z.infer<typeof polygon>;
export type FenceRules = z.infer<typeof fenceRulesSchema>;
export type Fence = z.infer<typeof fenceSchema>;
export type AlarmLevel = Fence['alarmLevel'];
export type PositionFix = z.infer<typeof positionFixSchema>;
export type AlarmEvent = z.infer<typeof alarmEventSchema>;
export type EndReason = NonNullable<AlarmEvent['endReason']>;
export type CommandKind = z.infer<typeof commandKindSchema>;
export type CommandLog = z.infer<typeof commandLogSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type Intensities = z.infer<typeof intensitiesSchema>;
export type LastRun = z.infer<typeof lastRunSchema>;
