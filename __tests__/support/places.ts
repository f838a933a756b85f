// Independent of the app's own geometry, so that a fault there cannot cancel itself out.
const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export const HOME = { lat: -33.9, lon: 18.6 };
/** The radius of the smallest circle, 100 ft. */
export const LINE_M = 30.48;

export function place(eastM, northM, origin = HOME) {
  const lonDegree = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  const lon = origin.lon + eastM / lonDegree;
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon,
  };
}

export const corners = (points, origin = HOME) =>
  points.map(([eastM, northM]) => place(eastM, northM, origin));

const correction = alarmLevel => ({
  alarmLevel,
  vibrationIntensity: 4,
  shockIntensity: 3,
});

export const circle = (alarmLevel, radiusFt = 100) => ({
  shape: 'circle',
  centerLat: HOME.lat,
  centerLon: HOME.lon,
  radiusFt,
  ...correction(alarmLevel),
});

export const polygon = (alarmLevel, points, origin = HOME) => ({
  shape: 'polygon',
  vertices: corners(points, origin),
  ...correction(alarmLevel),
});
