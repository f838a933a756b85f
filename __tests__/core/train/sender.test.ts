import { createSender } from '../../../src/services/sender';

const SOUND = { sound: true, light: false, vibration: null, shock: null };
const SHOCK = { ...SOUND, shock: 1 };

function senderAt(startMs) {
  const time = { ms: startMs };
  const now = () => time.ms;
  const write = jest.fn(() => 'written');
  const context = { clock: { monotonicMs: now }, timeline: { now } };
  const { send } = createSender(context, write);
  return { time, write, send: (pulse, options = {}) => send(pulse, options) };
}

test.each([
  { vibration: 6, shock: 1 },
  { vibration: 1, shock: 0 },
])('one bad intensity in %j refuses the whole frame', levels => {
  const { send, write } = senderAt(0);
  expect(send({ ...SOUND, ...levels })).toBe('badIntensity');
  expect(write).not.toHaveBeenCalled();
});

test.each([
  [undefined, 2500],
  [2501, 2500],
  [2499, 2499],
])('a frame wanted until %s expires at %d', (notAfter, expiry) => {
  const { send, write } = senderAt(500);
  send(SOUND, { notAfter });
  expect(write).toHaveBeenCalledWith(SOUND, expiry, undefined);
});

test.each([
  ['a shock', 999, 'a shock', 'shockTooSoon', SHOCK, SHOCK],
  ['a shock', 1000, 'a shock', 'written', SHOCK, SHOCK],
  ['a shock', 0, 'a sound', 'written', SHOCK, SOUND],
  ['a sound', 0, 'a shock', 'written', SOUND, SHOCK],
])('%s, then %d ms later %s: %s', (...row) => {
  const [, laterMs, , result, first, second] = row;
  const { send, time } = senderAt(4000);
  send(first);
  time.ms += laterMs;
  expect(send(second)).toBe(result);
});

test.each(['busy', 'disconnected'])(
  'a shock that met a %s link does not delay the next',
  result => {
    const { send, write } = senderAt(0);
    write.mockReturnValueOnce(result);
    expect([send(SHOCK), send(SHOCK)]).toEqual([result, 'written']);
  },
);
