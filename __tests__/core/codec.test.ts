import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  ackCodec,
  batteryCodec,
  FENCES_SERVICE,
  frameCodec,
  GATT,
  positionCodec,
  PROTOCOL,
  statusCodec,
  uptimeGap,
  versionCodec,
} from '../../src/collar/fencesBle';

const CODECS = {
  Version: versionCodec,
  Position: positionCodec,
  Status: statusCodec,
  Command: frameCodec,
  Ack: ackCodec,
  Battery: batteryCodec,
};
const SEEDED = { seed: 7, numRuns: 200 };

const page = readFileSync(join(__dirname, '../../docs/fences-ble.md'), 'utf8');
const rowsOf = pattern => [...page.matchAll(pattern)].map(row => row.slice(1));
const bytesOf = hex => Uint8Array.from(hex.split(' '), b => parseInt(b, 16));
const examples = rowsOf(/^\| (\w+) +\| `([0-9a-f ]+)` +\| `(.+)` +\|$/gm);
const exampleOf = message => bytesOf(examples.find(([m]) => m === message)[1]);

describe('the protocol page', () => {
  test.each(examples)('gives a true %s example: %s', (message, hex, json) => {
    expect(CODECS[message].decode(bytesOf(hex))).toEqual(JSON.parse(json));
    expect(CODECS[message].encode(JSON.parse(json))).toEqual(bytesOf(hex));
  });

  test('gives every message its length, within the default MTU', () => {
    const lengths = rowsOf(/^### (\w+) \((\d+) bytes?\)$/gm);
    expect(lengths.map(([message]) => message)).toEqual(Object.keys(CODECS));
    for (const [message, length] of lengths) {
      expect(exampleOf(message)).toHaveLength(Number(length));
      expect(Number(length)).toBeLessThanOrEqual(20);
    }
  });

  test('gives the version and every UUID', () => {
    const sig = id => `0000${id}-0000-1000-8000-00805f9b34fb`;
    const sigServices = {
      Battery: sig('180f'),
      Model: sig('180a'),
      Firmware: sig('180a'),
    };
    const listed = rowsOf(/^\| (\w+) +\| `([0-9a-f-]{36})`/gm).map(
      ([name, uuid]) => [
        name.toLowerCase(),
        { service: sigServices[name] ?? FENCES_SERVICE, uuid },
      ],
    );
    expect(Object.fromEntries(listed)).toEqual(GATT);
    expect(page).toContain(`service \`${FENCES_SERVICE}\``);
    expect(page).toContain(`Version ${PROTOCOL.major}.${PROTOCOL.minor}:`);
  });
});

describe.each(Object.entries(CODECS))('%s', (message, codec) => {
  test('of any other length is ignored', () => {
    const whole = [...exampleOf(message), ...Array(20).fill(0)];
    const accepted = whole
      .map((_, length) => length)
      .filter(n => codec.decode(Uint8Array.from(whole.slice(0, n))) !== null);
    expect(accepted).toEqual([exampleOf(message).length]);
  });

  test('is read from the middle of a shared buffer', () => {
    const bytes = exampleOf(message);
    const pooled = Uint8Array.from([0xee, ...bytes, 0xee]).subarray(1, -1);
    expect(codec.decode(pooled)).toEqual(codec.decode(bytes));
  });
});

test.each([
  ['Position', 0, 1],
  ['Status', 0, 1],
  ['Command', 6, 3],
  ['Command', 7, 5],
  ['Command', 8, 5],
  ['Ack', 2, 3],
  ['Battery', 0, 100],
])('in a %s, byte %d goes up to %d', (message, offset, most) => {
  const upTo = last => Array.from({ length: last + 1 }, (_, value) => value);
  const accepted = upTo(255).filter(value => {
    const bytes = exampleOf(message);
    bytes[offset] = value;
    return CODECS[message].decode(bytes) !== null;
  });
  expect(accepted).toEqual(upTo(most));
});

test('every command comes back as it was sent', () => {
  const intensity = fc.option(fc.integer({ min: 1, max: 5 }));
  const frames = fc.record({
    sequence: fc.nat(0xffff),
    expiryUptimeMs: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    pulse: fc.record({
      sound: fc.boolean(),
      light: fc.boolean(),
      vibration: intensity,
      shock: intensity,
    }),
  });
  fc.assert(
    fc.property(frames, frame => {
      expect(frameCodec.decode(frameCodec.encode(frame))).toEqual(frame);
    }),
    SEEDED,
  );
});

describe('a position', () => {
  const FIX = { lat: 1, lon: 2, accuracyM: 3, speedMps: 4, headingDeg: 5 };
  const overTheWire = changes =>
    positionCodec.decode(
      positionCodec.encode({ uptimeMs: 0, position: { ...FIX, ...changes } }),
    ).position;

  test.each([
    { lat: 90, lon: 180 },
    { lat: -90, lon: -180 },
    { lat: 0 },
    { lon: 0 },
    { accuracyM: 0, speedMps: 0, headingDeg: 0 },
    { headingDeg: 360 },
  ])('with %j is kept', changes => {
    expect(overTheWire(changes)).toEqual({ ...FIX, ...changes });
  });

  test.each([
    [{ lat: 1.00000006 }, { lat: 1.0000001 }],
    [{ lon: -2.00000006 }, { lon: -2.0000001 }],
    [{ accuracyM: 50_000 }, { accuracyM: 6553.4 }],
    [{ headingDeg: 360.01 }, { headingDeg: null }],
  ])('with %j arrives as %j', (changes, arrived) => {
    expect(overTheWire(changes)).toEqual({ ...FIX, ...arrived });
  });

  test.each([{ lat: 0, lon: 0 }, { lat: 90.0000001 }, { lon: -180.0000001 }])(
    'with %j is no position',
    changes => expect(overTheWire(changes)).toBeNull(),
  );

  test('is none when the flag is clear, whatever follows it', () => {
    const bytes = exampleOf('Position');
    bytes[0] = 0;
    expect(positionCodec.decode(bytes).position).toBeNull();
  });
});

test.each([
  [5000, 2000, 3000],
  [2000, 5000, -3000],
  [400, 2 ** 32 - 600, 1000],
  [2 ** 32 - 600, 400, -1000],
])('uptime %d is past %d by %d', (later, earlier, gap) => {
  expect(uptimeGap(later, earlier)).toBe(gap);
});

test('an expiry past the wrap starts again from zero', () => {
  const frame = frameCodec.decode(exampleOf('Command'));
  const bytes = frameCodec.encode({ ...frame, expiryUptimeMs: 2 ** 32 + 1500 });
  expect(frameCodec.decode(bytes).expiryUptimeMs).toBe(1500);
});
