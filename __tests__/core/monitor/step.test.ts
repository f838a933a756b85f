import { initialMonitor } from '../../../src/domain/monitor/state';
import { concernsOf } from '../../../src/domain/monitor/status';
import { nextDeadline, step } from '../../../src/domain/monitor/step';
import { circle, place } from '../../support/places';

// What the services rely on, and events that the real link never gives.

const AWAKE = { type: 'link', state: 'awake' };
const fixAt = (measuredAt, northM) => [
  measuredAt,
  {
    type: 'fix',
    fix: {
      ...place(0, northM),
      accuracyM: 4,
      speedMps: null,
      headingDeg: null,
      measuredAt,
    },
  },
];
const ARMED = [
  [0, { type: 'fenceChanged', fence: { ...circle(3), id: 'yard' } }],
  [0, AWAKE],
  fixAt(0, 0),
  [0, { type: 'arm' }],
];

const stateAfter = events =>
  events.reduce(
    (state, [now, event]) => step(state, event, now).state,
    initialMonitor(36),
  );

test('a step leaves the state that it was given alone', () => {
  const state = stateAfter([...ARMED, fixAt(1000, 60)]);
  const before = JSON.stringify(state);
  const [now, event] = fixAt(2000, 60);
  const { effects } = step(state, event, now);
  expect(effects.map(({ type }) => type)).toEqual(['alarmStarted', 'frame']);
  expect(JSON.stringify(state)).toBe(before);
});

test('an idle monitor asks for no timer', () => {
  expect(nextDeadline(initialMonitor(0), 0)).toBe(Infinity);
  expect(nextDeadline(stateAfter(ARMED), 0)).toBe(30_001);
  expect(nextDeadline(stateAfter(ARMED), 30_001)).toBe(Infinity);
});

describe('hearing again that the collar is awake', () => {
  test('does not break a run', () => {
    const events = [fixAt(1000, 60), [1500, AWAKE], fixAt(2000, 60)];
    expect(stateAfter([...ARMED, ...events]).zone.is).toBe('alarming');
  });

  test('does not put off the warning that no fix comes', () => {
    const state = stateAfter([...ARMED, [20_000, AWAKE]]);
    expect(concernsOf(state, 30_001)).toEqual(['blind']);
  });
});
