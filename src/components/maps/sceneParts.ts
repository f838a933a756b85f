import type { MapEngine } from '../../domain/geo/mapEngine';
import { distanceM, type LatLon } from '../../domain/geo/sphere';
import type { FenceShape } from '../../domain/records';
import { feetToMetres } from '../../domain/units';
import type { Outline, Scene } from './scene';

const NEARBY_M = 20_000;

export const outlineOf = (fence: FenceShape): Outline =>
  fence.shape === 'circle'
    ? {
        shape: 'circle',
        centre: { lat: fence.centerLat, lon: fence.centerLon },
        radiusM: feetToMetres(fence.radiusFt),
      }
    : { shape: 'polygon', vertices: fence.vertices };

/** The one place that decides a scene's datum: its fence or dog if they are about, else the view's centre. */
export function placeOf({ fence, dog }: Scene, viewCentre: LatLon): LatLon {
  const outline = fence?.outline;
  const corner =
    outline?.shape === 'circle' ? outline.centre : outline?.vertices[0];
  return (
    [corner, dog?.at].find(at => at && distanceM(at, viewCentre) < NEARBY_M) ??
    viewCentre
  );
}

export function inDisplayDatum(scene: Scene, engine: MapEngine): Scene {
  const { fence, dog, owner, handles } = scene;
  const shift = (point: LatLon) => engine.toDisplay(point);
  const shiftOutline = (outline: Outline): Outline =>
    outline.shape === 'circle'
      ? { ...outline, centre: shift(outline.centre) }
      : { ...outline, vertices: outline.vertices.map(shift) };
  return {
    fence: fence && { ...fence, outline: shiftOutline(fence.outline) },
    dog: dog && { ...dog, at: shift(dog.at) },
    owner: owner && shift(owner),
    handles: handles.map(shift),
  };
}
