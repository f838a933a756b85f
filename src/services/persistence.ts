import { createPersistoid, KEY_PREFIX } from 'redux-persist';
import { createSlot } from '../collar/timeline';
import { allDataDeleted } from '../store/events';
import {
  FIXES_SHELF,
  readShelf,
  SHELVES,
  stamp,
  type Shelf,
} from '../store/shelves';
import { deviceReported } from '../store/slices/device';
import { observe, storedDataOpened, type RootState } from '../store/store';
import type { ServiceContext } from './context';

const SLOW_READ_MS = 5000;
const SLOW_WRITE_MS = 10_000;
const RETRY_MS = 10_000;
const FIXES_PERIOD_MS = 60_000;

export type Persistence = ReturnType<typeof createPersistence>;

/**
 * Reads and writes through redux-persist, but decides when itself: `persistReducer` writes defaults
 * over what it could not read, and waits for timers that a locked phone does not run.
 */
export function createPersistence(
  { store, storage, timeline }: ServiceContext,
  onOpened: () => void,
) {
  /** For each shelf, the state whose slices storage is known to hold. */
  const saved = new Map<Shelf, RootState>();
  const retry = createSlot(timeline);
  const writeLimit = createSlot(timeline);
  let unreadable: Shelf[] = [];
  let mustErase = false;
  let areFixesDue = false;
  let hasFailed = false;
  let writing: Promise<void> | null = null;

  const report = (changes: Parameters<typeof deviceReported>[0]) =>
    store.dispatch(deviceReported(changes));
  const markAllSaved = () =>
    SHELVES.forEach(shelf => saved.set(shelf, store.getState()));

  const needsWrite = (shelf: Shelf) =>
    (shelf !== FIXES_SHELF || areFixesDue) &&
    shelf.slices.some(
      slice => store.getState()[slice] !== saved.get(shelf)?.[slice],
    );

  async function write(shelf: Shelf) {
    const state = store.getState();
    let outcome = Promise.resolve();
    const persistoid = createPersistoid({
      key: shelf.key,
      whitelist: shelf.slices,
      storage: {
        ...storage,
        // The persistoid hides a failure from its caller, so the outcome is kept here.
        setItem(key: string, value: string) {
          outcome = storage.setItem(key, value);
          return Promise.resolve();
        },
      },
    });
    persistoid.update({ ...state, ...stamp });
    await persistoid.flush();
    await outcome;
    // An erase that was asked for meanwhile has already reset what counts as saved.
    if (!mustErase) {
      saved.set(shelf, state);
    }
  }

  async function erase() {
    mustErase = false;
    try {
      await storage.clear();
    } catch (error) {
      mustErase = true;
      throw error;
    }
  }

  const hasWork = () => mustErase || SHELVES.some(needsWrite);

  async function writeChanges() {
    writeLimit.after(SLOW_WRITE_MS, () => report({ hasUnsavedChanges: true }));
    if (mustErase) {
      await erase().catch(() => (hasFailed = true));
    }
    for (const shelf of SHELVES) {
      if (!mustErase && needsWrite(shelf)) {
        areFixesDue &&= shelf !== FIXES_SHELF;
        await write(shelf).catch(() => (hasFailed = true));
      }
    }
    writeLimit.clear();
  }

  async function drain() {
    // Let the task that changed the store finish first: it may have a frame to send.
    await Promise.resolve();
    while (!hasFailed && hasWork()) {
      await writeChanges();
    }
    writing = null;
    if (hasFailed) {
      retry.after(RETRY_MS, () => void flush());
    }
    report({ hasUnsavedChanges: hasFailed });
  }

  function saveChanges() {
    if (!writing && !hasFailed && hasWork()) {
      writing = drain();
    }
  }

  /** Writes everything now, fixes too. Answers whether storage took it. */
  async function flush() {
    if (saved.size > 0) {
      hasFailed = false;
      areFixesDue = true;
      writing ??= drain();
      await writing;
    }
    return !hasFailed;
  }

  function allowFixesPeriodically() {
    timeline.after(FIXES_PERIOD_MS, () => {
      areFixesDue = true;
      saveChanges();
      allowFixesPeriodically();
    });
  }

  /** Nothing is written until every shelf has been read. */
  async function open() {
    report({ storage: { is: 'reading' } });
    const cancel = timeline.after(SLOW_READ_MS, () =>
      report({ storage: { is: 'slow' } }),
    );
    const reads = await Promise.all(SHELVES.map(s => readShelf(storage, s)));
    cancel();
    unreadable = SHELVES.filter((_, i) => typeof reads[i] === 'string');
    if (unreadable.length > 0) {
      const parts = unreadable.map(shelf => shelf.label);
      const isFromNewerApp = reads.includes('newer');
      report({ storage: { is: 'unreadable', parts, isFromNewerApp } });
    } else if (saved.size === 0) {
      store.dispatch(
        storedDataOpened(Object.assign({}, ...reads) as Partial<RootState>),
      );
      markAllSaved();
      store.subscribe(saveChanges);
      allowFixesPeriodically();
      observe(
        store,
        state => state.device.isForeground,
        () => void flush(),
      );
      onOpened();
      report({ storage: { is: 'open' } });
    }
  }

  return {
    open,
    flush,
    async discardUnreadable() {
      await Promise.allSettled(
        unreadable.map(({ key }) => storage.removeItem(KEY_PREFIX + key)),
      );
      await open();
    },
    eraseAll() {
      mustErase = true;
      store.dispatch(allDataDeleted());
      markAllSaved();
      return flush();
    },
  };
}
