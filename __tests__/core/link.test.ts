import { createPhoneProcess } from '../../harness/phoneProcess';
import { createVirtualTime, settle } from '../../harness/virtualTime';
import { createSimulatedPhone } from '../../harness/simulatedPhone';
import { createCollarLink } from '../../src/collar/collarLink';
import { GATT, positionCodec, statusCodec } from '../../src/collar/fencesBle';
import { createTimeline } from '../../src/collar/timeline';
import { createSimulatedCollar } from '../../src/simulator/simulatedCollar';
import { createSimulatedRadio } from '../../src/simulator/simulatedRadio';
import { HOME } from '../support/places';
import { alarmingYard, armedYard, IN, OUT } from '../support/yard';

const DAY_MS = 86_400_000;
const SOUND = { sound: true, light: false, vibration: null, shock: null };
const POSITION = { ...HOME, accuracyM: 4, speedMps: 0, headingDeg: 0 };
const never = () => new Promise(() => {});

/** The link alone, connected at time 0, with every attempt that it makes on record. */
async function openLink({ drift = 0, uptimeAtStartMs = 3_600_000 } = {}) {
  const time = createVirtualTime();
  const collar = createSimulatedCollar({
    bleId: 'collar',
    name: 'Collar',
    ticksMs: () => time.now() * (1 + drift),
    uptimeAtStartMs,
    isBonded: true,
  });
  const radio = createSimulatedRadio([collar]);
  const process = createPhoneProcess(time, time.now);
  const timeline = createTimeline(process.clock);
  const attempts = [];
  const standIns = {};

  function connect(bleId, options) {
    const real = radio.connect(bleId, options);
    const attempt = { atS: time.now() / 1000, ...options, listeners: [] };
    attempts.push(attempt);
    return {
      ...real,
      read: asked => standIns.read?.(asked, real) ?? real.read(asked),
      write: (...frame) => standIns.write?.() ?? real.write(...frame),
      subscribe(characteristic, listener) {
        attempt.listeners.push({ characteristic, listener });
        real.subscribe(characteristic, listener);
      },
      close() {
        attempt.isClosed = true;
        real.close();
      },
    };
  }

  const { link, writeFrame } = createCollarLink(
    process.hear({ ...radio, connect }),
    timeline,
  );
  const states = [];
  const agesMs = [];
  const felt = [];
  link.onEvent(event => {
    if (event.type === 'link') {
      states.push(event.state);
    } else if (event.type === 'fix') {
      agesMs.push(timeline.now() - event.fix.measuredAt);
    }
  });
  collar.events.on('felt', () => felt.push(time.now()));
  link.setRadioOn(true);
  link.setCollar(collar.bleId);
  await settle();

  return {
    ...{ time, collar, process, timeline, link, standIns },
    ...{ attempts, states, agesMs, felt },
    state: () => states.at(-1),
    openAttempts: () => attempts.filter(({ isClosed }) => !isClosed),
    write: () => writeFrame(SOUND, timeline.now() + 2000),
    async fixes(count, everyMs = 1000) {
      for (let i = 0; i < count; i++) {
        await time.advance(everyMs);
        collar.measure(POSITION);
        await settle();
      }
    },
    async forgeFix(errorMs) {
      const uptimeMs = collar.uptimeMs() + errorMs;
      const bytes = positionCodec.encode({ uptimeMs, position: POSITION });
      collar.events.emit('notified', GATT.position, bytes);
      await settle();
    },
  };
}

