import { createWorld } from '../../harness/rig';
import { settle } from '../../harness/virtualTime';
import { fenceDeleted } from '../../src/store/slices/fences';
import { alarmLog, commandLog } from '../../src/store/slices/logs';
import VERSION_1 from '../fixtures/storage-v1.json';
import { alarmingYard, IN, openYard, OUT } from '../support/yard';

const HOUR_MS = 3_600_000;
const SETUP = 'persist:setup';

/** The slices in stored items, read without the app's code. */
const slicesIn = items =>
  Object.fromEntries(
    Object.values(items)
      .flatMap(text => Object.entries(JSON.parse(text)))
      .filter(([name]) => name !== '_persist')
      .map(([name, text]) => [name, JSON.parse(text)]),
  );
const SLICES = slicesIn(VERSION_1);
const [REX, BELLA] = SLICES.collars;
const [GARDEN, GRANDMA] = SLICES.fences;

const setupWith = (name, value) =>
  JSON.stringify({
    ...JSON.parse(VERSION_1[SETUP]),
    [name]: JSON.stringify(value),
  });

/** A phone that holds the fixture, without Bluetooth so that no connection changes a record. */
function phoneWith(changes = {}) {
  const { phone, time } = createWorld();
  const { storage } = phone;
  const items = { ...VERSION_1, ...changes };
  Object.entries(items).forEach(item => storage.items.set(...item));
  phone.permissions.bluetooth = 'denied';
  return {
    ...{ phone, time, storage, items },
    stored: () => Object.fromEntries(storage.items),
    async launch() {
      const app = phone.launch();
      await settle();
      const state = app.store.getState;
      return { ...app, ...app.services, state, device: () => state().device };
    },
    /** Passes each write through `instead`, which may call the real one. */
    interceptWrites(instead) {
      const { setItem } = storage;
      return jest
        .spyOn(storage, 'setItem')
        .mockImplementation((key, value) =>
          instead(key, () => setItem(key, value)),
        );
    },
  };
}

const fail = () => Promise.reject(new Error('Storage failed'));

describe('opening', () => {
  it('opens format version 1 whole, and leaves it as it is', async () => {
    const { launch, time, stored } = phoneWith();
    const app = await launch();
    await time.advance(HOUR_MS);
    expect(app.device().storage).toEqual({ is: 'open' });
    expect(app.state()).toMatchObject(SLICES);
    expect(stored()).toEqual(VERSION_1);
  });

  it('waits for a slow read, says so, and takes "Try again" in its stride', async () => {
    const { launch, time, storage, stored } = phoneWith();
    const { getItem } = storage;
    storage.getItem = key => time.sleep(60_000).then(() => getItem(key));
    const app = await launch();
    await time.advance(30_000);
    expect(app.device().storage).toEqual({ is: 'slow' });
    await app.persistence.flush();
    void app.persistence.open();
    await time.advance(HOUR_MS);
    await app.persistence.open();
    expect(app.device().storage).toEqual({ is: 'open' });
    expect(app.state()).toMatchObject(SLICES);
    expect(stored()).toEqual(VERSION_1);
  });

  it('opens whole when a failed read is tried again', async () => {
    const { launch, time, storage, stored } = phoneWith();
    jest.spyOn(storage, 'getItem').mockImplementationOnce(fail);
    const app = await launch();
    await time.advance(HOUR_MS);
    expect(app.device().storage).toMatchObject({
      is: 'unreadable',
      parts: ['alarm history'],
    });
    expect(stored()).toEqual(VERSION_1);
    await app.persistence.open();
    expect(app.state()).toMatchObject(SLICES);
  });

  const badFence = changes => setupWith('fences', [{ ...GARDEN, ...changes }]);
  it.each([
    ['cut short', VERSION_1[SETUP].slice(0, 99), false],
    ['not an object', 'null', false],
    ['without a version', setupWith('_persist', {}), false],
    ['a shock intensity of 9', badFence({ shockIntensity: 9 }), false],
    ['an alarm level of 4', badFence({ alarmLevel: 4 }), false],
    ['a radius of 5 ft', badFence({ radiusFt: 5 }), false],
    ['a latitude of 91', badFence({ centerLat: 91 }), false],
    ['collars that are no list', setupWith('collars', {}), false],
    ['from a newer app', setupWith('_persist', { version: 2 }), true],
  ])('reports and keeps data that is %s', async (_, text, isFromNewerApp) => {
    const { launch, time, phone, stored, items } = phoneWith({ [SETUP]: text });
    const app = await launch();
    app.ownerData.saveFence(GARDEN);
    phone.setForeground(false);
    await app.persistence.flush();
    await time.advance(HOUR_MS);
    expect(app.device().storage).toEqual({
      is: 'unreadable',
      parts: ['fences, collars and settings'],
      isFromNewerApp,
    });
    expect(stored()).toEqual(items);
  });

  it('discards only what is unreadable, when the owner says so', async () => {
    const app = await phoneWith({ 'persist:alarms': '{' }).launch();
    await app.persistence.discardUnreadable();
    expect(app.device().storage).toEqual({ is: 'open' });
    expect(app.state()).toMatchObject({ ...SLICES, alarms: [] });
  });

  it('removes the positions of a collar that is not on file', async () => {
    const { launch, stored } = phoneWith({
      [SETUP]: setupWith('collars', [BELLA]),
    });
    await launch();
    expect(slicesIn(stored()).fixes).toEqual({});
  });
});

