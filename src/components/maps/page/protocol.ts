import type { TileSource } from '../../../ports/parts';
import type { Camera, MapEvent, Scene } from '../scene';

export type ToPage =
  | { type: 'scene'; scene: Scene }
  | { type: 'camera'; camera: Camera }
  | { type: 'background'; tiles: TileSource | null; isDark: boolean };

export type FromPage = MapEvent | { type: 'loaded' };
