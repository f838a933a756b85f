import {
  CHINA_TILE_ATTRIBUTION,
  CHINA_TILE_DATUM,
  CHINA_TILE_URL,
  GEOCODER_URL,
  GOOGLE_MAPS_API_KEY,
} from '@env';
import { parseConfig } from './parseConfig';

export const phoneConfig = parseConfig({
  GOOGLE_MAPS_API_KEY,
  CHINA_TILE_URL,
  CHINA_TILE_DATUM,
  CHINA_TILE_ATTRIBUTION,
  GEOCODER_URL,
});
