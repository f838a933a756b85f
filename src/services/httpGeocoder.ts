import axios from 'axios';
import { z } from 'zod';
import { latSchema, lonSchema } from '../domain/records';
import type { Geocoder } from '../ports/geocoder';

const TIMEOUT_MS = 8000;
const MOST_PLACES = 5;
const ADDRESS_PARTS = [
  'name',
  'housenumber',
  'street',
  'city',
  'state',
  'country',
];

// Photon and Nominatim (format=geojson) both answer in this shape.
const replySchema = z.object({
  features: z.array(
    z.object({
      geometry: z.object({
        coordinates: z.tuple([lonSchema, latSchema], z.number()),
      }),
      properties: z.record(z.string(), z.unknown()).nullable(),
    }),
  ),
});

function labelOf(properties: Record<string, unknown> | null) {
  const parts = (properties?.display_name ? ['display_name'] : ADDRESS_PARTS)
    .map(part => properties?.[part])
    .filter(part => typeof part === 'string' && part !== '');
  // A city is also its own `city`, and often its `state`.
  return [...new Set(parts)].join(', ');
}

/** Sends the typed text as `q`, and nothing else. */
export const createHttpGeocoder = (
  url: string,
  headers: Record<string, string> = {},
  timeout = TIMEOUT_MS,
): Geocoder => ({
  async search(text) {
    const { data } = await axios.get<unknown>(url, {
      params: { q: text },
      headers,
      timeout,
      withCredentials: false,
    });
    return replySchema
      .parse(data)
      .features.slice(0, MOST_PLACES)
      .map(({ geometry: { coordinates }, properties }) => ({
        lat: coordinates[1],
        lon: coordinates[0],
        label: labelOf(properties) || text,
      }));
  },
});
