import fc from 'fast-check';
import { openTrainer } from '../../support/trainer';

const key = fc.constantFrom(
  'shock',
  'shock',
  'send',
  'send',
  'sound',
  'vibration',
  'light',
);
const ms = fc.constantFrom(1, 150, 500, 999, 1000, 1001, 1400, 10_500);
const often = (weight, name, ...args) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args),
});
const move = fc.oneof(
  often(6, 'press', key),
  often(6, 'release'),
  often(12, 'wait', ms),
  often(2, 'activate', key),
  often(3, 'confirm'),
  often(
    2,
    'setIntensity',
    fc.constantFrom('shock', 'vibration'),
    fc.constantFrom(0, 1, 2, 3.5, 5, 6),
  ),
  often(1, 'slideOff'),
  often(1, 'visitBackground'),
  often(1, 'shiftClock', fc.integer({ min: -9e6, max: 9e6 })),
  often(1, 'stall', ms, fc.boolean()),
  often(1, 'flapLink'),
  often(1, 'setAcking', fc.boolean()),
  often(1, 'spoilWrite', fc.constantFrom('fails', 'hangs')),
);

/**
 * Plays the moves, and answers each frame with what the owner was doing when it was written:
 * since when one unbroken hold or question has stood, and the intensities on the screen.
 */
async function play(moves) {
  const owner = await openTrainer();
  const { train, time, phone, radioTap } = owner;
  const sent = [];
  let heldSince = null;
  let askedAt = null;
  let isConfirming = false;

  function interrupt() {
    heldSince = askedAt = null;
  }
  const meansShock = pressed =>
    (pressed === 'send' ? owner.training().selected : pressed) === 'shock';

  radioTap.onFrame = ({ atMs, pulse }) => {
    sent.push({
      atMs,
      pulse,
      shown: owner.state().intensities,
      isDeliberate: isConfirming
        ? askedAt !== null && atMs - askedAt >= 1000
        : heldSince !== null && atMs - heldSince >= 1000,
    });
    interrupt();
  };

  const act = {
    press(pressed) {
      interrupt();
      heldSince = meansShock(pressed) ? time.now() : null;
      train.press(pressed);
    },
    release() {
      heldSince = null;
      train.release();
    },
    activate(activated) {
      interrupt();
      askedAt = meansShock(activated) ? time.now() : null;
      train.activate(activated);
    },
    confirm() {
      isConfirming = true;
      train.confirmShock();
      isConfirming = false;
    },
    setIntensity(kind, level) {
      const before = owner.state().intensities[kind];
      train.setIntensity(kind, level);
      if (owner.state().intensities[kind] !== before) {
        interrupt();
      }
    },
    slideOff() {
      interrupt();
      train.cancel();
    },
    visitBackground() {
      interrupt();
      [false, true].forEach(phone.setForeground);
    },
    flapLink() {
      interrupt();
      ['off', 'on'].forEach(owner.radio.setState);
    },
    stall(stallMs, isDozing) {
      owner.process.freeze(stallMs, isDozing);
      return time.advance(stallMs);
    },
    spoilWrite(how) {
      radioTap.nextWrite = () =>
        new Promise((_, reject) => how === 'fails' && reject(new Error(how)));
    },
    wait: time.advance,
    shiftClock: shiftMs => (phone.wallShiftMs += shiftMs),
    setAcking: owner.collar.setAcking,
  };
  for (const [name, ...args] of moves) {
    await act[name](...args);
    await time.advance(0);
  }
  await time.advance(15_000);
  return { sent, logged: owner.state().commands };
}

test('random use gives only deliberate shocks, spaced commands and the intensity shown', async () => {
  let shocks = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(move, { maxLength: 150, size: 'max' }),
      async moves => {
        const { sent, logged } = await play(moves);
        expect(logged).toHaveLength(sent.length);
        sent.forEach(({ atMs, pulse, shown, isDeliberate }, i) => {
          const gapMs = atMs - (sent[i - 1]?.atMs ?? -Infinity);
          expect(gapMs).toBeGreaterThanOrEqual(1000);
          expect([null, shown.vibration]).toContain(pulse.vibration);
          expect(isDeliberate ? [null, shown.shock] : [null]).toContain(
            pulse.shock,
          );
          shocks += Number(pulse.shock !== null);
        });
      },
    ),
    { seed: 20_270_106, numRuns: 200 },
  );
  // Moves that never led to a shock would prove nothing.
  expect(shocks).toBeGreaterThan(100);
});
