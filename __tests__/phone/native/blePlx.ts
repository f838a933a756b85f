import { Buffer } from 'buffer';
import { FENCES_SERVICE } from '../../../src/collar/fencesBle';
import { EVENT_SOURCE } from './bridge';

const CODES = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  unknownState: 103,
  disconnected: 201,
  notFound: 204,
  notConnected: 205,
  refused: 403,
};
const failure = (kind, details = {}) =>
  JSON.stringify({ errorCode: CODES[kind], ...details });

/**
 * react-native-ble-plx's native module in front of a simulated collar, after the library's
 * BleModule.java and MultiplatformBleAdapter's BleModule.swift.
 */
export function createBlePlx(bridge, os, collar) {
  const isIos = os === 'ios';
  const device = { id: collar.bleId, name: 'Cached name' };
  const monitors = new Map();
  const ble = {
    state: 'PoweredOn',
    scan: null,
    attempt: null,
    isConnected: false,
    isDiscovered: false,
    monitors,
    /** Android's error 133 answers this many connects. */
    gattErrors: 0,
    isDeafToCancel: false,
    setState(state) {
      ble.state = state;
      bridge.emit('StateChangeEvent', state);
      if (state !== 'PoweredOn') {
        endAttempt(failure('poweredOff'), true);
        disconnect();
      }
    },
    breakMonitor(id, error = failure('refused')) {
      const { promise } = monitors.get(id);
      monitors.delete(id);
      // Errors cross another thread, so they trail the disconnect event.
      bridge.post(() => {
        if (isIos) {
          bridge.emit('ReadEvent', [error, null, id]);
        }
        promise.reject(isIos ? failure('cancelled') : error);
      });
    },
  };

  const stateError = () =>
    ble.state !== 'PoweredOn' &&
    failure(ble.state === 'Unknown' ? 'unknownState' : 'poweredOff');
  const announceDisconnect = (id = device.id) =>
    bridge.emit('DisconnectionEvent', [null, { id }]);
  const valueOf = bytes => ({ value: Buffer.from(bytes).toString('base64') });

  function endAttempt(error, isAnnounced) {
    if (ble.attempt) {
      clearTimeout(ble.attempt.timer);
      ble.attempt.promise.reject(error);
      ble.attempt = null;
      if (isAnnounced) {
        announceDisconnect();
      }
    }
  }

  function disconnect() {
    if (ble.isConnected) {
      ble.isConnected = ble.isDiscovered = false;
      announceDisconnect();
      [...monitors.keys()].forEach(id =>
        ble.breakMonitor(id, failure('disconnected')),
      );
    }
  }

  function listen() {
    const { isInRange, isAsleep } = collar.state;
    if (ble.attempt && isInRange) {
      clearTimeout(ble.attempt.timer);
      ble.attempt.promise.resolve(device);
      ble.attempt = null;
      ble.isConnected = true;
      collar.acceptConnection();
    }
    if (ble.scan?.includes(FENCES_SERVICE) && isInRange && !isAsleep) {
      const advert = { ...device, localName: collar.name, rssi: -61 };
      bridge.emit('ScanEvent', [null, advert]);
    }
  }

  function request(promise, ask) {
    if (!ble.isDiscovered) {
      return promise.reject(failure('notConnected'));
    }
    try {
      promise.resolve(ask());
    } catch {
      promise.reject(failure('refused', { attErrorCode: 5 }));
    }
  }

  collar.events
    .on('changed', listen)
    .on('dropped', disconnect)
    .on('notified', ({ uuid }, bytes) =>
      monitors.forEach((monitor, id) => {
        if (monitor.uuid === uuid) {
          bridge.emit('ReadEvent', [null, valueOf(bytes), id]);
        }
      }),
    );

  // These answer with a promise on Android, and with nothing on iOS.
  const commands = {
    startDeviceScan(services) {
      if (stateError()) {
        bridge.emit('ScanEvent', [stateError(), null]);
      } else {
        ble.scan = services;
        listen();
      }
    },
    stopDeviceScan() {
      ble.scan = null;
    },
    cancelTransaction(id) {
      monitors.get(id)?.promise.reject(failure('cancelled'));
      monitors.delete(id);
    },
  };
  const answeredCommands = Object.fromEntries(
    Object.entries(commands).map(([name, run]) => [
      name,
      (promise, ...args) => promise.resolve(run(...args)),
    ]),
  );

  const requests = {
    state: promise => promise.resolve(ble.state),
    isDeviceConnected: promise => promise.resolve(ble.isConnected),

    connectToDevice(promise, id, options) {
      const error =
        stateError() ||
        (id !== device.id && failure('notFound')) ||
        (ble.gattErrors-- > 0 &&
          failure('disconnected', { androidErrorCode: 133 }));
      if (error) {
        promise.reject(error);
        return announceDisconnect(id);
      }
      if (isIos && ble.isConnected) {
        return promise.resolve(device);
      }
      endAttempt(failure('cancelled'), !isIos);
      const limitMs =
        options.timeout ?? (isIos || options.autoConnect ? null : 30_000);
      const giveUp = () => endAttempt(failure('timedOut'), true);
      ble.attempt = { promise, timer: limitMs && setTimeout(giveUp, limitMs) };
      listen();
    },

    cancelDeviceConnection(promise, id) {
      if (ble.isDeafToCancel) {
        return;
      }
      if (id !== device.id || !(ble.isConnected || ble.attempt)) {
        return promise.reject(failure(isIos ? 'cancelled' : 'notConnected'));
      }
      if (!isIos) {
        endAttempt(failure('cancelled'), true);
        disconnect();
        promise.resolve(device);
      } else if (ble.attempt) {
        endAttempt(failure('cancelled'), false);
        promise.reject(failure('cancelled'));
      } else {
        // Core Bluetooth stays connected for a while.
        bridge.post(() =>
          bridge.post(() => {
            disconnect();
            promise.resolve(device);
          }),
        );
      }
    },

    discoverAllServicesAndCharacteristicsForDevice(promise) {
      ble.isDiscovered = ble.isConnected;
      request(promise, () => device);
    },
    servicesForDevice: promise =>
      request(promise, () => [{ uuid: FENCES_SERVICE }]),
    readCharacteristicForDevice: (promise, _id, service, uuid) =>
      request(promise, () => valueOf(collar.read({ service, uuid }))),
    writeCharacteristicForDevice: (promise, _id, service, uuid, value) =>
      request(promise, () => {
        collar.write({ service, uuid }, Buffer.from(value, 'base64'));
        return { value };
      }),
    monitorCharacteristicForDevice(promise, _id, _service, uuid, id) {
      monitors.set(id, { uuid, promise });
      if (!ble.isDiscovered) {
        ble.breakMonitor(id, failure('notConnected'));
      }
    },
  };

  const EVENTS = [
    'Scan',
    'Read',
    'StateChange',
    'RestoreState',
    'Disconnection',
  ];
  const module = {
    ...EVENT_SOURCE,
    ...Object.fromEntries(EVENTS.map(name => [`${name}Event`, `${name}Event`])),
    ...bridge.voidMethods({
      createClient: restoreId =>
        restoreId && bridge.emit('RestoreStateEvent', null),
    }),
    ...(isIos
      ? bridge.voidMethods(commands)
      : bridge.promiseMethods(answeredCommands)),
    ...bridge.promiseMethods(requests),
  };
  return Object.assign(ble, { module });
}