describe('writing', () => {
  it('shows a failed write, and retries every 10 s until it lands', async () => {
    const { launch, time, stored, interceptWrites } = phoneWith();
    const app = await launch();
    const writes = interceptWrites(fail);
    app.store.dispatch(fenceDeleted(GARDEN.id));
    await time.advance(25_000);
    expect(app.device().hasUnsavedChanges).toBe(true);
    expect(writes).toHaveBeenCalledTimes(3);
    writes.mockRestore();
    await time.advance(5000);
    expect(app.device().hasUnsavedChanges).toBe(false);
    expect(slicesIn(stored()).fences).toEqual([GRANDMA]);
  });

  it('shows a write that takes 10 s, and then saves what changed meanwhile', async () => {
    const { launch, time, stored, interceptWrites } = phoneWith();
    const app = await launch();
    interceptWrites((_, write) => time.sleep(20_000).then(write));
    app.store.dispatch(fenceDeleted(GARDEN.id));
    await time.advance(10_000);
    expect(app.device().hasUnsavedChanges).toBe(true);
    app.store.dispatch(fenceDeleted(GRANDMA.id));
    await time.advance(30_000);
    expect(app.device().hasUnsavedChanges).toBe(false);
    expect(slicesIn(stored()).fences).toEqual([]);
  });

  it("saves an alarm's start and end without a timer", async () => {
    const yard = await alarmingYard();
    const alarms = () =>
      slicesIn(Object.fromEntries(yard.phone.storage.items)).alarms;
    expect(alarms()).toMatchObject([{ endReason: null }]);
    yard.stop();
    await settle();
    expect(alarms()).toMatchObject([{ endReason: 'user_stopped' }]);
  });

  it('keeps the last 500 fixes', async () => {
    const yard = await openYard();
    await yard.stay(IN, 520);
    await yard.services.persistence.flush();
    const { fixes } = slicesIn(Object.fromEntries(yard.phone.storage.items));
    const [kept] = Object.values(fixes);
    expect([kept.length, kept[0].id, kept.at(-1).id]).toEqual([500, 21, 520]);
  });

  it.each([
    ['alarms', alarmLog],
    ['commands', commandLog],
  ])('keeps the last 5,000 %s', async (name, log) => {
    const { launch, stored } = phoneWith();
    const app = await launch();
    for (let i = 1; i <= 5010; i++) {
      app.store.dispatch(
        log.added({ entry: { ...SLICES[name][0], id: `${i}` } }),
      );
    }
    await settle();
    const kept = slicesIn(stored())[name];
    expect([kept.length, kept[0].id, kept.at(-1).id]).toEqual([
      5000,
      '11',
      '5010',
    ]);
  });
});

