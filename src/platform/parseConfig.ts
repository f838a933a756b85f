import { z } from 'zod';
import type { MapConfig } from '../ports/parts';

// Both systems refuse plain HTTP in a release build.
const httpsUrl = z
  .string()
  .regex(/^https:\/\/\S+$/, 'must be an https:// address');

const googleSchema = z.object({
  GOOGLE_MAPS_API_KEY: z
    .string()
    .regex(/^[\w-]+$/, 'must be letters, digits, - and _'),
});

const chinaSchema = z.object({
  CHINA_TILE_URL: httpsUrl.refine(
    url => ['{z}', '{x}', '{y}'].every(part => url.includes(part)),
    'must contain {z}, {x} and {y}',
  ),
  // It has no default, because the wrong datum saves a fence hundreds of metres off.
  CHINA_TILE_DATUM: z.enum(['gcj02', 'wgs84'], 'must be gcj02 or wgs84'),
  CHINA_TILE_ATTRIBUTION: z
    .string('must credit the tiles')
    .min(1, 'must credit the tiles'),
});

const geocoderSchema = z.object({ GEOCODER_URL: httpsUrl });

/** A service with a faulty setting is left off, and the fault is listed: the fence works without any. */
export function parseConfig(env: Record<string, string | undefined>) {
  const faults: string[] = [];

  function read<Schema extends z.ZodObject>(schema: Schema) {
    if (!Object.keys(schema.shape).some(name => env[name])) {
      return null;
    }
    const { data, error } = schema.safeParse(env);
    error?.issues.forEach(({ path, message }) =>
      faults.push(`${path.join()} ${message}`),
    );
    return data ?? null;
  }

  const china = read(chinaSchema);
  const maps: MapConfig = {
    hasGoogleKey: read(googleSchema) !== null,
    globalTiles: null,
    chinaTiles: china && {
      url: china.CHINA_TILE_URL,
      datum: china.CHINA_TILE_DATUM,
      attribution: china.CHINA_TILE_ATTRIBUTION,
    },
  };
  const geocoderUrl = read(geocoderSchema)?.GEOCODER_URL ?? null;
  return { maps, geocoderUrl, faults };
}
