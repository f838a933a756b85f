import type { FenceShape } from '../records';
import { feetToMetres } from '../units';
import { distanceToRing, edgesOf, ringContains } from './plane';
import { distanceM, metresFrom, wrapLon, type LatLon } from './sphere';

/** A fence's line, prepared once for many fixes. */
export interface Boundary {
  contains(point: LatLon): boolean;
  /** Metres outside the line; zero or less inside. */
  metresBeyond(point: LatLon): number;
}

function circleBoundary(centre: LatLon, radiusM: number): Boundary {
  return {
    contains: point => distanceM(centre, point) <= radiusM,
    metresBeyond: point => distanceM(centre, point) - radiusM,
  };
}

function polygonBoundary(vertices: readonly LatLon[]): Boundary {
  const origin = vertices[0] ?? { lat: 0, lon: 0 };
  // Longitudes count from the first vertex, so the antimeridian is nothing special.
  const inDegrees = ({ lat, lon }: LatLon) => ({
    x: wrapLon(lon - origin.lon),
    y: lat,
  });
  const degreeEdges = edgesOf(vertices.map(inDegrees));
  const metreEdges = edgesOf(vertices.map(v => metresFrom(origin, v)));
  const contains = (point: LatLon) =>
    ringContains(degreeEdges, inDegrees(point));
  return {
    contains,
    metresBeyond(point) {
      const toLine = distanceToRing(metreEdges, metresFrom(origin, point));
      // Rounding can put a point of the line a hair outside it.
      return contains(point) || toLine < 1e-6 ? -toLine : toLine;
    },
  };
}

export const boundaryOf = (fence: FenceShape): Boundary =>
  fence.shape === 'circle'
    ? circleBoundary(
        { lat: fence.centerLat, lon: fence.centerLon },
        feetToMetres(fence.radiusFt),
      )
    : polygonBoundary(fence.vertices);
