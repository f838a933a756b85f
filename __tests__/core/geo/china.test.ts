import {
  engineFor,
  isInMainlandChina,
  settledInChina,
} from '../../../src/domain/geo/china';
import { distanceM } from '../../../src/domain/geo/sphere';
import { place } from '../../support/places';

// City centres to about a kilometre, model-labelled.
const MAINLAND = [
  ['Beijing', 39.91, 116.4],
  ['Shanghai', 31.23, 121.47],
  ['Guangzhou', 23.13, 113.26],
  ['Harbin', 45.76, 126.64],
  ['Kashgar', 39.47, 75.99],
  ['Lhasa', 29.65, 91.12],
  ['Haikou', 20.03, 110.33],
  ['Qingdao', 36.07, 120.38],
];
const ELSEWHERE = [
  ['Seoul', 37.57, 126.98],
  ['Hanoi', 21.03, 105.85],
  ['Delhi', 28.61, 77.21],
  ['Hong Kong', 22.3, 114.17],
  ['Macau', 22.19, 113.54],
  ['Taipei', 25.04, 121.56],
  ['Ulaanbaatar', 47.92, 106.92],
  ['Vladivostok', 43.12, 131.89],
  ['Kathmandu', 27.71, 85.32],
  ['Lisbon', 38.72, -9.14],
];

test.each(MAINLAND)(
  '%s is shifted, and a tap there comes back',
  (_, lat, lon) => {
    const point = { lat, lon };
    const engine = engineFor('gcj02', point);
    const shown = engine.toDisplay(point);
    expect(isInMainlandChina(point)).toBe(true);
    expect(distanceM(point, shown)).toBeGreaterThan(100);
    expect(distanceM(point, shown)).toBeLessThan(800);
    expect(distanceM(point, engine.toWgs84(shown))).toBeLessThan(0.2);
    expect(point).toEqual({ lat, lon });
  },
);

test('Beijing is shifted east and a little north', () => {
  const point = { lat: 39.91, lon: 116.4 };
  const shown = engineFor('gcj02', point).toDisplay(point);
  expect(shown.lat - point.lat).toBeCloseTo(0.0014, 4);
  expect(shown.lon - point.lon).toBeCloseTo(0.0062, 4);
});

test.each(ELSEWHERE)('%s is not shifted', (_, lat, lon) => {
  const point = { lat, lon };
  const engine = engineFor('gcj02', point);
  expect(isInMainlandChina(point)).toBe(false);
  expect([engine.toDisplay(point), engine.toWgs84(point)]).toEqual([
    point,
    point,
  ]);
});

test('tiles drawn in WGS-84 get no shift in China', () => {
  const point = { lat: 39.91, lon: 116.4 };
  expect(engineFor('wgs84', point).toDisplay(point)).toEqual(point);
});

describe('at the border with Mongolia', () => {
  let border = { lat: 41, lon: 104 };
  beforeAll(() => {
    while (isInMainlandChina(border)) {
      border = place(0, 10, border);
    }
  });

  function answersAlong(northMs) {
    let answer = null;
    return northMs.map(
      northM => (answer = settledInChina(answer, place(0, northM, border))),
    );
  }

  test.each([
    [[-30, 200, -200, 400, -30], true],
    [[30, -200, 200, -400, 30], false],
  ])('a dog wandering over %j keeps its map', (northMs, isInChina) => {
    expect(new Set(answersAlong(northMs))).toEqual(new Set([isInChina]));
  });

  test('a dog that really crosses changes it', () => {
    expect(answersAlong([-30, 1500, -30, -1500])).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });

  test('one scene gets one engine, so a fence on the line keeps its shape', () => {
    const [south, north] = [place(0, -50, border), place(0, 50, border)];
    const { toDisplay } = engineFor('gcj02', south);
    expect(distanceM(toDisplay(south), toDisplay(north))).toBeCloseTo(100, 0);
  });
});
