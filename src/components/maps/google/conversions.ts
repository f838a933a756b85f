import type { Camera as GoogleCamera, LatLng } from 'react-native-maps';
import type { LatLon } from '../../../domain/geo/sphere';
import type { Camera } from '../scene';

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({
  latitude: lat,
  longitude: lon,
});

export const toLatLon = ({ latitude, longitude }: LatLng): LatLon => ({
  lat: latitude,
  lon: longitude,
});

/** Android throws on an initial camera without its pitch and heading. */
export const toGoogleCamera = ({ centre, zoom }: Camera): GoogleCamera => ({
  center: toLatLng(centre),
  zoom,
  pitch: 0,
  heading: 0,
});

/** Takes #RRGGBB. */
export const withOpacity = (colour: string, opacity: number) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
