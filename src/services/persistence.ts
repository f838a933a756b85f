import { KEY_PREFIX } from 'redux-persist';
import { allDataDeleted } from '../store/events';
import { readShelf, SHELVES, type Shelf } from '../store/shelves';
import { deviceReported, type StorageStatus } from '../store/slices/device';
import { observe, storedDataOpened, type RootState } from '../store/store';
import type { ServiceContext } from './context';
import { createShelfWriter } from './shelfWriter';

const SLOW_READ_MS = 5000;

export type Persistence = ReturnType<typeof createPersistence>;

/**
 * Reads and writes through redux-persist, but decides when itself: `persistReducer` writes defaults
 * over what it could not read, and waits for timers that a locked phone does not run.
 */
export function createPersistence(
  context: ServiceContext,
  onOpened: () => void,
) {
  const { store, storage, timeline } = context;
  const writer = createShelfWriter(context);
  let unreadable: Shelf[] = [];
  let opening: Promise<void> | null = null;

  const report = (status: StorageStatus) =>
    store.dispatch(deviceReported({ storage: status }));

  /** No screen shows the positions of a collar that is not on file, so nothing else would remove them. */
  function dropStrayFixes() {
    const { fixes, collars } = store.getState();
    const kept = Object.entries(fixes).filter(([collarId]) =>
      collars.some(({ id }) => id === collarId),
    );
    if (kept.length < Object.keys(fixes).length) {
      store.dispatch(storedDataOpened({ fixes: Object.fromEntries(kept) }));
    }
  }

  /** Nothing is written until every shelf has been read. */
  async function readAndOpen() {
    report({ is: 'reading' });
    const cancel = timeline.after(SLOW_READ_MS, () => report({ is: 'slow' }));
    const reads = await Promise.all(SHELVES.map(s => readShelf(storage, s)));
    cancel();
    unreadable = SHELVES.filter((_, i) => typeof reads[i] === 'string');
    if (unreadable.length > 0) {
      opening = null;
      report({
        is: 'unreadable',
        parts: unreadable.map(shelf => shelf.label),
        isFromNewerApp: reads.includes('newer'),
      });
      return;
    }
    store.dispatch(
      storedDataOpened(Object.assign({}, ...reads) as Partial<RootState>),
    );
    writer.start();
    dropStrayFixes();
    observe(
      store,
      state => state.device.isForeground,
      () => void writer.flush(),
    );
    onOpened();
    report({ is: 'open' });
  }

  /** Trying again joins a read that is still running, and does nothing once the data is open. */
  const open = () => (opening ??= readAndOpen());

  return {
    open,
    flush: writer.flush,
    async discardUnreadable() {
      // A read that is still running may yet succeed.
      await opening;
      await Promise.allSettled(
        unreadable.map(({ key }) => storage.removeItem(KEY_PREFIX + key)),
      );
      await open();
    },
    eraseAll() {
      store.dispatch(allDataDeleted());
      return writer.eraseAll();
    },
  };
}
