import { isDeepStrictEqual } from 'node:util';
import type { RootState } from '../../../src/store/store';
import type { Fault } from '../episode';
import type { Truth } from './truth';

const STORAGE_FAULTS: Fault[] = ['slowStorage', 'failedSaves', 'failedLoads'];
const STOPPAGES: Fault[] = [
  'freeze',
  'doze',
  'fitfulSleep',
  'stalledTimers',
  'kill',
];
/** A change can wait for one round of writes and go in the next; each may take 10 s before the app says so. */
const SAVED_WITHIN_MS = 25_000;
/** The slowest write that may still be running, then a retry. */
const RECOVERY_MS = 45_000;

/** Each kind of record, without what a restart rightly changes. */
const PARTS = {
  fences: ({ fences }: RootState) => fences,
  collars: ({ collars }: RootState) =>
    collars.map(({ id, bleId, isActive }) => [id, bleId, isActive]),
  alarms: ({ alarms }: RootState) =>
    alarms.map(({ id, endReason }) => [id, endReason ?? 'disconnected']),
  commands: ({ commands }: RootState) => commands,
};
const PART_NAMES = Object.keys(PARTS) as (keyof typeof PARTS)[];

/** Keeps every state that storage may rightly hold, and compares what a restart finds. */
export function checkRecords(truth: Truth) {
  const { stage, expect } = truth;
  const { time, phone, faults, happenings } = stage;
  const everStored = new Set<string>();
  let versions: { atMs: number; state: RootState; isArmed: boolean }[] = [];
  let warnedAtMs = -Infinity;
  let launchedAtMs = 0;
  let isOpen = false;
  let wasReading = false;

  function note(state: RootState) {
    const last = versions.at(-1);
    const { isArmed } = truth;
    if (state.device.hasUnsavedChanges) {
      warnedAtMs = time.now();
    }
    if (
      last?.isArmed !== isArmed ||
      PART_NAMES.some(name => state[name] !== last.state[name])
    ) {
      versions.push({ atMs: time.now(), state, isArmed });
    }
  }

  function compare(state: RootState) {
    for (const name of PART_NAMES) {
      const found = PARTS[name](state);
      const wasHeld = versions.some(version =>
        isDeepStrictEqual(PARTS[name](version.state), found),
      );
      expect('reopensWhole', wasHeld, `${name} differ`);
    }
    const orphans = [
      ...Object.keys(state.fixes),
      ...[...state.alarms, ...state.commands]
        .map(({ collarId }) => collarId)
        .filter(id => everStored.has(id)),
    ].filter(id => !state.collars.some(collar => collar.id === id));
    expect('leavesNothing', orphans.length === 0, 'records without a collar');
    expect('toldAfterRestart', !phone.tray.has('alarm'), 'the alarm stays up');
    if (versions.every(({ isArmed }) => isArmed)) {
      const isTold = state.lastRun.interrupted && phone.tray.has('stopped');
      expect('toldAfterRestart', isTold, 'it says nothing');
    }
  }

  function inspect(state: RootState) {
    const { hasUnsavedChanges, storage } = state.device;
    // What failed to load waits for the owner, who may have tried again a moment ago.
    const isReading = storage.is === 'reading' || storage.is === 'slow';
    const isStuck = isReading && wasReading;
    wasReading = isReading;
    const isAwake = faults.isClearOf(STOPPAGES, SAVED_WITHIN_MS);
    const sinceLaunchMs = time.now() - launchedAtMs;
    if (
      sinceLaunchMs > RECOVERY_MS &&
      faults.isClearOf([...STORAGE_FAULTS, ...STOPPAGES], RECOVERY_MS)
    ) {
      expect('savedOrTold', !hasUnsavedChanges && !isStuck, storage.is);
    }
    if (
      storage.is === 'unreadable' &&
      faults.isClearOf(['failedLoads'], sinceLaunchMs)
    ) {
      expect('reopensWhole', false, `cannot read ${storage.parts.join(', ')}`);
    }
    if (!isOpen) {
      return;
    }
    note(state);
    const savedUpToMs = time.now() - SAVED_WITHIN_MS;
    if (isAwake && warnedAtMs < savedUpToMs) {
      while (versions[1] && versions[1].atMs < savedUpToMs) {
        versions.shift();
      }
      const [saved] = versions;
      if (saved && saved.atMs < savedUpToMs) {
        saved.state.collars.forEach(({ id }) => everStored.add(id));
      }
    }
  }

  const current = (use: (state: RootState) => void) => () =>
    stage.app && use(stage.app.store.getState());

  happenings
    .on('launched', ({ store }) => {
      launchedAtMs = time.now();
      store.subscribe(() => isOpen && note(store.getState()));
    })
    .on('killed', () => (isOpen = false))
    .on(
      'opened',
      current(state => {
        if (versions.length > 0) {
          compare(state);
        }
        versions = [];
        isOpen = true;
        note(state);
      }),
    )
    .on('inspection', current(inspect))
    .on('erased', ids => {
      const stored = [...phone.storage.items.values()].join();
      const isGone = ids.every(id => !stored.includes(id));
      expect('leavesNothing', isGone, 'deleted data is still stored');
    });
}
