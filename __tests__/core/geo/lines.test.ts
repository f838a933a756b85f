import { boundaryOf } from '../../../src/domain/geo/boundary';
import {
  areaAndCentroid,
  distanceToEdge,
  edgesOf,
  ringContains,
  sideOf,
} from '../../../src/domain/geo/plane';
import {
  distanceM,
  metresFrom,
  movedBy,
  wrapLon,
} from '../../../src/domain/geo/sphere';
import { feetToMetres } from '../../../src/domain/units';
import { circle, corners, HOME, place, polygon } from '../../support/places';

const ring = points => edgesOf(points.map(([x, y]) => ({ x, y })));
const NOTCHED = [
  [0, 0],
  [60, 0],
  [60, 60],
  [30, 20],
  [0, 60],
];
const PLACES = [
  HOME,
  { lat: 23.8, lon: 89.9998 },
  { lat: 64.8, lon: 179.9996 },
  { lat: -0.0002, lon: -0.0003 },
];

describe('on the sphere', () => {
  const QUARTER_M = (Math.PI / 2) * 6_371_000;

  test.each([
    [0, 10, 90, 10, 1],
    [0, -45, 0, 45, 1],
    [0, 135, 0, -135, 1],
    [45, 20, 45, -160, 1],
    [-45, 30, 45, 30, 1],
    [12, 40, -12, -140, 2],
    [12, 40, 12, 40, 0],
  ])('(%d, %d) to (%d, %d) is %d quarter turns', (...row) => {
    const [lat, lon, toLat, toLon, quarters] = row;
    expect(distanceM({ lat, lon }, { lat: toLat, lon: toLon })).toBeCloseTo(
      quarters * QUARTER_M,
      0,
    );
  });

  test.each([
    [180, 180],
    [-180, -180],
    [181, -179],
    [-181, 179],
    [730, 10],
  ])('longitude %d is %d', (lon, wrapped) => {
    expect(wrapLon(lon)).toBe(wrapped);
  });

  test.each(PLACES)('metres and degrees convert round %j', origin => {
    const moved = movedBy(origin, { x: 300, y: -400 });
    expect(distanceM(moved, place(300, -400, origin))).toBeCloseTo(0, 6);
    expect(Math.abs(moved.lon)).toBeLessThanOrEqual(180);
    expect(metresFrom(origin, moved)).toEqual({
      x: expect.closeTo(300, 6),
      y: expect.closeTo(-400, 6),
    });
  });
});

describe('on the plane', () => {
  test.each([
    ['clockwise', [...NOTCHED].reverse()],
    ['anticlockwise', NOTCHED],
  ])('a ring drawn %s holds its line and not its notch', (_, points) => {
    const edges = ring(points);
    const rows = [70, 60, 40, 20, 10, 0, -10].map(y =>
      [-15, 0, 5, 15, 30, 45, 55, 60, 75]
        .map(x => (ringContains(edges, { x, y }) ? '#' : '.'))
        .join(''),
    );
    expect(rows).toEqual([
      '.........',
      '.#.....#.',
      '.###.###.',
      '.#######.',
      '.#######.',
      '.#######.',
      '.........',
    ]);
    expect(areaAndCentroid(edges).area).toBe(2400);
  });

  test('a ray through a corner counts it once', () => {
    const diamond = ring([
      [5, 0],
      [10, 5],
      [5, 10],
      [0, 5],
    ]);
    const insideAt = y => [-1, 4, 11].map(x => ringContains(diamond, { x, y }));
    expect(insideAt(5)).toEqual([false, true, false]);
    expect([...insideAt(0), ...insideAt(10)]).not.toContain(true);
  });

  test('a triangle balances on the mean of its corners', () => {
    expect(
      areaAndCentroid(
        ring([
          [1, 2],
          [10, 5],
          [4, 14],
        ]),
      ),
    ).toEqual({
      area: 49.5,
      centroid: { x: 5, y: 7 },
    });
  });

  test.each([
    [0, 8, 5],
    [-3, -2, 5],
    [12, 21, 13],
    [4, 5, 0],
  ])('(%d, %d) is %d from an edge', (x, y, distance) => {
    const [edge] = ring([
      [1, 1],
      [7, 9],
    ]);
    expect(distanceToEdge(edge, { x, y })).toBeCloseTo(distance, 9);
  });

  test('an edge of no length is a point', () => {
    const [edge] = ring([
      [2, 2],
      [2, 2],
    ]);
    expect(distanceToEdge(edge, { x: 5, y: 6 })).toBe(5);
  });

  test('the side of a line is right where floating point would round', () => {
    const nudged = steps => 0.5 + steps * 2 ** -53;
    const [to, point] = [
      { x: 12, y: 12 },
      { x: 24, y: 24 },
    ];
    const wrong = [];
    for (let i = 0; i < 128; i++) {
      for (let j = 0; j < 128; j++) {
        const from = { x: nudged(i), y: nudged(j) };
        if (sideOf({ from, to }, point) !== Math.sign(j - i)) {
          wrong.push([i, j]);
        }
      }
    }
    expect(wrong).toEqual([]);
  });

  test('a point that is not a number is outside, and throws nothing', () => {
    expect(ringContains(ring(NOTCHED), { x: NaN, y: NaN })).toBe(false);
  });
});

