import { frameCodec, GATT } from '../../src/collar/fencesBle';
import type {
  Characteristic,
  Radio,
  RadioConnection,
} from '../../src/ports/radio';
import type { SimulatedCollar } from '../../src/simulator/simulatedCollar';
import { maybeCorrupt, transmit, type Packet } from './faultyPackets';
import type { Stage } from './stage';

const ONE_WAY_MS = 15;
const SLOWEST_LEG_MS = 3000;

function faultyConnection(
  stage: Stage,
  collar: SimulatedCollar,
  connection: RadioConnection,
): RadioConnection {
  const { time, faults, happenings } = stage;
  let isSubscribed = false;
  let isClosed = false;

  const travel = (slowness: 'slowReads' | 'slowWrites') => {
    const slow = faults.strikes(slowness);
    const ms = slow ? slow.spread([ONE_WAY_MS, SLOWEST_LEG_MS]) : ONE_WAY_MS;
    return time.sleep(Math.round(ms));
  };

  function packetOf(characteristic: Characteristic, bytes: Uint8Array): Packet {
    if (characteristic === GATT.position) {
      return { bytes, report: stage.lastMeasured };
    }
    const status = { atMs: time.now(), isAsleep: collar.state.isAsleep };
    return { bytes, report: characteristic === GATT.status ? status : null };
  }

  /** The oracle hears a report when the app does, which a freeze puts off. */
  function hand({ bytes, report }: Packet) {
    if (report) {
      stage.app?.process.deliver(
        () => !isClosed && happenings.emit('heard', report),
      );
    }
    return bytes;
  }

  return {
    opened: connection.opened.then(() => {
      if (faults.strikes('failedConnects')) {
        throw new Error('GATT error 133');
      }
    }),

    async read(characteristic) {
      await travel('slowReads');
      const read = packetOf(
        characteristic,
        await connection.read(characteristic),
      );
      const packet = maybeCorrupt(stage, collar, characteristic, read);
      await travel('slowReads');
      if (isClosed || faults.strikes('failedReads')) {
        throw new Error('Read failed');
      }
      return hand(packet);
    },

    async write(characteristic, bytes) {
      const pulse = frameCodec.decode(bytes)?.pulse;
      if (!pulse) {
        return stage.crash(new Error('The app wrote a malformed frame'));
      }
      const frame = { atMs: time.now(), bleId: collar.bleId, pulse };
      happenings.emit('sent', frame);
      const hang = faults.strikes('hungWrites');
      const failure = faults.strikes('failedWrites');
      await travel('slowWrites');
      // A write that hangs or fails may still have arrived.
      if ((hang ?? failure)?.chance(0.5) ?? true) {
        const onFelt = () => happenings.emit('felt', frame);
        collar.events.on('felt', onFelt);
        const written = connection.write(characteristic, bytes);
        collar.events.off('felt', onFelt);
        await written;
      }
      await (hang ? new Promise(() => {}) : travel('slowWrites'));
      if (failure) {
        throw new Error('Write failed');
      }
    },

    subscribe(characteristic, listener) {
      if (!isSubscribed && !isClosed) {
        isSubscribed = true;
        happenings.emit('linked', true);
      }
      // A late packet still calls back after the connection is closed, as ble-plx can.
      const arrive = (packet: Packet) => listener(hand(packet));
      connection.subscribe(characteristic, bytes => {
        const packet = packetOf(characteristic, bytes);
        transmit(stage, collar, characteristic, packet, arrive);
      });
    },

    close() {
      if (isSubscribed && !isClosed) {
        happenings.emit('linked', false);
      }
      isClosed = true;
      connection.close();
    },
  };
}

/** The simulated radio, with travel times and whatever faults are in force. */
export const createFaultyRadio = (stage: Stage): Radio => ({
  ...stage.radio,
  connect(bleId, options) {
    const connection = stage.radio.connect(bleId, options);
    const collar = stage.collars.find(each => each.bleId === bleId);
    return collar ? faultyConnection(stage, collar, connection) : connection;
  },
});
