import {
  extentOf,
  polygonFault,
  shapeSummary,
} from '../../../src/domain/fenceShape';
import { circle, corners, HOME, place, polygon } from '../../support/places';

const TOO_FEW = 'Tap the map to place at least 3 corners';
const SHORT = 'Each edge must be at least 5 m (16.4 ft) long';
const TOUCH = 'Edges touch or overlap';
const TOO_WIDE = 'Every corner must be within 3,000 ft of the centre';

/** "0,0 10,0" as corners in metres. */
const drawn = text =>
  text
    .split(' ')
    .filter(Boolean)
    .map(c => c.split(',').map(Number));
const regular = (count, radiusM) =>
  Array.from({ length: count }, (_, i) => {
    const angle = (2 * Math.PI * i) / count;
    return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
  });

const SHAPES = [
  ['nothing', drawn(''), TOO_FEW],
  ['two corners', drawn('0,0 40,0'), TOO_FEW],
  ['three corners', drawn('0,0 40,0 0,40'), null],
  ['30 corners', regular(30, 100), null],
  ['31 corners', regular(31, 100), 'A fence can have at most 30 corners'],
  ['an L', drawn('0,0 60,0 60,20 20,20 20,60 0,60'), null],
  ['a corner along a straight side', drawn('0,0 20,0 40,0 20,30'), null],
  ['a bow tie', drawn('0,0 40,40 40,0 0,40'), 'Edges cross'],
  ['a lopsided bow tie', drawn('0,0 90,50 90,0 0,10'), 'Edges cross'],
  [
    'a five-pointed star',
    [0, 2, 4, 1, 3].map(i => regular(5, 50)[i]),
    'Edges cross',
  ],
  ['an edge of 5.01 m', drawn('0,0 5.01,0 0,40'), null],
  ['an edge of 4.99 m', drawn('0,0 4.99,0 0,40'), SHORT],
  ['a double tap', drawn('0,0 40,0 40,0 0,40'), SHORT],
  ['a tap on the first corner to close it', drawn('0,0 40,0 0,40 0,0'), SHORT],
  ['a straight line', drawn('0,0 20,20 50,50'), 'The shape has no area'],
  ['a corner on another edge', drawn('0,0 60,0 60,40 30,0 0,40'), TOUCH],
  ['a corner 20 cm from it', drawn('0,0 60,0 60,40 30,0.2 0,40'), null],
  ['an edge that doubles back', drawn('0,0 60,0 30,0 30,40'), TOUCH],
  [
    'two lobes that share a corner',
    drawn('0,0 30,20 60,0 60,40 30,20 0,40'),
    TOUCH,
  ],
  ['corners 914 m out', regular(4, 914), null],
  ['corners 915 m out', regular(4, 915), TOO_WIDE],
  ['one far corner', drawn('0,0 30,0 15,1400'), TOO_WIDE],
];

describe.each([HOME, { lat: 66.3, lon: -179.9998 }])('at %j', origin => {
  test.each(SHAPES)(
    '%s, from any corner and either way round',
    (_, points, fault) => {
      const vertices = corners(points, origin);
      const orders = [
        vertices,
        ...vertices.map((__, i) =>
          [...vertices.slice(i), ...vertices.slice(0, i)].reverse(),
        ),
      ];
      const faults = orders.map(order => polygonFault(order, 'ft'));
      expect(new Set(faults)).toEqual(new Set([fault]));
    },
  );
});

test.each([
  [drawn('0,0 4,0 0,40'), 'Each edge must be at least 5 m long'],
  [regular(4, 1000), 'Every corner must be within 914.4 m of the centre'],
])('in metres the limits are given in metres', (points, fault) => {
  expect(polygonFault(corners(points), 'm')).toBe(fault);
});

test.each([
  [circle(1, 1500), 'ft', 'Circle, 1,500 ft radius'],
  [circle(1, 1500), 'm', 'Circle, 457.2 m radius'],
  [
    polygon(1, drawn('0,0 50,0 50,40 0,40')),
    'm',
    'Polygon, 4 corners, 2,000 m²',
  ],
  [
    polygon(1, drawn('0,0 50,0 50,40 0,40')),
    'ft',
    'Polygon, 4 corners, 21,528 ft²',
  ],
])('summary %#', (fence, units, summary) => {
  expect(shapeSummary(fence, units)).toBe(summary);
});

test('the extent of a fence holds all of it', () => {
  const near = ({ lat, lon }) => ({
    lat: expect.closeTo(lat, 9),
    lon: expect.closeTo(lon, 9),
  });
  const triangle = polygon(1, regular(3, 50));
  expect(extentOf(triangle)).toEqual(triangle.vertices);
  expect(extentOf(circle(1))).toEqual([
    near(place(30.48, 30.48)),
    near(place(-30.48, -30.48)),
  ]);
});
