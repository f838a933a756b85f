import { createPersistoid, getStoredState } from 'redux-persist';
import { z } from 'zod';
import {
  alarmEventSchema,
  collarSchema,
  commandLogSchema,
  fenceSchema,
  intensitiesSchema,
  lastRunSchema,
  positionFixSchema,
  preferencesSchema,
} from '../domain/records';
import type { KeyValueStorage } from '../ports/device';
import type { RootState } from './store';

const FORMAT_VERSION = 1;

/** One storage key and the slices kept under it, so that a busy slice does not rewrite a large one. */
export interface Shelf {
  key: string;
  /** What the owner is told could not be read. */
  label: string;
  slices: (keyof RootState)[];
  schema: z.ZodType<Partial<RootState>>;
}

function shelf<
  Shape extends { [Slice in keyof RootState]?: z.ZodType<RootState[Slice]> },
>(key: string, label: string, shape: Shape): Shelf {
  const slices = Object.keys(shape) as (keyof RootState)[];
  return { key, label, slices, schema: z.object(shape) as Shelf['schema'] };
}

export const FIXES_SHELF = shelf('fixes', 'recent positions', {
  fixes: z.record(z.string(), z.array(positionFixSchema)),
});

export const SETUP_SHELF = shelf('setup', 'fences, collars and settings', {
  settings: preferencesSchema,
  fences: z.array(fenceSchema),
  intensities: intensitiesSchema,
  collars: z.array(
    collarSchema.transform(c => ({ ...c, state: 'disconnected' as const })),
  ),
});

/** In the order they are written: a kill midway never leaves a forgotten collar's records without it. */
export const SHELVES = [
  shelf('alarms', 'alarm history', { alarms: z.array(alarmEventSchema) }),
  shelf('lastRun', 'monitoring state', { lastRun: lastRunSchema }),
  shelf('commands', 'command history', { commands: z.array(commandLogSchema) }),
  FIXES_SHELF,
  SETUP_SHELF,
];

const stampSchema = z.object({ _persist: z.object({ version: z.int() }) });

/** Never rejects. An empty shelf is an empty object. */
export async function readShelf(
  storage: KeyValueStorage,
  { key, schema }: Shelf,
): Promise<Partial<RootState> | 'unreadable' | 'newer'> {
  try {
    const stored = await getStoredState({ key, storage });
    if (stored === undefined) {
      return {};
    }
    const { version } = stampSchema.parse(stored)._persist;
    return version > FORMAT_VERSION ? 'newer' : schema.parse(stored);
  } catch {
    return 'unreadable';
  }
}

/** Never rejects. Answers whether storage took it. */
export async function writeShelf(
  storage: KeyValueStorage,
  { key, slices }: Shelf,
  state: RootState,
): Promise<boolean> {
  let isWritten = false;
  const persistoid = createPersistoid({
    key,
    whitelist: slices,
    storage: {
      ...storage,
      // The persistoid hides a failure from its caller, so the outcome is kept here.
      setItem: (name: string, value: string) =>
        storage.setItem(name, value).then(
          () => (isWritten = true),
          () => {},
        ),
    },
  });
  persistoid.update({ ...state, _persist: { version: FORMAT_VERSION } });
  await persistoid.flush();
  return isWritten;
}
