import { polygonFault } from './fenceShape';
import { wrapLon, type LatLon } from './geo/sphere';
import { FENCE_NAME_LENGTH, RADIUS_FT } from './limits';
import type { AlarmLevel, Fence, FenceRules, FenceShape } from './records';
import { parseName, parseRadius, radiusText } from './typedInput';
import type { Units } from './units';

/** A fence as it stands in the editor, valid or not. */
export interface FenceDraft {
  name: string;
  shape: FenceShape['shape'];
  centre: LatLon | null;
  typedRadius: string;
  vertices: LatLon[];
  alarmLevel: AlarmLevel;
  vibrationIntensity: number;
  shockIntensity: number;
}

export type FenceForm = FenceRules & { name: string };

export function draftOf(fence: Fence | undefined, units: Units): FenceDraft {
  const circle = fence?.shape === 'circle' ? fence : undefined;
  return {
    name: fence?.name ?? 'Home',
    shape: fence?.shape ?? 'circle',
    centre: circle ? { lat: circle.centerLat, lon: circle.centerLon } : null,
    typedRadius: radiusText(circle?.radiusFt ?? RADIUS_FT.min, units),
    vertices: fence?.shape === 'polygon' ? fence.vertices : [],
    alarmLevel: fence?.alarmLevel ?? 1,
    vibrationIntensity: fence?.vibrationIntensity ?? 1,
    shockIntensity: fence?.shockIntensity ?? 1,
  };
}

/** A map panned across the antimeridian reports longitudes beyond 180. */
const onTheGlobe = ({ lat, lon }: LatLon) => ({ lat, lon: wrapLon(lon) });

function readShape(draft: FenceDraft, units: Units) {
  if (draft.shape === 'polygon') {
    const vertices = draft.vertices.map(onTheGlobe);
    const outline: FenceShape = { shape: 'polygon', vertices };
    return { outline, shapeFault: polygonFault(vertices, units) };
  }
  const centre = draft.centre && onTheGlobe(draft.centre);
  const { value: radiusFt, fault: radiusFault } = parseRadius(
    draft.typedRadius,
    units,
  );
  const outline: FenceShape | null =
    centre && radiusFt !== undefined
      ? {
          shape: 'circle',
          centerLat: centre.lat,
          centerLon: centre.lon,
          radiusFt,
        }
      : null;
  const shapeFault = centre ? null : 'Long-press the map to set the centre';
  return { outline, shapeFault, radiusFt, radiusFault };
}

/** What to draw, each field's fault, and the form to save once there is none. */
export function reviewDraft(draft: FenceDraft, units: Units) {
  const shape = readShape(draft, units);
  const name = parseName(draft.name, 'Name', FENCE_NAME_LENGTH);
  const { alarmLevel, vibrationIntensity, shockIntensity } = draft;
  const form: FenceForm | null =
    shape.outline && !shape.shapeFault && name.value !== undefined
      ? {
          ...shape.outline,
          name: name.value,
          alarmLevel,
          vibrationIntensity,
          shockIntensity,
        }
      : null;
  return { ...shape, nameFault: name.fault, form };
}