describe('reconnection', () => {
  it('tries every 10 s until the collar is back, and then stops', async () => {
    const { collar, time, attempts, state } = await openLink();
    collar.setInRange(false);
    await time.advanceTo(35_000);
    collar.setInRange(true);
    await time.advanceTo(120_000);
    expect(attempts.map(({ atS }) => atS)).toEqual([0, 10, 20, 30, 40]);
    expect(state()).toBe('awake');
  });

  it('has one attempt at a time when handshakes hang', async () => {
    const { collar, time, standIns, attempts, openAttempts } = await openLink();
    standIns.read = never;
    collar.reboot();
    for (let second = 0; second < 90; second++) {
      await time.advance(1000);
      expect(openAttempts().length).toBeLessThanOrEqual(1);
    }
    expect(attempts.length).toBeGreaterThan(4);
  });

  it('subscribes once to each characteristic per connection', async () => {
    const { collar, time, attempts, fixes, agesMs } = await openLink();
    collar.reboot();
    await time.advance(10_000);
    await fixes(1);
    expect(attempts[1].listeners.map(l => l.characteristic)).toEqual([
      GATT.position,
      GATT.status,
      GATT.battery,
      GATT.ack,
    ]);
    expect(agesMs).toEqual([0]);
  });

  it('leaves a connect pending in the background, which needs no timer', async () => {
    const { link, process, collar, time, attempts, state } = await openLink();
    link.setForeground(false);
    process.stallTimers();
    collar.setInRange(false);
    await time.advance(3_600_000);
    expect(attempts.map(a => a.waitForRange)).toEqual([false, true]);
    collar.setInRange(true);
    await settle();
    expect(state()).toBe('awake');
  });

  it('does not spin in the background on a collar that always fails', async () => {
    const { link, collar, time, attempts, standIns } = await openLink();
    link.setForeground(false);
    standIns.read = () => Promise.reject(new Error('133'));
    collar.reboot();
    await time.advance(25_000);
    expect(attempts.map(({ atS }) => atS)).toEqual([0, 0, 0, 0, 10, 20]);
  });

  it('retries although the phone lost its last timer', async () => {
    const { process, collar, time, state } = await openLink();
    process.stallTimers();
    await time.advance(120_000);
    process.stallTimers(false);
    collar.reboot();
    await time.advance(10_000);
    expect(state()).toBe('awake');
  });

  it('ignores the callbacks of an old connection', async () => {
    const { collar, time, attempts, states, agesMs } = await openLink();
    collar.setInRange(false);
    collar.setInRange(true);
    await time.advance(11_000);
    const before = [...states];
    const [position, status] = attempts[0].listeners;
    const uptimeMs = collar.uptimeMs();
    position.listener(positionCodec.encode({ uptimeMs, position: POSITION }));
    status.listener(statusCodec.encode({ uptimeMs, isAsleep: true }));
    attempts[0].onLost();
    await time.advance(20_000);
    expect([states, agesMs, attempts.length]).toEqual([before, [], 2]);
  });
});

describe('a hung write', () => {
  it('has nothing queued behind it, and drops the link at 5 s', async () => {
    const { standIns, write, time, state, felt } = await openLink();
    standIns.write = never;
    expect(write()).toBe('written');
    delete standIns.write;
    await time.advance(4999);
    expect([write(), state()]).toEqual(['busy', 'awake']);
    await time.advance(1);
    expect([write(), state()]).toEqual(['disconnected', 'disconnected']);
    await time.advance(60_000);
    expect([state(), felt]).toEqual(['awake', []]);
  });
});

