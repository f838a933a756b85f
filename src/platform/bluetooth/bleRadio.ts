import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import type { Cancel } from '../../ports/clock';
import type { Radio, RadioState } from '../../ports/radio';
import { openBleConnection, type BleConnection } from './bleConnection';

const RADIO_STATES: Record<State, RadioState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

function startCentral() {
  const manager = new BleManager({
    // With these iOS relaunches an evicted app for its collar. The link then connects as on any
    // launch, which adopts the restored connection, so the callback has nothing to do.
    restoreStateIdentifier: 'collar-central',
    restoreStateFunction: () => {},
  });
  // iOS refuses every operation until the new central has learnt its state.
  const started = new Promise<void>(resolve => {
    const watch = manager.onStateChange(state => {
      if (state !== State.Unknown) {
        watch.remove();
        resolve();
      }
    }, true);
  });
  return { manager, started };
}

export function createBleRadio(): Radio {
  const latestConnections = new Map<string, BleConnection>();
  let startedCentral: ReturnType<typeof startCentral> | undefined;
  let stopLatestScan: Cancel | undefined;

  // Starting it makes iOS prompt for permission.
  const central = () => (startedCentral ??= startCentral());

  return {
    watchState(listener) {
      const watch = central().manager.onStateChange(
        state => listener(RADIO_STATES[state]),
        true,
      );
      return () => watch.remove();
    },

    scan(service, onAdvert, onFailure) {
      const { manager, started } = central();
      let isScanning = true;

      function stop() {
        if (isScanning) {
          isScanning = false;
          manager.stopDeviceScan().catch(() => {});
        }
      }

      function fail() {
        if (isScanning) {
          stop();
          onFailure();
        }
      }

      async function start() {
        await started;
        if (isScanning) {
          await manager.startDeviceScan(
            [service],
            // Duplicates keep the signal strength current on iOS.
            { scanMode: ScanMode.LowLatency, allowDuplicates: true },
            (_error, device) => {
              if (device) {
                // `name` is the OS's cached one.
                const name = device.localName ?? device.name;
                onAdvert({ bleId: device.id, name, rssi: device.rssi });
              } else {
                fail();
              }
            },
          );
        }
      }

      // The library holds one scan, and a second would orphan the first.
      stopLatestScan?.();
      stopLatestScan = stop;
      start().catch(fail);
      return stop;
    },

    connect(bleId, options) {
      const { manager, started } = central();
      // The library addresses connections by device alone, so ending an old one late would end this one.
      const previousGone = latestConnections.get(bleId)?.giveWay();
      const turn = Promise.all([started, previousGone]);
      const connection = openBleConnection(manager, bleId, options, turn);
      latestConnections.set(bleId, connection);
      return connection;
    },
  };
}
