import type { Datum } from '../domain/geo/mapEngine';
import type { Clock } from './clock';
import type {
  Haptics,
  KeyValueStorage,
  Lifecycle,
  OwnerLocator,
  Permissions,
  Sharing,
} from './device';
import type { Geocoder } from './geocoder';
import type { KeepAlive, Notifier } from './notifier';
import type { Radio } from './radio';

export interface TileSource {
  /** A template with {z}, {x} and {y}. */
  url: string;
  datum: Datum;
  attribution: string;
  /** Deeper zooms stretch these tiles. 18 if left out. */
  deepestZoom?: number;
}

export interface MapConfig {
  hasGoogleKey: boolean;
  /** Drawn for the global engine when Google is not; only the demo has them. */
  globalTiles: TileSource | null;
  chinaTiles: TileSource | null;
}

/** Everything that differs between a phone, the browser and a test. */
export interface Parts {
  clock: Clock;
  radio: Radio;
  storage: KeyValueStorage;
  notifier: Notifier;
  keepAlive: KeepAlive;
  lifecycle: Lifecycle;
  permissions: Permissions;
  locator: OwnerLocator;
  sharing: Sharing;
  haptics: Haptics;
  /** Null when no endpoint is configured. */
  geocoder: Geocoder | null;
  maps: MapConfig;
}
