export interface LatLon {
  lat: number;
  lon: number;
}

/** A position on a flat map, x to the east and y to the north. */
export interface FlatPoint {
  x: number;
  y: number;
}

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Brings a longitude, or a difference of two, into -180..180. */
export const wrapLon = (lon: number) =>
  lon > 180 || lon < -180 ? lon - 360 * Math.round(lon / 360) : lon;

export const cosLat = (lat: number) => Math.cos(lat * RADIANS_PER_DEGREE);

export function distanceM(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    north * north + cosLat(from.lat) * cosLat(to.lat) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Metres east and north of `origin`; within 0.1% at the size of a fence, up to latitude 70. */
export const metresFrom = (origin: LatLon, point: LatLon): FlatPoint => ({
  x: wrapLon(point.lon - origin.lon) * METRES_PER_DEGREE * cosLat(origin.lat),
  y: (point.lat - origin.lat) * METRES_PER_DEGREE,
});

export const movedBy = (origin: LatLon, { x, y }: FlatPoint): LatLon => ({
  lat: origin.lat + y / METRES_PER_DEGREE,
  lon: wrapLon(origin.lon + x / (METRES_PER_DEGREE * cosLat(origin.lat))),
});

/** (0, 0) is what receivers report when they have nothing. */
export const isRealPosition = ({ lat, lon }: LatLon) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
