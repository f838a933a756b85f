import { settle as settlePromises } from '../../harness/virtualTime';
import {
  ackCodec,
  FENCES_SERVICE,
  frameCodec,
  GATT,
  positionCodec,
  PROTOCOL,
  versionCodec,
} from '../../src/collar/fencesBle';
import { readIdentity } from '../../src/collar/identity';
import { createSimulatedRadio } from '../../src/simulator/simulatedRadio';
import { bootPhone, createCollar } from './native/bootPhone';

const FIX = { lat: 51.5, lon: -0.1, accuracyM: 4, speedMps: 1, headingDeg: 90 };
const BEEP = { sound: true, light: false, vibration: null, shock: null };
const FRAME = frameCodec.encode({
  sequence: 1,
  expiryUptimeMs: 4e6,
  pulse: BEEP,
});

function simulated() {
  const collar = createCollar();
  const radio = createSimulatedRadio([collar]);
  return {
    radio,
    collar,
    settle: settlePromises,
    setPower: isOn => radio.setState(isOn ? 'on' : 'off'),
  };
}

const blePlxOn = os => () => {
  const { collar, settle, ble } = bootPhone(os);
  const { createBleRadio } = require('../../src/platform/bluetooth/bleRadio');
  return {
    radio: createBleRadio(),
    collar,
    settle,
    setPower: isOn => ble.setState(isOn ? 'PoweredOn' : 'PoweredOff'),
  };
};

