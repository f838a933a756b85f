import { FENCES_SERVICE, GATT } from '../../src/collar/fencesBle';
import { bootPhone, SYSTEMS } from './native/bootPhone';

// What only the real radio has to get right. The rest is in radioContract.test.ts.

let phone, ble, radio, onLost;

function start(os) {
  phone = bootPhone(os);
  ble = phone.ble;
  radio = require('../../src/platform/bluetooth/bleRadio').createBleRadio();
  onLost = jest.fn();
}

function dial(waitForRange = false) {
  const connection = radio.connect(phone.collar.bleId, {
    waitForRange,
    onLost,
  });
  connection.opened.catch(() => {});
  return connection;
}

describe.each(SYSTEMS)('on %s', os => {
  beforeEach(() => start(os));

  test('the central, which prompts, starts at first use and only once', async () => {
    await phone.settle();
    expect(ble.module.createClient).not.toHaveBeenCalled();
    radio.watchState(jest.fn());
    await dial().opened;
    expect(ble.module.createClient.mock.calls).toEqual([['collar-central']]);
  });

  test.each([
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
    ['Resetting', 'unknown'],
  ])('%s is reported as %s', async (native, expected) => {
    const listener = jest.fn();
    ble.state = native;
    radio.watchState(listener);
    await phone.settle();
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test('a write is handed over at once, and asks for a response', async () => {
    phone.collar.pressButton();
    const connection = dial();
    await connection.opened;
    const writing = connection.write(GATT.command, Uint8Array.of(255, 0, 1));
    const [, , , value, withResponse] =
      ble.module.writeCharacteristicForDevice.mock.calls[0];
    expect([value, withResponse]).toEqual(['/wAB', true]);
    await writing;
  });

  test('a failed subscription ends the whole connection', async () => {
    const connection = dial();
    await connection.opened;
    connection.subscribe(GATT.position, jest.fn());
    connection.subscribe(GATT.status, jest.fn());
    await phone.settle();
    ble.breakMonitor([...ble.monitors.keys()][0]);
    await phone.settle();
    expect(onLost).toHaveBeenCalledTimes(1);
    expect(ble.isConnected).toBe(false);
    expect(ble.monitors.size).toBe(0);
  });

  test('a second connection to a collar ends the first as lost', async () => {
    await dial().opened;
    await dial().opened;
    await phone.settle();
    expect(onLost).toHaveBeenCalledTimes(1);
    expect(ble.isConnected).toBe(true);
  });

  test.each([true, false])(
    'closing at any step of an attempt leaves nothing behind (in range: %s)',
    async isInRange => {
      phone.collar.setInRange(isInRange);
      for (let steps = 0; steps < 14; steps++) {
        const connection = dial(true);
        for (let step = 0; step < steps; step++) {
          await new Promise(resolve => setImmediate(resolve));
        }
        connection.close();
        await phone.settle();
        expect([steps, ble.attempt, ble.isConnected]).toEqual([
          steps,
          null,
          false,
        ]);
      }
      expect(onLost).not.toHaveBeenCalled();
    },
  );
});

describe('Android', () => {
  beforeEach(() => start('android'));

  test('error 133 is retried once', async () => {
    ble.gattErrors = 1;
    await expect(dial().opened).resolves.toBeUndefined();
    ble.gattErrors = 2;
    await expect(dial().opened).rejects.toThrow();
  });
});

describe('iOS', () => {
  beforeEach(() => start('ios'));

  test('a scan and an attempt wait for the central to learn its state', async () => {
    const onAdvert = jest.fn();
    ble.state = 'Unknown';
    radio.scan(FENCES_SERVICE, onAdvert, jest.fn());
    const connection = dial();
    await phone.settle();
    ble.setState('PoweredOn');
    await expect(connection.opened).resolves.toBeUndefined();
    expect(onAdvert).toHaveBeenCalled();
  });

  test('a restored connection is adopted', async () => {
    ble.isConnected = true;
    await expect(dial(true).opened).resolves.toBeUndefined();
    expect(ble.module.cancelDeviceConnection).not.toHaveBeenCalled();
  });

  test('a cancel that is never answered does not block the next attempt', async () => {
    const first = dial();
    await first.opened;
    ble.isDeafToCancel = true;
    first.close();
    const second = dial();
    jest.advanceTimersByTime(2000);
    await expect(second.opened).resolves.toBeUndefined();
  });
});
