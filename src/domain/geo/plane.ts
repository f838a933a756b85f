import type { FlatPoint } from './sphere';

export interface Edge {
  from: FlatPoint;
  to: FlatPoint;
}

/** The edges of the closed ring through `corners`. */
export const edgesOf = (corners: readonly FlatPoint[]): Edge[] =>
  corners.map((from, i) => ({
    from,
    to: corners[(i + 1) % corners.length] ?? from,
  }));

const ROUNDING = 1e-15;
/** Scaling by a power of two loses no bits. */
const EXACT_SCALE = 2 ** 100;
const exactGap = (a: number, b: number) =>
  BigInt(Math.round(a * EXACT_SCALE)) - BigInt(Math.round(b * EXACT_SCALE));

/** 1 when the point is left of the edge, -1 when right, 0 when in line with it. */
export function sideOf({ from, to }: Edge, { x, y }: FlatPoint): number {
  const left = (to.x - from.x) * (y - from.y);
  const rough = left - (to.y - from.y) * (x - from.x);
  const isLostInRounding = Math.abs(rough) < ROUNDING * Math.abs(left);
  return Math.sign(
    isLostInRounding
      ? Number(
          exactGap(to.x, from.x) * exactGap(y, from.y) -
            exactGap(to.y, from.y) * exactGap(x, from.x),
        )
      : rough,
  );
}

export function distanceToEdge({ from, to }: Edge, point: FlatPoint): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along =
    ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  // An edge of no length gives NaN, which falls to its start.
  const share = along > 0 ? Math.min(1, along) : 0;
  const offX = point.x - from.x - share * dx;
  const offY = point.y - from.y - share * dy;
  return Math.sqrt(offX * offX + offY * offY);
}

export const distanceToRing = (edges: readonly Edge[], point: FlatPoint) =>
  edges.reduce(
    (nearest, edge) => Math.min(nearest, distanceToEdge(edge, point)),
    Infinity,
  );

/** Casts a ray to the east. The line itself is inside. */
export function ringContains(edges: readonly Edge[], point: FlatPoint) {
  const { x, y } = point;
  let inside = false;
  for (const edge of edges) {
    const { from, to } = edge;
    if ((y < from.y && y < to.y) || (y > from.y && y > to.y)) {
      continue;
    }
    const side = sideOf(edge, point);
    if (side === 0 && (x - from.x) * (x - to.x) <= 0) {
      return true;
    }
    if (from.y > y !== to.y > y && side > 0 === to.y > from.y) {
      inside = !inside;
    }
  }
  return inside;
}

export function areaAndCentroid(edges: readonly Edge[]) {
  let twiceArea = 0;
  let x = 0;
  let y = 0;
  for (const { from, to } of edges) {
    const cross = from.x * to.y - to.x * from.y;
    twiceArea += cross;
    x += (from.x + to.x) * cross;
    y += (from.y + to.y) * cross;
  }
  return {
    area: Math.abs(twiceArea) / 2,
    centroid: { x: x / (3 * twiceArea), y: y / (3 * twiceArea) },
  };
}