describe('a circle', () => {
  test.each([
    [0, 0, -30.48],
    [0, 30.47, -0.01],
    [-30.49, 0, 0.01],
    [60, -80, 69.52],
  ])('of 100 ft has (%d, %d) %d m beyond it', (eastM, northM, beyondM) => {
    const boundary = boundaryOf(circle(1));
    const point = place(eastM, northM);
    expect(boundary.metresBeyond(point)).toBeCloseTo(beyondM, 2);
    expect(boundary.contains(point)).toBe(beyondM < 0);
  });

  test.each([0, 50, 84.9, -84.9, 89.9, -89.9])(
    'of 3,000 ft at latitude %d goes by the haversine all the way round',
    centerLat => {
      const centre = { lat: centerLat, lon: 179.999 };
      const { contains } = boundaryOf({
        ...circle(1, 3000),
        centerLat,
        centerLon: centre.lon,
      });
      const points = [
        600, 890, 904, 913.9, 914.35, 914.45, 914.9, 925, 940, 1300,
      ].flatMap(metres =>
        Array.from({ length: 16 }, (_, i) =>
          place(metres * Math.cos(i * 0.4), metres * Math.sin(i * 0.4), centre),
        ),
      );
      expect(points.map(contains)).toEqual(
        points.map(point => distanceM(centre, point) <= 914.4),
      );
    },
  );

  test('holds its line', () => {
    const point = place(0, 40);
    const radiusFt = distanceM(HOME, point) / feetToMetres(1);
    expect(feetToMetres(radiusFt)).toBe(distanceM(HOME, point));
    const boundary = boundaryOf(circle(1, radiusFt));
    expect(boundary.contains(point)).toBe(true);
    expect(boundary.metresBeyond(point)).toBeLessThanOrEqual(0);
  });
});

describe.each(PLACES)('a polygon at %j', origin => {
  const boundary = () => boundaryOf(polygon(1, NOTCHED, origin));

  test.each([
    [10, 4, -4],
    [59.99, 10, -0.01],
    [60.01, 10, 0.01],
    [-25, 30, 25],
    [66, -8, 10],
    [30, 45, 15],
    [0, 72, 12],
    [59, 57, -1],
  ])('has (%d, %d) %d m beyond it', (eastM, northM, beyondM) => {
    const point = place(eastM, northM, origin);
    expect(boundary().metresBeyond(point)).toBeCloseTo(beyondM, 3);
    expect(boundary().contains(point)).toBe(beyondM < 0);
  });

  test('holds every latitude from its south edge to its north tip', () => {
    const { contains } = boundary();
    const column = Array.from({ length: 120 }, (_, i) => [0.1, 0.25 + i / 2]);
    const inside = corners([...column, ...NOTCHED], origin);
    expect(inside.filter(point => !contains(point))).toEqual([]);
  });

  test.each([
    ['wide', 1, 0.3],
    ['tall and upside down', 0.2, -1],
  ])(
    'that is %s answers a dense sweep as plain ray casting does',
    (_, width, height) => {
      const points = NOTCHED.map(([x, y]) => [
        (x - 40) * width,
        (y - 25) * height,
      ]);
      // Drawn from the notch, so that the first corner is at no extreme.
      const drawn = [...points.slice(3), ...points.slice(0, 3)];
      const { contains } = boundaryOf(polygon(1, drawn, origin));
      const edges = ring(points);
      const wrong = [];
      for (let x = -54 * Math.PI; x < 150; x += Math.abs(x) < 45 ? 0.61 : 9) {
        for (let y = -90.07; y < 100; y += Math.abs(y) < 40 ? 0.83 : 9) {
          if (contains(place(x, y, origin)) !== ringContains(edges, { x, y })) {
            wrong.push([x, y]);
          }
        }
      }
      expect(wrong.slice(0, 5)).toEqual([]);
    },
  );

  test('holds its corners and every part of its line', () => {
    const slope = Array.from({ length: 30 }, (_, i) => [i, 60 - (i * 4) / 3]);
    const line = corners([...NOTCHED, [25, 0], [60, 25], ...slope], origin);
    const outside = line.filter(point => boundary().metresBeyond(point) > 0);
    expect(outside).toEqual([]);
  });
});
