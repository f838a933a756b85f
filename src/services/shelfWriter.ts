import { createSlot } from '../collar/timeline';
import {
  FIXES_SHELF,
  SETUP_SHELF,
  SHELVES,
  writeShelf,
  type Shelf,
} from '../store/shelves';
import { deviceReported } from '../store/slices/device';
import type { RootState } from '../store/store';
import type { ServiceContext } from './context';

const SLOW_WRITE_MS = 10_000;
const RETRY_MS = 10_000;
const FIXES_PERIOD_MS = 60_000;

/** Keeps storage in step with the store, one write at a time. It writes nothing until started. */
export function createShelfWriter({
  store,
  storage,
  timeline,
}: ServiceContext) {
  /** For each shelf, the state whose slices storage is known to hold. */
  const saved = new Map<Shelf, RootState>();
  const retry = createSlot(timeline);
  const writeLimit = createSlot(timeline);
  let mustErase = false;
  let areFixesDue = false;
  let hasFailed = false;
  let writing: Promise<void> | null = null;

  const report = (hasUnsavedChanges: boolean) =>
    store.dispatch(deviceReported({ hasUnsavedChanges }));
  const markAllSaved = () =>
    SHELVES.forEach(shelf => saved.set(shelf, store.getState()));

  const needsWrite = (shelf: Shelf) =>
    (shelf !== FIXES_SHELF || areFixesDue) &&
    shelf.slices.some(
      slice => store.getState()[slice] !== saved.get(shelf)?.[slice],
    );
  const hasWork = () => mustErase || SHELVES.some(needsWrite);

  const forgetsCollar = ({ collars }: RootState) =>
    saved
      .get(SETUP_SHELF)
      ?.collars.some(({ id }) => !collars.some(collar => collar.id === id));

  async function erase() {
    mustErase = false;
    try {
      await storage.clear();
      return true;
    } catch {
      mustErase = true;
      return false;
    }
  }

  /** Every shelf is written from one state, so that their order means something. */
  async function writeChanges() {
    const state = store.getState();
    const due = SHELVES.filter(needsWrite);
    let isWhole = true;
    areFixesDue &&= !due.includes(FIXES_SHELF);
    for (const shelf of due) {
      // A forgotten collar stays on file for as long as its records do.
      const mustWait =
        !isWhole && shelf === SETUP_SHELF && forgetsCollar(state);
      if (mustErase || mustWait) {
        break;
      }
      const isWritten = await writeShelf(storage, shelf, state);
      isWhole &&= isWritten;
      // An erase that was asked for meanwhile has already reset what counts as saved.
      if (isWritten && !mustErase) {
        saved.set(shelf, state);
      }
    }
    return isWhole || mustErase;
  }

  async function drain() {
    // Let the task that changed the store finish first: it may have a frame to send.
    await Promise.resolve();
    while (!hasFailed && hasWork()) {
      writeLimit.after(SLOW_WRITE_MS, () => report(true));
      hasFailed = !(await (mustErase ? erase() : writeChanges()));
      writeLimit.clear();
    }
    writing = null;
    if (hasFailed) {
      retry.after(RETRY_MS, () => void flush());
    }
    report(hasFailed);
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

  return {
    /** Call when the store holds what storage does. */
    start() {
      markAllSaved();
      store.subscribe(saveChanges);
      allowFixesPeriodically();
    },
    flush,
    /** Call when the store has been emptied: that state is not written back. */
    eraseAll() {
      mustErase = true;
      markAllSaved();
      return flush();
    },
  };
}
