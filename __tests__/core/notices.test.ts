import { settle } from '../../harness/virtualTime';
import { runNoted } from '../../src/store/slices/lastRun';
import { alarmingYard, armedYard, IN, openYard, OUT } from '../support/yard';

const HOUR_MS = 3_600_000;

/** Each notification so far, as its second and its id. */
const shown = ({ notices }) => notices.map(({ atMs, id }) => [atMs / 1000, id]);
const secondsOf = (yard, wanted) =>
  shown(yard).flatMap(([at, id]) => (id === wanted ? [at] : []));

async function restart(yard) {
  await yard.process.kill();
  const app = yard.phone.launch();
  await app.opening;
  await settle();
  return app;
}

describe('each notification comes once, and goes when its cause does', () => {
  it('alarm started, with Stop and Disarm', async () => {
    const yard = await alarmingYard();
    await yard.stay(OUT, 60);
    expect(yard.notices).toMatchObject([
      {
        atMs: 2000,
        title: 'Rex left Yard',
        urgency: 'alarm',
        hasAlarmActions: true,
      },
    ]);
    await yard.stay(IN, 2);
    expect(yard.tray()).toEqual([]);
  });

  it.each([
    ['stop', 'cooldown'],
    ['disarm', 'disarmed'],
  ])('its %s action ends the alarm', async (action, zone) => {
    const yard = await alarmingYard();
    yard.phone.events.emit('action', action);
    expect([yard.zone(), yard.endReasons(), yard.tray()]).toEqual([
      zone,
      ['user_stopped'],
      [],
    ]);
  });

  it('alarm timed out with the dog still outside', async () => {
    const yard = await alarmingYard();
    await yard.stay(OUT, 400);
    expect(shown(yard)).toEqual([
      [2, 'alarm'],
      [182, 'timeout'],
    ]);
    await yard.stay(IN, 1);
    expect(yard.tray()).toEqual([]);
  });

  it('armed with the dog already outside', async () => {
    const yard = await openYard();
    await yard.fix(OUT);
    yard.arm();
    await yard.stay(OUT, 90);
    expect(yard.notices).toMatchObject([
      { atMs: 0, title: 'Dog is already outside the zone' },
    ]);
  });

  it('out of range, however many retries fail', async () => {
    const yard = await armedYard();
    await yard.leaveRange();
    await yard.wait(HOUR_MS);
    expect(yard.notices).toMatchObject([
      { atMs: 0, title: 'Collar out of range' },
    ]);
    yard.collar.setInRange(true);
    await yard.wait(10_000);
    expect(yard.tray()).toEqual([]);
  });

  it('outside on reconnecting', async () => {
    const yard = await alarmingYard();
    await yard.dropLink();
    await yard.stay(OUT, 90);
    expect(shown(yard)).toEqual([
      [2, 'alarm'],
      [2, 'outOfRange'],
      [13, 'reconnectedOutside'],
    ]);
    expect(yard.tray()).toEqual(['reconnectedOutside']);
  });

  it.each([
    ['silence', yard => yard.wait(200_000)],
    ['doubtful fixes', yard => yard.stay(5, 200, { accuracyM: 40 })],
  ])('no decisive fix for 30 s: %s', async (_, pass) => {
    const yard = await armedYard();
    await pass(yard);
    expect(shown(yard)).toEqual([[30.001, 'blind']]);
    await yard.stay(IN, 1);
    expect(yard.tray()).toEqual([]);
  });

  it('battery at 20% and at 10%, though the reading wobbles', async () => {
    const yard = await openYard();
    for (const pct of [21, 20, 21, 19, 11, 10, 11, 9]) {
      await yard.wait(100_000);
      yard.collar.setBattery(pct);
    }
    await settle();
    expect(shown(yard)).toEqual([
      [200, 'batteryLow'],
      [600, 'batteryCritical'],
    ]);
    yard.collar.setBattery(100);
    await settle();
    expect(yard.tray()).toEqual([]);
  });

  it('knows when notifications are denied', async () => {
    const yard = await openYard();
    yard.phone.allowsNotifications = false;
    expect(await yard.services.access.requestNotifications()).toBe(false);
    expect(yard.state().device.canNotify).toBe(false);
  });
});

