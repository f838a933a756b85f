import { movedBy } from '../../src/domain/geo/sphere';
import { bootPhone, SYSTEMS } from './native/bootPhone';

const HOME = { lat: 51.5, lon: -0.1 };
const YARD = {
  name: 'Yard',
  shape: 'circle',
  centerLat: HOME.lat,
  centerLon: HOME.lon,
  radiusFt: 100,
  alarmLevel: 2,
  vibrationIntensity: 3,
  shockIntensity: 1,
};
const OUTSIDE_M = 50;

let phone, app, Root, screen, felt;

/** Loads index.js, as the OS does. */
async function launch(os, { isDevelopment = false, ...options } = {}) {
  phone = bootPhone(os, options);
  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  global.__DEV__ = isDevelopment;
  require('../../index');
  global.__DEV__ = true;
  Root = register.mock.calls.find(([name]) => name === 'DogVirtualFence')[1]();
  const { props } = Root();
  app = isDevelopment ? props.children[0].props : props;
  felt = [];
  phone.collar.events.on('felt', pulse =>
    felt.push({ at: Date.now(), ...pulse }),
  );
  await phone.settle();
}

// Testing Library resets the fake clock as it loads, so these use the renderer below it.
const act = work => require('react').act(async () => work());

async function mount() {
  await act(() => {
    screen = require('react-test-renderer').create(<Root />);
  });
  const insets = { top: 47, bottom: 34, left: 0, right: 0 };
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  const provider = screen.root.findByType('RNCSafeAreaProvider');
  await act(() =>
    provider.props.onInsetsChange({ nativeEvent: { insets, frame } }),
  );
  await act(phone.settle);
}

async function unmount() {
  if (screen) {
    await act(() => screen.unmount());
    screen = null;
  }
}

const texts = () =>
  screen.root.findAllByType('Text').flatMap(text => text.children);

/** The clocks move on, and no JavaScript timer runs: a locked phone. */
async function passWithoutTimers(seconds, metresEast) {
  for (let second = 0; second < seconds; second++) {
    jest.setSystemTime(Date.now() + 1000);
    if (metresEast !== undefined) {
      const at = movedBy(HOME, { x: metresEast, y: 0 });
      phone.collar.measure({
        ...at,
        accuracyM: 4,
        speedMps: 1,
        headingDeg: 90,
      });
    }
    await phone.settle();
  }
}

async function armAndPocket(os) {
  await launch(os);
  const { setUpYard } = require('../../src/simulator/setUpYard');
  await setUpYard(app, phone.collar, 'Rex', YARD);
  await phone.settle();
  await passWithoutTimers(1, 0);
  expect(app.services.monitoring.arm()).toBeNull();
  await phone.setAppState('background');
}

const monitor = () => app.store.getState().monitor;
const alarms = () => app.store.getState().alarms;
const warningDueAt = () =>
  phone.tray.scheduled.get('stopped')?.trigger.timestamp;

// The first load compiles the whole app and its libraries.
beforeAll(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'performance'],
  });
  await launch('ios');
  await mount();
  await unmount();
  jest.useRealTimers();
}, 300_000);

afterEach(unmount);