describe('forgetting a collar', () => {
  const leavesStrays = items =>
    !items[SETUP].includes(REX.id) &&
    Object.values(items).join().includes(REX.id);

  it("removes its fixes and logs at once, and keeps the other's", async () => {
    const { launch, stored } = phoneWith();
    (await launch()).ownerData.forgetCollar(REX.id);
    await settle();
    expect(slicesIn(stored())).toMatchObject({
      collars: [{ id: BELLA.id, isActive: true }],
      commands: [SLICES.commands[1]],
      fences: SLICES.fences,
    });
    expect(Object.values(stored()).join()).not.toContain(REX.id);
  });

  it.each(['alarms', 'commands', 'fixes'])(
    'keeps it on file while its %s cannot be removed',
    async shelf => {
      const { launch, stored, time, interceptWrites } = phoneWith();
      const app = await launch();
      const writes = interceptWrites((key, write) =>
        key === `persist:${shelf}` ? fail() : write(),
      );
      app.ownerData.forgetCollar(REX.id);
      await time.advance(15_000);
      expect(leavesStrays(stored())).toBe(false);
      writes.mockRestore();
      await time.advance(10_000);
      expect(Object.values(stored()).join()).not.toContain(REX.id);
    },
  );

  it('reopens without strays after a kill at any write, also one that was already running', async () => {
    const { launch, stored, time, interceptWrites } = phoneWith();
    const app = await launch();
    const afterEachWrite = [];
    interceptWrites(async (_, write) => {
      await time.sleep(100).then(write);
      afterEachWrite.push(stored());
    });
    app.store.dispatch(commandLog.amended({ id: 'none', changes: {} }));
    await time.advance(50);
    app.ownerData.forgetCollar(REX.id);
    await time.advance(1000);
    expect(afterEachWrite.map(leavesStrays)).toEqual(Array(5).fill(false));
    for (const items of afterEachWrite) {
      const reopened = await phoneWith(items).launch();
      expect(reopened.state().fences).toEqual(SLICES.fences);
    }
  });
});

describe('Delete all data', () => {
  it('ends the alarm, leaves nothing, and writes nothing back', async () => {
    const yard = await alarmingYard();
    const { phone, services } = yard;
    await services.ownerData.exportHistory();
    expect(phone.sharedFiles.size).toBe(1);
    expect(await services.ownerData.deleteAll()).toBe(true);
    await yard.stay(OUT, 200);
    phone.setForeground(false);
    await yard.wait(HOUR_MS);
    expect([
      ...phone.storage.items,
      ...phone.sharedFiles,
      ...phone.tray,
    ]).toEqual([]);
    expect(yard.feltAt()).toEqual([2]);
    expect(yard.state()).toMatchObject({
      ...{ collars: [], fences: [], alarms: [], commands: [] },
      settings: { onboardingDone: false },
    });
    expect(yard.state().fixes).toEqual({});
  });

  it('is not undone by a write that was already running', async () => {
    const { launch, stored, time, interceptWrites } = phoneWith();
    const app = await launch();
    interceptWrites((_, write) => time.sleep(1000).then(write));
    app.ownerData.forgetCollar(BELLA.id);
    await time.advance(500);
    const deleting = app.ownerData.deleteAll();
    await time.advance(HOUR_MS);
    expect([await deleting, stored()]).toEqual([true, {}]);
  });

  it('says when it failed, and tries again before saving anything new', async () => {
    const { launch, stored, time, storage } = phoneWith();
    const app = await launch();
    jest.spyOn(storage, 'clear').mockImplementationOnce(fail);
    expect(await app.ownerData.deleteAll()).toBe(false);
    app.ownerData.saveFence({ ...GARDEN, name: 'New' });
    await time.advance(10_000);
    expect(Object.keys(stored())).toEqual([SETUP]);
    expect(slicesIn(stored())).toMatchObject({
      fences: [{ name: 'New' }],
      collars: [],
    });
  });
});
