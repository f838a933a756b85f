import { extendTrail } from '../../../src/domain/monitor/fixTrust';
import { judgeShock } from '../../../src/domain/monitor/shockRules';
import { initialMonitor } from '../../../src/domain/monitor/state';

// The wire rounds positions to a centimetre, so the limits themselves are tried on the pure rules.

const straightFence = { metresBeyond: ({ lat }) => lat };

const trailOf = (accuracyM, ...fixes) =>
  fixes.reduce(
    (trail, [measuredAt, lat, speedMps = null]) =>
      extendTrail(
        trail,
        { lat, lon: 1, accuracyM, speedMps, headingDeg: null, measuredAt },
        straightFence,
      ),
    [],
  );

test.each([
  [4, 0, 'inside'],
  [30, 0, 'inside'],
  [30, 60, 'outside'],
  [70, 100, 'outside'],
])('at an accuracy of %d m, exactly %d m beyond is %s', (A, beyondM, side) => {
  expect(trailOf(A, [0, beyondM])[0].side).toBe(side);
});

describe('running away, at an accuracy of 30 m', () => {
  test.each([
    [
      '16 m in 8 s at 2 m/s',
      'outside',
      [0, 14, 0],
      [4000, 22, 2],
      [8000, 30, 2],
    ],
    ['a start from rest', 'outside', [0, 14, 0], [1000, 14, 0], [9000, 30, 2]],
    ['still within the accuracy', 'doubtful', [0, 0, 2], [8000, 29.9, 2]],
    ['seen for under 8 s', 'doubtful', [1, 14, 2], [8000, 30, 2]],
    ['under 16 m gained', 'doubtful', [0, 14.1, 2], [8000, 30, 2]],
    [
      'gained only earlier',
      'doubtful',
      [0, 0, 2],
      [1000, 29, 2],
      [9000, 30, 2],
    ],
    ['too slow now', 'doubtful', [0, 14, 2], [4000, 22, 2], [8000, 30, 1.99]],
    [
      'too slow midway',
      'doubtful',
      [0, 14, 2],
      [4000, 22, 1.99],
      [8000, 30, 2],
    ],
    ['no speed midway', 'doubtful', [0, 14, 2], [4000, 22], [8000, 30, 2]],
  ])('%s is %s', (_, side, ...fixes) => {
    expect(trailOf(30, ...fixes).at(-1).side).toBe(side);
  });
});

describe('a shock', () => {
  const withheld = trail =>
    judgeShock({ ...initialMonitor(1), isTracking: true, trail }, 20_000)
      .withheld;

  test.each([
    [10, 10],
    [15, 60],
  ])('at an accuracy of %d m is withheld at exactly %d m', (A, beyondM) => {
    expect(withheld(trailOf(A, [20_000, beyondM]))).toBe('notClearlyOutside');
  });

  test.each([
    ['exactly 3 m nearer', 'headingHome', [15_000, 53]],
    [
      'nearer than just after the 5 s mark',
      'headingHome',
      [0, -9],
      [16_000, 60],
    ],
    ['nearer than just before it', 'headingHome', [14_000, 60], [19_000, 51]],
    ['nearer only than 6 s ago', null, [14_000, 60], [15_000, 50]],
    ['nearer only than 4 s ago', null, [15_000, 50], [16_000, 60]],
  ])('for a dog %s: %s', (_, reason, ...earlier) => {
    expect(withheld(trailOf(4, ...earlier, [20_000, 50]))).toBe(reason);
  });
});