describe.each(SYSTEMS)('on %s', os => {
  test('a first launch shows a screen, and prompts for nothing', async () => {
    await launch(os);
    await mount();
    expect(texts()).toContain('Next');
    expect(app.store.getState().device.storage.is).toBe('open');
    expect(phone.prompts.decisions).toEqual({});
    expect(phone.ble.module.createClient).not.toHaveBeenCalled();
    expect(
      phone.modules.NotifeeApiModule.requestPermission,
    ).not.toHaveBeenCalled();
  });

  describe('armed in a pocket, with no screen and no timers', () => {
    beforeEach(() => armAndPocket(os));

    test('an escape is a frame every 5 s for 3 minutes', async () => {
      await passWithoutTimers(2, OUTSIDE_M);
      const startedAt = Date.now();
      expect(phone.tray.shown.get('alarm').title).toBe('Rex left Yard');

      await passWithoutTimers(200, OUTSIDE_M);
      expect(felt).toEqual(
        Array.from({ length: 36 }, (_, frame) => ({
          at: startedAt + frame * 5000,
          sound: true,
          vibration: 3,
          shock: null,
          light: false,
        })),
      );
      expect(alarms()).toMatchObject([
        { endReason: 'timeout', endedAt: startedAt + 180_000 },
      ]);
      expect([...phone.tray.shown.keys()]).toEqual(['timeout']);
    });

    test.each([
      ['Stop', true],
      ['Disarm', false],
    ])('%s on the notification ends the alarm', async (action, armed) => {
      await passWithoutTimers(2, OUTSIDE_M);
      phone.tray.press('alarm', action);
      await phone.settle();
      await passWithoutTimers(20, OUTSIDE_M);
      expect(felt).toHaveLength(1);
      expect(alarms()).toMatchObject([{ endReason: 'user_stopped' }]);
      expect(monitor().armed).toBe(armed);
      expect(phone.tray.shown.has('alarm')).toBe(false);
      expect(phone.tray.service !== null).toBe(armed && os === 'android');
    });

    test('a collar that is away for an hour is picked up again', async () => {
      phone.collar.setInRange(false);
      await phone.settle();
      expect(phone.tray.shown.get('outOfRange').title).toBe(
        'Collar out of range',
      );
      expect(phone.ble.attempt).toMatchObject({ timer: null });

      jest.setSystemTime(Date.now() + 3_600_000);
      phone.collar.setInRange(true);
      await phone.settle();
      await passWithoutTimers(2, 0);
      await passWithoutTimers(2, OUTSIDE_M);
      expect([...phone.tray.shown.keys()]).toEqual(['alarm']);
      expect(felt).toHaveLength(1);
      expect(phone.ble.monitors.size).toBe(4);
    });

    test('"may have stopped" stays ahead while fixes come, and goes on sleep or Disarm', async () => {
      for (let second = 0; second < 130; second++) {
        await passWithoutTimers(1, 0);
        expect(warningDueAt()).toBeGreaterThan(Date.now() + 30_000);
      }
      phone.collar.setAsleep(true);
      await phone.settle();
      expect(warningDueAt()).toBeUndefined();

      await passWithoutTimers(1, 0);
      expect(warningDueAt()).toBeDefined();
      app.services.monitoring.disarm();
      await phone.settle();
      expect(warningDueAt()).toBeUndefined();
    });

    test('killed in an alarm and relaunched in the background, it owns up', async () => {
      await passWithoutTimers(3, OUTSIDE_M);
      jest.clearAllTimers();
      await launch(os, { stored: phone.stored, appState: 'background' });
      expect(monitor().armed).toBe(false);
      expect(alarms()).toMatchObject([{ endReason: 'disconnected' }]);
      expect([...phone.tray.shown.keys()]).toEqual(['stopped']);
    });
  });
});

test('a recreated activity starts nothing twice', async () => {
  await armAndPocket('android');
  await mount();
  await unmount();
  await mount();
  await act(() => passWithoutTimers(2, OUTSIDE_M));

  expect(felt).toHaveLength(1);
  expect(phone.ble.monitors.size).toBe(4);
  expect(phone.ble.module.createClient).toHaveBeenCalledTimes(1);
  expect(phone.tray.serviceTaskCount()).toBe(1);
  expect(phone.tray.service.title).toBe('Rex in Yard');
});

describe('the simulated collar', () => {
  async function scannedNames() {
    const onProgress = jest.fn();
    await app.services.access.request('bluetooth');
    const cancel = app.services.pairing.scan(onProgress);
    await phone.settle();
    cancel();
    return onProgress.mock.lastCall[0].found.map(({ name }) => name).sort();
  }

  test('is not in a release', async () => {
    await launch('ios');
    expect(await scannedNames()).toEqual(['Collar 01']);
  });

  test('pairs in development, is marked, and runs away from the menu', async () => {
    const info = jest.spyOn(console, 'info').mockImplementation();
    await launch('ios', { isDevelopment: true });
    expect(await scannedNames()).toEqual(['Collar 01', 'Simulated collar']);
    const { setUpYard } = require('../../src/simulator/setUpYard');
    const choose = key => phone.emit('didPressMenuItem', { title: key });
    const pass = async seconds => {
      await phone.settle();
      for (let second = 0; second < seconds; second++) {
        jest.advanceTimersByTime(1000);
        await phone.settle();
      }
    };

    await setUpYard(
      app,
      { bleId: 'simulated-collar', pressButton() {} },
      'Rex',
      YARD,
    );
    choose('Dog: put in the fence, or beside me');
    await pass(2);
    app.services.monitoring.arm();
    choose('Dog: run away');
    await pass(15);
    expect(monitor().zoneState).toBe('alarming');
    expect(info).toHaveBeenCalledWith(
      'The dog felt',
      expect.objectContaining({ vibration: 3 }),
    );

    await mount();
    expect(texts()).toContain('Simulated collar');
    info.mockRestore();
  });
});
