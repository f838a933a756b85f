import { Buffer } from 'buffer';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import type { ConnectOptions, RadioConnection } from '../../ports/radio';
import { createNativeLink } from './nativeLink';

export interface BleConnection extends RadioConnection {
  /** Ends it as lost, unless it has ended. Resolves when the device is free for another connection. */
  giveWay(): Promise<unknown>;
}

const fromBase64 = (value: string | null) =>
  Uint8Array.from(Buffer.from(value ?? '', 'base64'));

/** Connects and discovers, once `turn` resolves. */
export function openBleConnection(
  manager: BleManager,
  bleId: string,
  options: ConnectOptions,
  turn: Promise<unknown>,
): BleConnection {
  const link = createNativeLink(manager, bleId);
  const subscriptions: Subscription[] = [];
  let phase: 'queued' | 'connecting' | 'open' | 'ended' = 'queued';
  let gone = turn;
  let abandon: (reason: Error) => void;

  function close() {
    if (phase === 'connecting' || phase === 'open') {
      subscriptions.forEach(subscription => subscription.remove());
      gone = link.hangUp();
    }
    phase = 'ended';
    abandon(new Error('Could not connect'));
  }

  function lose() {
    const wasOpen = phase === 'open';
    close();
    if (wasOpen) {
      options.onLost();
    }
  }

  function requirePhase(expected: typeof phase) {
    if (phase !== expected) {
      throw new Error('Not connected');
    }
  }

  async function open() {
    await turn;
    requirePhase('queued');
    phase = 'connecting';
    await link.dial(options.waitForRange);
    requirePhase('connecting');
    // Only from here on: failed and cancelled attempts send this event too, ours or an earlier one's.
    subscriptions.push(manager.onDeviceDisconnected(bleId, lose));
    await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
    requirePhase('connecting');
    phase = 'open';
  }

  const opened = new Promise<void>((resolve, reject) => {
    abandon = reject;
    open().then(resolve, close);
  });

  return {
    opened,
    async read({ service, uuid }) {
      requirePhase('open');
      const { value } = await manager.readCharacteristicForDevice(
        bleId,
        service,
        uuid,
      );
      return fromBase64(value);
    },
    async write({ service, uuid }, bytes) {
      // Without this, a frame meant for an ended connection would go out on its successor.
      requirePhase('open');
      await manager.writeCharacteristicWithResponseForDevice(
        bleId,
        service,
        uuid,
        Buffer.from(bytes).toString('base64'),
      );
    },
    subscribe({ service, uuid }, listener) {
      if (phase !== 'open') {
        return;
      }
      subscriptions.push(
        manager.monitorCharacteristicForDevice(
          bleId,
          service,
          uuid,
          (_error, characteristic) => {
            // A removed monitor still calls back, with values and then an error.
            if (!characteristic) {
              lose();
            } else if (phase === 'open') {
              listener(fromBase64(characteristic.value));
            }
          },
        ),
      );
    },
    close,
    giveWay() {
      lose();
      return gone;
    },
  };
}
