import type { FenceShape } from '../records';
import { feetToMetres } from '../units';
import { distanceToRing, edgesOf, ringContains } from './plane';
import {
  cosLat,
  distanceM,
  METRES_PER_DEGREE,
  metresFrom,
  wrapLon,
  type FlatPoint,
  type LatLon,
} from './sphere';

/** Rounding can put a point of the line this far outside it. */
const HAIR_M = 1e-6;
/** Below this latitude, a flat map is within 1% of the sphere across any fence. */
const FLAT_ENOUGH_LAT = 85;
const GRID = 96;
/** A little over the distance from a cell's centre to its corners, in cells. */
const CELL_REACH = 0.71;

/** A fence's line, prepared once for many fixes. */
export interface Boundary {
  contains: (point: LatLon) => boolean;
  /** Metres outside the line; zero or less inside. */
  metresBeyond: (point: LatLon) => number;
}

const boundary = (
  contains: Boundary['contains'],
  metresToLine: (point: LatLon) => number,
): Boundary => ({
  contains,
  metresBeyond(point) {
    const metres = metresToLine(point);
    return metres < HAIR_M || contains(point) ? -metres : metres;
  },
});

function circleBoundary(centre: LatLon, radiusM: number): Boundary {
  const eastScale = cosLat(centre.lat);
  const squaredRadius = (radiusM / METRES_PER_DEGREE) ** 2;
  const isFlatEnough = Math.abs(centre.lat) < FLAT_ENOUGH_LAT;
  return boundary(
    point => {
      // Flat geometry settles every point but those near the line, which get the haversine.
      const east = wrapLon(point.lon - centre.lon) * eastScale;
      const north = point.lat - centre.lat;
      const ratio = (east * east + north * north) / squaredRadius;
      return isFlatEnough && (ratio < 0.98 || ratio > 1.02)
        ? ratio < 1
        : distanceM(centre, point) <= radiusM;
    },
    point => Math.abs(distanceM(centre, point) - radiusM),
  );
}

/** Ray casting that remembers its answer for each cell of a grid that no edge comes near. */
function gridOver(corners: readonly FlatPoint[]) {
  const edges = edgesOf(corners);
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const west = Math.min(...xs);
  const south = Math.min(...ys);
  // One cell to spare, for points on the north and east edges.
  const cell =
    Math.max(Math.max(...xs) - west, Math.max(...ys) - south) / (GRID - 1);
  const answers = Array<boolean | 'nearEdge' | null>(GRID * GRID).fill(null);

  function answerForCell(point: FlatPoint) {
    const isNearEdge = distanceToRing(edges, point) < CELL_REACH * cell;
    return isNearEdge ? 'nearEdge' : ringContains(edges, point);
  }

  return (x: number, y: number) => {
    const column = Math.floor((x - west) / cell);
    const row = Math.floor((y - south) / cell);
    if (column < 0 || row < 0 || column >= GRID || row >= GRID) {
      return false;
    }
    const answer = (answers[row * GRID + column] ??= answerForCell({
      x: west + (column + 0.5) * cell,
      y: south + (row + 0.5) * cell,
    }));
    return answer === 'nearEdge' ? ringContains(edges, { x, y }) : answer;
  };
}

function polygonBoundary(vertices: readonly LatLon[]): Boundary {
  const origin = vertices[0] ?? { lat: 0, lon: 0 };
  // Longitudes count from the first vertex, so the antimeridian is nothing special.
  const isInRing = gridOver(
    vertices.map(({ lat, lon }) => ({ x: wrapLon(lon - origin.lon), y: lat })),
  );
  const metreEdges = edgesOf(vertices.map(v => metresFrom(origin, v)));
  return boundary(
    point => isInRing(wrapLon(point.lon - origin.lon), point.lat),
    point => distanceToRing(metreEdges, metresFrom(origin, point)),
  );
}

export const boundaryOf = (fence: FenceShape): Boundary =>
  fence.shape === 'circle'
    ? circleBoundary(
        { lat: fence.centerLat, lon: fence.centerLon },
        feetToMetres(fence.radiusFt),
      )
    : polygonBoundary(fence.vertices);
