import {
  BleAndroidErrorCode,
  BleError,
  BleErrorCode,
  type BleManager,
  type ConnectionOptions,
} from 'react-native-ble-plx';

/** iOS never gives up by itself, and Android takes 30 s. */
const DIRECT: ConnectionOptions = { timeout: 15_000 };
/** Both systems hold this until the collar is in range, and wake the app for it. */
const WHEN_IN_RANGE: ConnectionOptions = { autoConnect: true };
const MOST_CANCELS = 4;
const HANG_UP_LIMIT_MS = 2000;

/** Android's catch-all GATT error 133, or its last connection still closing. */
const isWorthRetrying = (error: unknown) =>
  error instanceof BleError &&
  (error.androidErrorCode === BleAndroidErrorCode.Error ||
    error.errorCode === BleErrorCode.DeviceNotConnected);

/** The operating system's side of one connection: asking for it, and making sure that it is gone. */
export function createNativeLink(manager: BleManager, bleId: string) {
  let isDialling = false;
  let isHungUp = false;
  let isDeviceFree = false;

  async function cancelUntilQuiet() {
    // On Android the library awaits a check before it connects, and a cancel inside that gap is lost.
    for (let cancels = 0; cancels < MOST_CANCELS && !isDeviceFree; cancels++) {
      const wasDialling = isDialling;
      // It rejects when there is nothing to cancel, and on iOS also when it cancels an attempt.
      await manager.cancelDeviceConnection(bleId).catch(() => {});
      if (!wasDialling) {
        return;
      }
    }
  }

  return {
    async dial(waitForRange: boolean) {
      const connect = () =>
        manager.connectToDevice(bleId, waitForRange ? WHEN_IN_RANGE : DIRECT);
      isDialling = true;
      try {
        await connect();
      } catch (error) {
        if (isHungUp || !isWorthRetrying(error)) {
          throw error;
        }
        await connect();
      } finally {
        isDialling = false;
      }
    },

    /** Resolves when the device is free for another connection. */
    hangUp: () =>
      new Promise<void>(resolve => {
        isHungUp = true;
        // iOS answers a cancel only when the peripheral disconnects, which a restored one may never do.
        const limit = setTimeout(free, HANG_UP_LIMIT_MS);
        function free() {
          clearTimeout(limit);
          isDeviceFree = true;
          resolve();
        }
        void cancelUntilQuiet().then(free);
      }),
  };
}
