import { z } from 'zod';
import type { Random, Range } from './random';

// Every kind of step, with how many seconds it may last.

const MOMENT: Range = [0.001, 0.001];
const SPELL: Range = [2, 150];

export const FAULTS = {
  weakGps: [10, 300],
  noGps: [2, 300],
  gpsJumps: SPELL,
  droppedPackets: [2, 300],
  repeatedPackets: SPELL,
  reorderedPackets: SPELL,
  truncatedPackets: SPELL,
  randomPackets: SPELL,
  corruptUptime: SPELL,
  slowWrites: SPELL,
  hungWrites: SPELL,
  failedWrites: SPELL,
  lateAcks: SPELL,
  slowReads: SPELL,
  failedReads: SPELL,
  failedConnects: SPELL,
  outOfRange: [0.1, 300],
  linkFlaps: [20, 400],
  bluetoothOff: [0.1, 100],
  reboot: MOMENT,
  freeze: [0.1, 400],
  doze: [0.1, 900],
  fitfulSleep: SPELL,
  stalledTimers: [5, 900],
  clockChange: MOMENT,
  slowStorage: SPELL,
  failedSaves: SPELL,
  failedLoads: SPELL,
  kill: [0.1, 200],
  killAtWrite: SPELL,
} satisfies Record<string, Range>;

export const OWNER_ACTS = {
  arm: MOMENT,
  disarm: MOMENT,
  stop: MOMENT,
  answerNotification: MOMENT,
  editFence: MOMENT,
  renameFence: MOMENT,
  switchFence: MOMENT,
  deleteFence: MOMENT,
  switchCollar: MOMENT,
  forgetCollar: MOMENT,
  clearHistory: MOMENT,
  exportHistory: MOMENT,
  deleteAll: MOMENT,
  command: MOMENT,
  holdShock: [0.5, 3],
  confirmShock: [0.3, 15],
  leaveApp: [1, 900],
  putRight: MOMENT,
} satisfies Record<string, Range>;

export const DOG_ACTS = {
  bolt: MOMENT,
  comeHome: MOMENT,
  nap: MOMENT,
  paceTheLine: [60, 900],
} satisfies Record<string, Range>;

export const STEP_SECONDS = { ...FAULTS, ...OWNER_ACTS, ...DOG_ACTS };

export type Fault = keyof typeof FAULTS;
export type OwnerAct = keyof typeof OWNER_ACTS;
export type DogAct = keyof typeof DOG_ACTS;
export type StepKind = keyof typeof STEP_SECONDS;

export const kindsOf = <Kind extends string>(table: Record<Kind, unknown>) =>
  Object.keys(table) as Kind[];

const LONGEST_MS = 31 * 86_400_000;
const milliseconds = z.int().min(0).max(LONGEST_MS);

const stepSchema = z.strictObject({
  atMs: milliseconds,
  do: z.enum(kindsOf(STEP_SECONDS)),
  forMs: milliseconds,
  /** Each step rolls its own dice, so that removing one leaves the others as they were. */
  seed: z.int32(),
});

export const episodeSchema = z.strictObject({
  /** Chooses the place, the first fence, the collars' clocks and the dog's wanderings. */
  seed: z.int32(),
  untilMs: milliseconds,
  steps: z.array(stepSchema),
});

export type Step = z.infer<typeof stepSchema>;
export type Episode = z.infer<typeof episodeSchema>;

/** What one step does, given how long it lasts and its own dice. */
export type Act = (forMs: number, random: Random) => void;
