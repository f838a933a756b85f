import {
  GATT,
  positionCodec,
  statusCodec,
  uptimeGap,
} from '../../src/collar/fencesBle';
import type { Characteristic } from '../../src/ports/radio';
import type { SimulatedCollar } from '../../src/simulator/simulatedCollar';
import type { Report } from './happenings';
import type { Random } from './random';
import type { Stage } from './stage';

const UPTIME_AT_BYTE = 1;
const LATEST_PACKET_MS = 6000;

/** `report` is what the bytes say, if they are a position or a status. */
export interface Packet {
  bytes: Uint8Array;
  report: Report | null;
}

function forgery(
  { time }: Stage,
  collar: SimulatedCollar,
  characteristic: Characteristic,
  bytes: Uint8Array,
): Packet {
  const message =
    (characteristic === GATT.position && positionCodec.decode(bytes)) ||
    (characteristic === GATT.status && statusCodec.decode(bytes));
  if (!message) {
    return { bytes, report: null };
  }
  const atMs = time.now() + uptimeGap(message.uptimeMs, collar.uptimeMs());
  return {
    bytes,
    report: { isAsleep: false, ...message, atMs, isForged: true },
  };
}

function randomBytes(random: Random, usualLength: number) {
  const length = random.chance(0.7) ? usualLength : random.whole(0, 24);
  const bytes = Uint8Array.from({ length }, () => random.whole(0, 255));
  // Valid flags get it past the decoder's first test.
  return random.chance(0.5) ? bytes.fill(random.whole(0, 1), 0, 1) : bytes;
}

/** The packet, or one whose uptime is wrong by between a second and 24 days. */
export function maybeCorrupt(
  stage: Stage,
  collar: SimulatedCollar,
  characteristic: Characteristic,
  packet: Packet,
): Packet {
  const random = packet.report && stage.faults.strikes('corruptUptime');
  if (!random) {
    return packet;
  }
  const bytes = packet.bytes.slice();
  const errorMs = random.pick([-1, 1]) * random.spread([1000, 2 ** 31]);
  new DataView(bytes.buffer).setUint32(
    UPTIME_AT_BYTE,
    collar.uptimeMs() + errorMs,
    true,
  );
  return forgery(stage, collar, characteristic, bytes);
}

/** Passes one notification through the air: `arrive` may be called late, never or more than once. */
export function transmit(
  stage: Stage,
  collar: SimulatedCollar,
  characteristic: Characteristic,
  sent: Packet,
  arrive: (packet: Packet) => void,
) {
  const { faults, time } = stage;
  const packet = maybeCorrupt(stage, collar, characteristic, sent);
  const { bytes } = packet;
  const arriveLate = (random: Random) =>
    time.after(random.whole(1, LATEST_PACKET_MS), () => arrive(packet));

  const noise = faults.strikes('randomPackets');
  if (noise) {
    const made = randomBytes(noise, bytes.length);
    arrive(forgery(stage, collar, characteristic, made));
  }
  if (faults.strikes('droppedPackets')) {
    return;
  }
  const cut = faults.strikes('truncatedPackets');
  if (cut) {
    const length = cut.whole(0, bytes.length - 1);
    arrive({ bytes: bytes.slice(0, length), report: null });
    return;
  }
  const delay = faults.strikes(
    characteristic === GATT.ack ? 'lateAcks' : 'reorderedPackets',
  );
  if (delay) {
    arriveLate(delay);
  } else {
    arrive(packet);
  }
  const echo = faults.strikes('repeatedPackets');
  if (echo) {
    arriveLate(echo);
  }
}
