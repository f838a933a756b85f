import gcoord from 'gcoord';
import type { LatLon } from './sphere';

export type Datum = 'wgs84' | 'gcj02';

/** Converts between what is stored and what a map's tiles are drawn in. */
export interface MapEngine {
  toDisplay(wgs84: LatLon): LatLon;
  toWgs84(point: LatLon): LatLon;
}

export const identityEngine: MapEngine = {
  toDisplay: point => point,
  toWgs84: point => point,
};

type Crs = typeof gcoord.WGS84 | typeof gcoord.GCJ02;
const converter =
  (from: Crs, to: Crs) =>
  (point: LatLon): LatLon => {
    const [lon, lat] = gcoord.transform([point.lon, point.lat], from, to);
    return { lat, lon };
  };

/** Shifts all of China's bounding box, Seoul included: choose it with `engineFor`. */
export const gcj02Engine: MapEngine = {
  toDisplay: converter(gcoord.WGS84, gcoord.GCJ02),
  toWgs84: converter(gcoord.GCJ02, gcoord.WGS84),
};
