import { ackCodec, frameCodec, GATT } from '../../src/collar/fencesBle';
import { createSimulatedCollar } from '../../src/simulator/simulatedCollar';

// The rules of docs/fences-ble.md, tried on the collar that the page names as the reference.

function connectedCollar({ isBonded = true, uptimeAtStartMs = 0 } = {}) {
  const time = { ms: 0 };
  const collar = createSimulatedCollar({
    bleId: 'reference',
    name: 'Reference',
    ticksMs: () => time.ms,
    isBonded,
    uptimeAtStartMs,
  });
  const acks = [];
  const felt = [];
  collar.events.on('felt', pulse => felt.push(pulse));
  collar.events.on('notified', ({ uuid }, bytes) => {
    if (uuid === GATT.ack.uuid) {
      acks.push(ackCodec.decode(bytes).result);
    }
  });
  function command(sequence, shock = null, expiryUptimeMs = time.ms + 2000) {
    const pulse = { sound: true, light: false, vibration: null, shock };
    collar.write(
      GATT.command,
      frameCodec.encode({ sequence, expiryUptimeMs, pulse }),
    );
  }
  collar.acceptConnection();
  return { time, collar, acks, felt, command };
}

test('a stranger can read what the collar is, but not command it', () => {
  const { collar, command, felt } = connectedCollar({ isBonded: false });
  for (const name of ['version', 'battery', 'model', 'firmware']) {
    expect(collar.read(GATT[name]).length).toBeGreaterThan(0);
  }
  expect(() => collar.read(GATT.status)).toThrow('authentication');
  expect(() => command(1, 5)).toThrow('authentication');
  expect(felt).toEqual([]);
});

test('it bonds for 60 s after its button', () => {
  const bondAfter = ms => () => {
    const { collar, time } = connectedCollar({ isBonded: false });
    collar.pressButton();
    time.ms = ms;
    collar.read(GATT.status);
  };
  expect(bondAfter(60_000)).not.toThrow();
  expect(bondAfter(60_001)).toThrow('authentication');
});

test.each([
  [
    [1, 1],
    ['done', 'repeated'],
  ],
  [
    [3, 2],
    ['done', 'repeated'],
  ],
  [
    [0, 32_768, 32_767],
    ['repeated', 'repeated', 'done'],
  ],
  [
    [32_767, 65_534, 0],
    ['done', 'done', 'done'],
  ],
])('sequence numbers %j are answered %j', (sequences, results) => {
  const { command, acks, felt } = connectedCollar();
  sequences.forEach(sequence => command(sequence));
  expect(acks).toEqual(results);
  expect(felt).toHaveLength(results.filter(r => r === 'done').length);
});

test.each([0, 2 ** 32 - 100])('from uptime %d it keeps an expiry', start => {
  const { command, acks, time } = connectedCollar({ uptimeAtStartMs: start });
  time.ms = 500;
  command(1, null, start + 500);
  command(2, null, start + 499);
  command(2, null, start + 900);
  expect(acks).toEqual(['done', 'expired', 'repeated']);
});

test('it keeps shocks 1 s apart, across connections too', () => {
  const { collar, command, acks, felt, time } = connectedCollar();
  command(1, 1);
  collar.acceptConnection();
  time.ms = 999;
  command(1, 2);
  time.ms = 1000;
  command(2, 3);
  expect(acks).toEqual(['done', 'tooSoon', 'done']);
  expect(felt.map(({ shock }) => shock)).toEqual([1, 3]);
});

test('it ignores a malformed command', () => {
  const { command, acks, felt } = connectedCollar();
  command(1, 6);
  expect([acks, felt]).toEqual([[], []]);
});
