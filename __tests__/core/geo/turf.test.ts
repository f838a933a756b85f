import * as turf from '@turf/turf';
import fc from 'fast-check';
import { polygonFault } from '../../../src/domain/fenceShape';
import { boundaryOf } from '../../../src/domain/geo/boundary';
import { distanceM } from '../../../src/domain/geo/sphere';

const SEEDED = { seed: 1849, numRuns: 300 };
/** Turf's Earth has a radius of 6,371,008.8 m, so its answers are taken as angles. */
const EARTH_M = 6_371_000;
const ANGLE = { units: 'radians' };

const between = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map(n => n / 1e5);
const centres = fc.tuple(
  fc.oneof(between(-180, 180), between(179.995, 180), between(-180, -179.995)),
  fc.oneof(
    between(-70, 70),
    between(70, 84),
    between(-84, -70),
    between(-0.005, 0.005),
  ),
);
const probes = fc.array(fc.tuple(between(0, 1200), between(-180, 180)), {
  minLength: 8,
  maxLength: 8,
});
const spokes = fc.array(fc.tuple(between(60, 600), between(0, 0.4)), {
  minLength: 3,
  maxLength: 30,
  size: 'max',
});

// Turf needs longitudes that run on past 180; the app gets them as a receiver reports them.
const away = (centre, metres, bearing) =>
  turf.getCoord(turf.destination(centre, metres / EARTH_M, bearing, ANGLE));
const latLon = ([lon, lat]) => ({ lat, lon: ((lon + 540) % 360) - 180 });

test('circles worldwide agree with turf', () => {
  const radii = fc.integer({ min: 100, max: 3000 });
  fc.assert(
    fc.property(centres, radii, probes, (centre, radiusFt, points) => {
      const [centerLon, centerLat] = centre;
      const fence = { shape: 'circle', centerLat, centerLon, radiusFt };
      const boundary = boundaryOf(fence);
      for (const point of points.map(probe => away(centre, ...probe))) {
        const beyondM =
          turf.distance(centre, point, ANGLE) * EARTH_M - radiusFt * 0.3048;
        expect(boundary.metresBeyond(latLon(point))).toBeCloseTo(beyondM, 4);
        expect(boundary.contains(latLon(point))).toBe(beyondM <= 0);
      }
    }),
    SEEDED,
  );
});

test('polygons worldwide agree with turf on the side, and within 0.5 m + 0.5% on the distance', () => {
  const seen = { inside: 0, outside: 0, acrossAntimeridian: 0 };
  fc.assert(
    fc.property(centres, spokes, probes, (centre, star, points) => {
      const ring = star.map(([metres, turn], i) =>
        away(centre, metres, ((i + turn) * 360) / star.length),
      );
      const closed = [...ring, ring[0]];
      const vertices = ring.map(latLon);
      const boundary = boundaryOf({ shape: 'polygon', vertices });
      seen.acrossAntimeridian += Number(ring.some(([x]) => Math.abs(x) > 180));
      for (const [metres, bearing] of points) {
        const point = away(centre, metres / 2, bearing);
        const isInside = turf.booleanPointInPolygon(
          point,
          turf.polygon([closed]),
        );
        const toLineM =
          turf.pointToLineDistance(point, turf.lineString(closed), ANGLE) *
          EARTH_M;
        const beyondM = boundary.metresBeyond(latLon(point));
        expect([boundary.contains(latLon(point)), beyondM <= 0]).toEqual([
          isInside,
          isInside,
        ]);
        expect(Math.abs(Math.abs(beyondM) - toLineM)).toBeLessThan(
          0.5 + 0.005 * toLineM,
        );
        seen[isInside ? 'inside' : 'outside']++;
      }
    }),
    SEEDED,
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});

test('a scribble is a fence exactly when turf finds no kink in it', () => {
  const scribbles = fc.array(fc.tuple(between(20, 400), between(-180, 180)), {
    minLength: 4,
    maxLength: 6,
  });
  const verdicts = new Set();
  fc.assert(
    fc.property(centres, scribbles, (centre, scribble) => {
      const ring = scribble.map(spoke => away(centre, ...spoke));
      const fault = polygonFault(ring.map(latLon), 'm');
      fc.pre(fault === null || fault === 'Edges cross');
      const kinks = turf.kinks(turf.polygon([[...ring, ring[0]]])).features;
      expect(fault === null).toBe(kinks.length === 0);
      verdicts.add(fault);
    }),
    SEEDED,
  );
  expect(verdicts.size).toBe(2);
});

test('long distances agree with turf', () => {
  fc.assert(
    fc.property(centres, centres, (from, to) => {
      expect(distanceM(latLon(from), latLon(to))).toBeCloseTo(
        turf.distance(from, to, ANGLE) * EARTH_M,
        1,
      );
    }),
    SEEDED,
  );
});