describe("the collar's uptime", () => {
  it.each([50e-6, -50e-6])(
    'keeps fixes fresh and frames valid through 3 days of drift at %p',
    async drift => {
      const { fixes, agesMs, write, felt } = await openLink({ drift });
      await fixes(144, DAY_MS / 48 + 7);
      write();
      expect(agesMs).toHaveLength(144);
      expect(Math.max(...agesMs)).toBeLessThanOrEqual(4);
      expect(felt).toHaveLength(1);
    },
  );

  it.each([2 ** 31, 2 ** 32])('passes through %p', async wrapMs => {
    const { fixes, agesMs, write, felt } = await openLink({
      uptimeAtStartMs: wrapMs - 3500,
    });
    await fixes(3);
    write();
    await fixes(3);
    expect([agesMs, felt]).toEqual([[0, 0, 0, 0, 0, 0], [3000]]);
  });

  it.each([60_000, 3e9])('restarts from %p at a reboot', async uptime => {
    const { collar, time, fixes, agesMs, write, felt } = await openLink({
      uptimeAtStartMs: uptime,
    });
    await fixes(1);
    collar.reboot();
    await time.advance(10_000);
    await fixes(2);
    write();
    expect([agesMs, felt]).toEqual([[0, 0, 0], [13_000]]);
  });

  it.each([5000, DAY_MS, -DAY_MS])(
    'drops a fix whose stamp is %p ms off, and no other',
    async errorMs => {
      const { fixes, forgeFix, agesMs } = await openLink();
      await fixes(1);
      await forgeFix(errorMs);
      await fixes(2);
      expect(agesMs).toEqual([0, 0, 0]);
    },
  );

  it('neither holds up good fixes nor lets a corrupt one ripen during a slow read', async () => {
    const { standIns, time, fixes, forgeFix, agesMs } = await openLink();
    standIns.read = (asked, real) => {
      const answer = real.read(asked);
      return time.sleep(1900).then(() => answer);
    };
    await forgeFix(1500);
    await fixes(1);
    expect(agesMs).toEqual([0]);
    await time.advance(1000);
    expect(agesMs).toEqual([0]);
  });

  it.each([DAY_MS, -DAY_MS])(
    'does not believe one read that is %p ms off',
    async errorMs => {
      const { standIns, collar, link, timeline, fixes, agesMs } =
        await openLink();
      standIns.read = async () => {
        delete standIns.read;
        const uptimeMs = collar.uptimeMs() + errorMs;
        return statusCodec.encode({ uptimeMs, isAsleep: false });
      };
      link.setForeground(true);
      await fixes(2);
      expect([agesMs, timeline.now()]).toEqual([[0, 0], 2000]);
    },
  );

  it('dates a backlog that built up while the phone dozed', async () => {
    const { process, fixes, agesMs, time } = await openLink();
    process.freeze(60_000, true);
    await fixes(3);
    await time.advanceTo(60_000);
    expect(agesMs).toEqual([59_000, 58_000, 57_000]);
  });

  it('dates a backlog from before the doze began', async () => {
    const { process, fixes, agesMs, time } = await openLink();
    process.freeze(4000);
    await fixes(3);
    process.freeze(600_000, true);
    await time.advance(600_000);
    expect(agesMs).toEqual([602_000, 601_000, 600_000]);
  });

  it('distrusts a read that the phone slept through', async () => {
    const { process, link, collar, agesMs, time } = await openLink();
    await time.advance(1000);
    link.setForeground(true);
    process.freeze(600_000, true);
    collar.measure(POSITION);
    await time.advance(600_000);
    expect(agesMs).toEqual([600_000]);
  });

  it('keeps the link, and the 5 s rhythm, on a phone that dozes between fixes', async () => {
    const yard = await armedYard();
    for (let second = 0; second < 12; second++) {
      yard.process.freeze(700, true);
      await yard.stay(OUT, 1);
    }
    expect(yard.shockedAt()).toEqual([2, 7, 12]);
  });

  it('takes a read during which the phone dozed briefly', async () => {
    const { standIns, process, link, time, states } = await openLink();
    standIns.read = () => process.freeze(400, true);
    link.setForeground(true);
    await time.advance(5000);
    expect(states).toEqual(['connecting', 'awake']);
  });

  it('raises no alarm for an escape that is long over', async () => {
    const yard = await armedYard();
    yard.process.freeze(5000);
    await yard.walk([OUT, OUT, IN, IN]);
    yard.process.freeze(600_000, true);
    await yard.wait(600_000);
    expect([yard.state().alarms, yard.radioTap.frames]).toEqual([[], []]);
  });

  it('goes on as before when only the wall clock jumped', async () => {
    const yard = await alarmingYard();
    yard.phone.wallShiftMs = DAY_MS;
    await yard.stay(OUT, 10);
    expect(yard.shockedAt()).toEqual([2, 7, 12]);
  });
});

it('allows no shock after a switch of collars and back', async () => {
  const yard = await armedYard();
  const [{ id }] = yard.state().collars;
  yard.switchToSpareCollar();
  yard.services.ownerData.switchCollar(id);
  await yard.stay(IN, 1);
  yard.arm();
  await yard.stay(OUT, 2);
  expect(yard.felt).toMatchObject([{ sound: true, shock: null }]);
});

describe('pairing', () => {
  async function meet(options = {}) {
    const time = createVirtualTime();
    const collar = createSimulatedCollar({
      bleId: 'new',
      name: 'Collar',
      ticksMs: time.now,
      ...options,
    });
    const phone = createSimulatedPhone(time, createSimulatedRadio([collar]));
    const app = phone.launch();
    await app.opening;
    return { time, collar, inspect: () => app.services.pairing.inspect('new') };
  }

  it('refuses an unknown major version, without bonding', async () => {
    const { collar, inspect } = await meet({ version: { major: 2, minor: 0 } });
    collar.pressButton();
    expect(await inspect()).toBe('unknownVersion');
    expect(collar.state.isBonded).toBe(false);
  });

  it('takes a newer minor version', async () => {
    const { collar, inspect } = await meet({ version: { major: 1, minor: 9 } });
    collar.pressButton();
    expect(await inspect()).toMatchObject({
      firmware: '1.0.0',
      batteryPct: 86,
    });
  });

  it('refuses until the button has just been pressed', async () => {
    const { collar, inspect, time } = await meet();
    expect(await inspect()).toBe('notBonded');
    collar.pressButton();
    await time.advance(60_001);
    expect(await inspect()).toBe('notBonded');
    collar.pressButton();
    expect(await inspect()).toMatchObject({ model: 'Simulated collar' });
  });

  it('says when the collar is out of reach', async () => {
    const { collar, inspect } = await meet();
    collar.setInRange(false);
    expect(await inspect()).toBe('unreachable');
  });
});