describe('no flood', () => {
  it('repeats an alarm quietly for a dog on the line', async () => {
    const yard = await armedYard();
    const trip = [OUT, OUT, IN, IN];
    await yard.walk([...trip, ...trip, ...Array(60).fill(IN), ...trip]);
    expect(yard.notices.map(({ urgency }) => urgency)).toEqual([
      'alarm',
      'quiet',
      'alarm',
    ]);
  });

  it('holds back a loss that comes soon after another until it has lasted 30 s', async () => {
    const yard = await armedYard();
    await yard.dropLink();
    await yard.leaveRange();
    await yard.wait(HOUR_MS);
    expect(secondsOf(yard, 'outOfRange')).toEqual([0, 40]);
  });

  it('adds short losses up, so that a link which is mostly down is still reported', async () => {
    const yard = await armedYard();
    for (let flaps = 0; flaps < 7; flaps++) {
      await yard.dropLink();
      await yard.stay(IN, 1);
    }
    expect(secondsOf(yard, 'outOfRange')).toEqual([0, 43, 76]);
  });

  it('lets the OS show a held-back loss on a locked phone, and only once', async () => {
    const yard = await armedYard();
    await yard.dropLink();
    yard.phone.setForeground(false);
    yard.process.stallTimers();
    await yard.leaveRange();
    await yard.wait(HOUR_MS);
    yard.process.stallTimers(false);
    yard.phone.setForeground(true);
    await yard.wait(HOUR_MS);
    expect(secondsOf(yard, 'outOfRange')).toEqual([0, 45]);
  });
});

describe('"Monitoring may have stopped"', () => {
  it('comes within 60 s of a kill', async () => {
    const yard = await armedYard();
    await yard.stay(IN, 100);
    await yard.process.kill();
    await yard.wait(HOUR_MS);
    expect(yard.notices).toMatchObject([
      { atMs: 160_000, title: 'Monitoring may have stopped' },
    ]);
  });

  it('does not come while fixes keep a phone without timers running', async () => {
    const yard = await armedYard();
    yard.process.stallTimers();
    await yard.stay(IN, 600);
    expect(yard.notices).toEqual([]);
  });

  it.each([
    ['asleep', yard => yard.setAsleep(true)],
    ['disarmed', yard => yard.disarm()],
  ])('never comes while %s', async (_, rest) => {
    const yard = await armedYard();
    await rest(yard);
    yard.process.freeze(HOUR_MS, true);
    await yard.wait(2 * HOUR_MS);
    await yard.process.kill();
    await yard.wait(HOUR_MS);
    expect(yard.notices).toEqual([]);
  });

  it('goes when a frozen app runs again', async () => {
    const yard = await armedYard();
    yard.process.freeze(100_000);
    await yard.stay(IN, 99);
    expect(yard.tray()).toEqual(['stopped']);
    await yard.stay(IN, 2);
    expect(yard.tray()).toEqual([]);
  });
});

describe('a restart after dying armed', () => {
  it('is disarmed, says so once, and closes the alarm where it last ran', async () => {
    const yard = await alarmingYard();
    await yard.stay(OUT, 12);
    const { store } = await restart(yard);
    await yard.stay(OUT, 200);
    expect(store.getState().monitor.armed).toBe(false);
    expect(store.getState().lastRun.interrupted).toBe(true);
    const [{ startedAt, endedAt, endReason }] = store.getState().alarms;
    expect([endedAt - startedAt, endReason]).toEqual([10_000, 'disconnected']);
    expect(yard.notices.map(({ title }) => title)).toEqual([
      'Rex left Yard',
      'Monitoring stopped',
    ]);
    expect(yard.tray()).toEqual(['stopped']);
  });

  it.each([
    ['arming', app => app.services.monitoring.arm()],
    [
      'dismissing it',
      app => app.store.dispatch(runNoted({ interrupted: false })),
    ],
  ])('keeps the warning through a second restart, until %s', async (_, act) => {
    const yard = await armedYard();
    const first = await restart(yard);
    await first.process.kill();
    const second = await restart(yard);
    await yard.stay(IN, 1);
    expect(yard.tray()).toEqual(['stopped']);
    act(second);
    expect(yard.tray()).toEqual([]);
  });

  it('still warns if the arming could not be saved', async () => {
    const yard = await openYard();
    jest
      .spyOn(yard.phone.storage, 'setItem')
      .mockRejectedValue(new Error('full'));
    await yard.fix(IN);
    yard.arm();
    await restart(yard);
    await yard.stay(IN, 60);
    expect(shown(yard)).toEqual([[60, 'stopped']]);
  });

  it('says nothing if the owner had disarmed', async () => {
    const yard = await armedYard();
    yard.disarm();
    const { store } = await restart(yard);
    await yard.wait(HOUR_MS);
    expect([store.getState().lastRun.interrupted, yard.notices]).toEqual([
      false,
      [],
    ]);
  });
});
