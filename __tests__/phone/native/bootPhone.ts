import { Buffer } from 'buffer';
import { randomBytes } from 'node:crypto';
import { createSimulatedCollar } from '../../../src/simulator/simulatedCollar';
import { createBlePlx } from './blePlx';
import { createBridge, EVENT_SOURCE } from './bridge';
import { createTray } from './notifications';
import { createPrompts } from './permissions';

export const SYSTEMS = ['android', 'ios'];

export const createCollar = () =>
  createSimulatedCollar({
    bleId: 'C0:11:A2:00:00:01',
    name: 'Collar 01',
    ticksMs: () => Date.now(),
    uptimeAtStartMs: 3_600_000,
  });

function createFileModules(bridge, files) {
  const under = folder =>
    [...files.keys()].filter(path => path.startsWith(folder));
  return {
    RNFSManager: {
      ...EVENT_SOURCE,
      RNFSCachesDirectoryPath: '/cache',
      ...bridge.promiseMethods({
        exists: (promise, path) => promise.resolve(under(path).length > 0),
        mkdir: promise => promise.resolve(),
        writeFile(promise, path, base64) {
          files.set(path, Buffer.from(base64, 'base64').toString());
          promise.resolve();
        },
        unlink: (promise, path) =>
          under(path).length === 0
            ? promise.reject('File does not exist')
            : promise.resolve(under(path).forEach(file => files.delete(file))),
      }),
    },
    RNShare: {
      getConstants: () => ({}),
      ...bridge.promiseMethods({
        isBase64File: promise => promise.resolve(false),
        open: promise => promise.resolve({ success: true }),
      }),
    },
  };
}

const createStorageModule = (bridge, items) =>
  bridge.voidMethods({
    multiGet: (keys, done) =>
      done(
        null,
        keys.map(key => [key, items.get(key) ?? null]),
      ),
    multiSet(pairs, done) {
      pairs.forEach(([key, value]) => items.set(key, value));
      done(null);
    },
    multiRemove(keys, done) {
      keys.forEach(key => items.delete(key));
      done(null);
    },
    clear(done) {
      items.clear();
      done(null);
    },
  });

/** A fresh JavaScript runtime whose native modules are stand-ins. Require the code under test afterwards. */
export function bootPhone(
  os,
  { apiLevel = 36, stored = new Map(), appState = 'active' } = {},
) {
  jest.resetModules();
  const reactNative = require('react-native');
  const { DeviceEventEmitter, NativeModules, Platform } = reactNative;
  Object.defineProperties(Platform, {
    OS: { value: os },
    Version: { value: os === 'android' ? apiLevel : '18.0' },
    select: {
      value: options => options[os] ?? options.native ?? options.default,
    },
  });

  const bridge = createBridge(DeviceEventEmitter);
  const collar = createCollar();
  const phone = {
    os,
    apiLevel,
    appState,
    collar,
    stored,
    files: new Map(),
    ble: createBlePlx(bridge, os, collar),
    modules: NativeModules,
    emit: bridge.emit,
    settle: bridge.settle,
    setAppState(state) {
      phone.appState = state;
      bridge.emit('appStateDidChange', { app_state: state });
      return bridge.settle();
    },
  };
  const tray = createTray(bridge, phone, () => reactNative.AppRegistry);
  const prompts = createPrompts(bridge, phone);

  Object.assign(
    NativeModules,
    tray.modules,
    createFileModules(bridge, phone.files),
    {
      BlePlx: phone.ble.module,
      RNPermissions: prompts.module,
      RNCAsyncStorage: createStorageModule(bridge, stored),
      AppState: {
        ...EVENT_SOURCE,
        getConstants: () => ({ initialAppState: phone.appState }),
        getCurrentAppState: done => done({ app_state: phone.appState }),
      },
      RNCGeolocation: {
        ...EVENT_SOURCE,
        setConfiguration: jest.fn(),
        startObserving: jest.fn(),
        stopObserving: jest.fn(),
      },
      DevSettings: { ...NativeModules.DevSettings, ...EVENT_SOURCE },
      RNGetRandomValues: {
        getRandomBase64: length => randomBytes(length).toString('base64'),
      },
      RNMapsAirModule: { getCamera: jest.fn() },
      RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
    },
  );
  return Object.assign(phone, { tray, prompts });
}
