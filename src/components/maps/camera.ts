import {
  cosLat,
  metresFrom,
  movedBy,
  type LatLon,
} from '../../domain/geo/sphere';
import { formatNumber, metresIn, type Units } from '../../domain/units';
import type { Camera } from './scene';

const EQUATOR_M = 40_075_016.686;
const WORLD_POINTS = 256;
const STREET_ZOOM = 18;
const DEEPEST_FIT_ZOOM = 19;
/** The share of the clear area that a fitted subject fills. */
const FIT_SHARE = 0.7;
const EDGE_POINTS = 20;

/** How much of each side of a map other things cover. */
export interface Cover {
  top: number;
  right: number;
  bottom: number;
}

export interface Viewport extends Cover {
  width: number;
  height: number;
}

export const WORLD_CAMERA: Camera = { centre: { lat: 25, lon: 10 }, zoom: 1 };

const metresPerPoint = ({ centre, zoom }: Camera) =>
  (EQUATOR_M * cosLat(centre.lat)) / (WORLD_POINTS * 2 ** zoom);

const clearHeight = ({ height, top, bottom }: Viewport) =>
  Math.max(80, height - top - bottom);

/** Shows all of `points` in the clear part of the map. A single point is shown at street level. */
export function cameraFor(
  points: readonly LatLon[],
  viewport: Viewport,
): Camera {
  const [origin = WORLD_CAMERA.centre] = points;
  const { width, top, bottom } = viewport;
  const isOnePoint = points.length === 1;
  const right = isOnePoint ? 0 : viewport.right;
  const xs = points.map(point => metresFrom(origin, point).x);
  const ys = points.map(point => metresFrom(origin, point).y);
  const span = (values: number[]) => Math.max(...values) - Math.min(...values);
  const middle = (values: number[]) => Math.min(...values) + span(values) / 2;
  const needed =
    Math.max(span(xs) / (width - right), span(ys) / clearHeight(viewport)) /
    FIT_SHARE;
  const fittingZoom = Math.log2(
    metresPerPoint({ centre: origin, zoom: 0 }) / needed,
  );
  const zoom = isOnePoint
    ? STREET_ZOOM
    : Math.min(DEEPEST_FIT_ZOOM, fittingZoom);
  const halfPointM = metresPerPoint({ centre: origin, zoom }) / 2;
  const centre = movedBy(origin, {
    x: middle(xs) + right * halfPointM,
    y: middle(ys) + (top - bottom) * halfPointM,
  });
  return { centre, zoom };
}

function offsetInPoints(camera: Camera, point: LatLon) {
  const { x, y } = metresFrom(camera.centre, point);
  return { x: x / metresPerPoint(camera), y: y / metresPerPoint(camera) };
}

export function isInView(camera: Camera, viewport: Viewport, point: LatLon) {
  const { x, y } = offsetInPoints(camera, point);
  const fromLeft = viewport.width / 2 + x;
  const fromTop = viewport.height / 2 - y;
  return (
    fromLeft >= EDGE_POINTS &&
    fromLeft <= viewport.width - viewport.right - EDGE_POINTS &&
    fromTop >= viewport.top &&
    fromTop <= viewport.top + clearHeight(viewport)
  );
}

export function isSameView(a: Camera, b: Camera) {
  const { x, y } = offsetInPoints(a, b.centre);
  return Math.hypot(x, y) < 8 && Math.abs(a.zoom - b.zoom) < 0.1;
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `widest` points. */
export function scaleFor(camera: Camera, units: Units, widest: number) {
  const perPoint = metresIn(units, metresPerPoint(camera));
  const power = 10 ** Math.floor(Math.log10(perPoint * widest));
  const length =
    power * ([5, 2].find(n => n * power <= perPoint * widest) ?? 1);
  return {
    width: length / perPoint,
    label: `${formatNumber(length, 1)} ${units}`,
  };
}
