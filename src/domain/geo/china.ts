import rings from './mainlandChina.json';
import {
  gcj02Engine,
  identityEngine,
  type Datum,
  type MapEngine,
} from './mapEngine';
import { distanceToRing, edgesOf, ringContains } from './plane';
import { METRES_PER_DEGREE, type LatLon } from './sphere';

const BORDER_MARGIN_DEGREES = 500 / METRES_PER_DEGREE;

// The outline and its holes, Hong Kong and Macau: a ray that crosses a hole's edge flips again.
const border = rings.flatMap(ring =>
  edgesOf(ring.map(([x = 0, y = 0]) => ({ x, y }))),
);

const flat = ({ lat, lon }: LatLon) => ({ x: lon, y: lat });

export const isInMainlandChina = (point: LatLon) =>
  ringContains(border, flat(point));

/** Auto's answer changes only well past the border, so a dog living on it keeps one map. */
export function settledInChina(was: boolean | null, point: LatLon): boolean {
  const is = isInMainlandChina(point);
  const isClear =
    was === null ||
    is === was ||
    distanceToRing(border, flat(point)) > BORDER_MARGIN_DEGREES;
  return isClear ? is : was;
}

/** One engine serves a whole scene, since a point near the border can cross it when shifted. */
export const engineFor = (datum: Datum, scenePlace: LatLon): MapEngine =>
  datum === 'gcj02' && isInMainlandChina(scenePlace)
    ? gcj02Engine
    : identityEngine;
