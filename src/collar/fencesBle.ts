/* eslint-disable no-bitwise -- the wire format has bit flags */
import { isRealPosition, type LatLon } from '../domain/geo/sphere';
import { isIntensity } from '../domain/limits';
import type { Pulse } from '../domain/pulse';
import type { Characteristic } from '../ports/radio';

// The wire format of docs/fences-ble.md, for both ends. Decoders answer null for anything malformed.

export const PROTOCOL = { major: 1, minor: 0 };

const fencesUuid = (id: string) => `f3ce${id}-7b1e-4c5a-9d60-2a8f0c64b7d1`;
const sigUuid = (id: string) => `0000${id}-0000-1000-8000-00805f9b34fb`;

export const FENCES_SERVICE = fencesUuid('0001');

export const GATT = {
  version: { service: FENCES_SERVICE, uuid: fencesUuid('0002') },
  position: { service: FENCES_SERVICE, uuid: fencesUuid('0003') },
  status: { service: FENCES_SERVICE, uuid: fencesUuid('0004') },
  command: { service: FENCES_SERVICE, uuid: fencesUuid('0005') },
  ack: { service: FENCES_SERVICE, uuid: fencesUuid('0006') },
  battery: { service: sigUuid('180f'), uuid: sigUuid('2a19') },
  model: { service: sigUuid('180a'), uuid: sigUuid('2a24') },
  firmware: { service: sigUuid('180a'), uuid: sigUuid('2a26') },
} satisfies Record<string, Characteristic>;

export interface Position extends LatLon {
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}

export interface PositionMessage {
  uptimeMs: number;
  position: Position | null;
}

export interface StatusMessage {
  uptimeMs: number;
  isAsleep: boolean;
}

/** Sequence numbers wrap at 16 bits. */
export const SEQUENCE_COUNT = 0x10000;

export interface Frame {
  sequence: number;
  expiryUptimeMs: number;
  pulse: Pulse;
}

const ACK_RESULTS = ['done', 'expired', 'tooSoon', 'repeated'] as const;
export type AckResult = (typeof ACK_RESULTS)[number];

export interface Ack {
  sequence: number;
  result: AckResult;
}

interface Codec<Message> {
  encode(message: Message): Uint8Array;
  decode(bytes: Uint8Array): Message | null;
}

const LITTLE_ENDIAN = true;
const NOT_REPORTED = 0xffff;
const HAS_POSITION = 1;
const SOUND = 1;
const LIGHT = 2;

/** How far `later` is past `earlier`, for uptimes, which wrap at 32 bits. */
export const uptimeGap = (later: number, earlier: number) =>
  (later - earlier) | 0;

function codec<Message>(
  length: number,
  write: (view: DataView, message: Message) => void,
  read: (view: DataView) => Message | null,
): Codec<Message> {
  return {
    encode(message) {
      const bytes = new Uint8Array(length);
      write(new DataView(bytes.buffer), message);
      return bytes;
    },
    decode: bytes =>
      bytes.length === length
        ? read(new DataView(bytes.buffer, bytes.byteOffset, length))
        : null,
  };
}

function setScaled(
  view: DataView,
  at: number,
  value: number | null,
  scale: number,
) {
  const raw =
    value === null
      ? NOT_REPORTED
      : Math.min(Math.round(value * scale), NOT_REPORTED - 1);
  view.setUint16(at, raw, LITTLE_ENDIAN);
}

function getScaled(view: DataView, at: number, scale: number) {
  const raw = view.getUint16(at, LITTLE_ENDIAN);
  return raw === NOT_REPORTED ? null : raw / scale;
}

export const versionCodec = codec<typeof PROTOCOL>(
  2,
  (view, { major, minor }) => {
    view.setUint8(0, major);
    view.setUint8(1, minor);
  },
  view => ({ major: view.getUint8(0), minor: view.getUint8(1) }),
);

export const positionCodec = codec<PositionMessage>(
  19,
  (view, { uptimeMs, position }) => {
    view.setUint32(1, uptimeMs, LITTLE_ENDIAN);
    if (position) {
      view.setUint8(0, HAS_POSITION);
      view.setInt32(5, Math.round(position.lat * 1e7), LITTLE_ENDIAN);
      view.setInt32(9, Math.round(position.lon * 1e7), LITTLE_ENDIAN);
      setScaled(view, 13, position.accuracyM, 10);
      setScaled(view, 15, position.speedMps, 100);
      setScaled(view, 17, position.headingDeg, 100);
    }
  },
  view => {
    const flags = view.getUint8(0);
    if (flags > HAS_POSITION) {
      return null;
    }
    const headingDeg = getScaled(view, 17, 100);
    const position = {
      lat: view.getInt32(5, LITTLE_ENDIAN) / 1e7,
      lon: view.getInt32(9, LITTLE_ENDIAN) / 1e7,
      accuracyM: getScaled(view, 13, 10),
      speedMps: getScaled(view, 15, 100),
      headingDeg: Number(headingDeg) > 360 ? null : headingDeg,
    };
    return {
      uptimeMs: view.getUint32(1, LITTLE_ENDIAN),
      position:
        flags === HAS_POSITION && isRealPosition(position) ? position : null,
    };
  },
);

export const statusCodec = codec<StatusMessage>(
  5,
  (view, { uptimeMs, isAsleep }) => {
    view.setUint8(0, Number(isAsleep));
    view.setUint32(1, uptimeMs, LITTLE_ENDIAN);
  },
  view =>
    view.getUint8(0) > 1
      ? null
      : {
          isAsleep: view.getUint8(0) === 1,
          uptimeMs: view.getUint32(1, LITTLE_ENDIAN),
        },
);

export const frameCodec = codec<Frame>(
  9,
  (view, { sequence, expiryUptimeMs, pulse }) => {
    view.setUint16(0, sequence, LITTLE_ENDIAN);
    view.setUint32(2, expiryUptimeMs, LITTLE_ENDIAN);
    view.setUint8(6, (pulse.sound ? SOUND : 0) | (pulse.light ? LIGHT : 0));
    view.setUint8(7, pulse.vibration ?? 0);
    view.setUint8(8, pulse.shock ?? 0);
  },
  view => {
    const flags = view.getUint8(6);
    const vibration = view.getUint8(7) || null;
    const shock = view.getUint8(8) || null;
    const isWellFormed =
      flags <= (SOUND | LIGHT) &&
      [vibration, shock].every(level => level === null || isIntensity(level));
    if (!isWellFormed) {
      return null;
    }
    const sound = (flags & SOUND) !== 0;
    const light = (flags & LIGHT) !== 0;
    return {
      sequence: view.getUint16(0, LITTLE_ENDIAN),
      expiryUptimeMs: view.getUint32(2, LITTLE_ENDIAN),
      pulse: { sound, light, vibration, shock },
    };
  },
);

export const ackCodec = codec<Ack>(
  3,
  (view, { sequence, result }) => {
    view.setUint16(0, sequence, LITTLE_ENDIAN);
    view.setUint8(2, ACK_RESULTS.indexOf(result));
  },
  view => {
    const result = ACK_RESULTS[view.getUint8(2)];
    return result
      ? { sequence: view.getUint16(0, LITTLE_ENDIAN), result }
      : null;
  },
);

export const batteryCodec = codec<number>(
  1,
  (view, pct) => view.setUint8(0, pct),
  view => (view.getUint8(0) <= 100 ? view.getUint8(0) : null),
);