describe.each([
  ['the simulated radio', simulated],
  ['ble-plx on Android', blePlxOn('android')],
  ['ble-plx on iOS', blePlxOn('ios')],
])('%s', (_, create) => {
  let radio, collar, settle, setPower, felt;

  beforeEach(() => {
    ({ radio, collar, settle, setPower } = create());
    felt = jest.fn();
    collar.events.on('felt', felt);
  });

  function dial({ waitForRange = false, bleId = collar.bleId } = {}) {
    const onLost = jest.fn();
    const connection = radio.connect(bleId, { waitForRange, onLost });
    const call = { ...connection, onLost, outcome: 'pending' };
    connection.opened.then(
      () => (call.outcome = 'open'),
      () => (call.outcome = 'failed'),
    );
    return call;
  }

  async function subscribed() {
    collar.pressButton();
    const call = dial();
    await call.opened;
    const heard = jest.fn();
    call.subscribe(GATT.position, bytes =>
      heard(positionCodec.decode(bytes).position),
    );
    await settle();
    return { ...call, heard };
  }

  async function wait(ms) {
    await settle();
    jest.advanceTimersByTime(ms);
    await settle();
  }

  test('reports its state, then each change until cancelled', async () => {
    const states = [];
    const cancel = radio.watchState(state => states.push(state));
    await settle();
    setPower(false);
    await settle();
    cancel();
    setPower(true);
    await settle();
    expect(states).toEqual(['on', 'off']);
  });

  describe('a scan', () => {
    test('hears a collar once it wakes, and nothing once cancelled', async () => {
      const onAdvert = jest.fn();
      collar.setAsleep(true);
      const cancel = radio.scan(FENCES_SERVICE, onAdvert, jest.fn());
      await settle();
      expect(onAdvert).not.toHaveBeenCalled();

      collar.setAsleep(false);
      await settle();
      collar.pressButton();
      cancel();
      await settle();
      expect(onAdvert.mock.calls).toEqual([
        [{ bleId: collar.bleId, name: 'Collar 01', rssi: expect.any(Number) }],
      ]);
    });

    test('is filtered by service', async () => {
      const onAdvert = jest.fn();
      radio.scan(GATT.battery.service, onAdvert, jest.fn());
      await settle();
      expect(onAdvert).not.toHaveBeenCalled();
    });

    test('fails once with Bluetooth off', async () => {
      const onFailure = jest.fn();
      setPower(false);
      radio.scan(FENCES_SERVICE, jest.fn(), onFailure);
      await settle();
      expect(onFailure).toHaveBeenCalledTimes(1);
    });

    test('outlives the late cancelling of an earlier one', async () => {
      const onAdvert = jest.fn();
      const cancelFirst = radio.scan(FENCES_SERVICE, jest.fn(), jest.fn());
      await settle();
      radio.scan(FENCES_SERVICE, onAdvert, jest.fn());
      await settle();
      cancelFirst();
      await settle();
      onAdvert.mockClear();
      collar.pressButton();
      await settle();
      expect(onAdvert).toHaveBeenCalledTimes(1);
    });
  });

  describe('an attempt', () => {
    test.each([
      ['the collar is out of range', () => collar.setInRange(false)],
      ['Bluetooth is off', () => setPower(false)],
      ['the id is unknown', () => ({ bleId: 'C0:11:A2:00:00:99' })],
    ])('fails, and is not a loss, when %s', async (__, arrange) => {
      const call = dial(arrange());
      await wait(15_000);
      expect(call.outcome).toBe('failed');
      expect(call.onLost).not.toHaveBeenCalled();
    });

    test('that waits for range opens after an hour', async () => {
      collar.setInRange(false);
      const call = dial({ waitForRange: true });
      await wait(3_600_000);
      expect(call.outcome).toBe('pending');
      collar.setInRange(true);
      await settle();
      expect(call.outcome).toBe('open');
    });

    test('fails when closed', async () => {
      collar.setInRange(false);
      const call = dial({ waitForRange: true });
      await settle();
      call.close();
      collar.setInRange(true);
      await settle();
      expect(call.outcome).toBe('failed');
      expect(call.onLost).not.toHaveBeenCalled();
    });

    test('is not ended by the one it replaces', async () => {
      collar.setInRange(false);
      const first = dial({ waitForRange: true });
      await settle();
      first.close();
      const second = dial({ waitForRange: true });
      await settle();
      collar.setInRange(true);
      await settle();
      expect(second.outcome).toBe('open');
    });
  });

  describe('a connection', () => {
    test('bonds only after the button is pressed', async () => {
      const call = dial();
      expect(await readIdentity(call)).toBe('notBonded');
      collar.pressButton();
      expect(await readIdentity(call)).toMatchObject({
        firmware: '1.0.0',
        batteryPct: 86,
      });
    });

    test('carries a frame out and its ack back, once each', async () => {
      const call = await subscribed();
      const acks = [];
      call.subscribe(GATT.ack, bytes => acks.push(ackCodec.decode(bytes)));
      await call.write(GATT.command, FRAME);
      await settle();
      expect(felt.mock.calls).toEqual([[BEEP]]);
      expect(acks).toEqual([{ sequence: 1, result: 'done' }]);
      expect(call.heard).not.toHaveBeenCalled();
    });

    test('delivers a burst in order', async () => {
      const { heard } = await subscribed();
      const fixes = [10, 20, 30].map(lat => ({ ...FIX, lat }));
      fixes.forEach(fix => collar.measure(fix));
      await settle();
      expect(heard.mock.calls.flat()).toEqual(fixes);
    });

    test('survives a refused read', async () => {
      const call = await subscribed();
      await expect(call.read(GATT.command)).rejects.toThrow();
      expect(versionCodec.decode(await call.read(GATT.version))).toEqual(
        PROTOCOL,
      );
      expect(call.onLost).not.toHaveBeenCalled();
    });

    test.each([
      ['the collar leaves range', () => collar.setInRange(false)],
      ['the collar reboots', () => collar.reboot()],
      ['Bluetooth is switched off', () => setPower(false)],
    ])('is lost once when %s', async (__, cut) => {
      const call = await subscribed();
      cut();
      await settle();
      expect(call.onLost).toHaveBeenCalledTimes(1);
      await expect(call.read(GATT.version)).rejects.toThrow();
    });

    test('is lost even with no subscription to fail', async () => {
      const call = dial();
      await call.opened;
      collar.setInRange(false);
      await settle();
      expect(call.onLost).toHaveBeenCalledTimes(1);
    });

    test('says nothing after close, even of what was on its way', async () => {
      const call = await subscribed();
      collar.measure(FIX);
      collar.setInRange(false);
      call.close();
      await settle();
      expect(call.heard).not.toHaveBeenCalled();
      expect(call.onLost).not.toHaveBeenCalled();
    });

    test.each([
      ['closed', first => first.close()],
      [
        'lost',
        () => {
          collar.reboot();
          return settle();
        },
      ],
    ])('once %s, has no hold on its successor', async (__, end) => {
      const first = await subscribed();
      await end(first);
      const second = await subscribed();
      first.close();
      await expect(first.write(GATT.command, FRAME)).rejects.toThrow();
      await wait(60_000);
      collar.measure(FIX);
      await settle();

      expect(felt).not.toHaveBeenCalled();
      expect(first.heard).not.toHaveBeenCalled();
      expect(second.heard.mock.calls).toEqual([[FIX]]);
      expect(second.onLost).not.toHaveBeenCalled();
    });
  });
});
