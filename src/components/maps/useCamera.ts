import { useState } from 'react';
import type { LatLon } from '../../domain/geo/sphere';
import {
  cameraFor,
  isInView,
  isSameView,
  WORLD_CAMERA,
  type Viewport,
} from './camera';
import type { Camera } from './scene';

/** What a map should show. It is brought into view when the key changes, and kept there until the owner pans. */
export interface Subject {
  key: string;
  points: LatLon[];
}

/** Both cameras are in WGS-84: `requested` is the app's last move, `current` is where the map is. */
export function useCamera(subject: Subject, viewport: Viewport) {
  const [state, setState] = useState({
    key: null as string | null,
    requested: WORLD_CAMERA,
    current: WORLD_CAMERA,
  });
  const { requested, current } = state;

  if (subject.points.length > 0 && viewport.width > 0) {
    const hasDriftedOut =
      isSameView(requested, current) &&
      !subject.points.every(point => isInView(requested, viewport, point));
    if (subject.key !== state.key || hasDriftedOut) {
      const next = cameraFor(subject.points, viewport);
      if (subject.key !== state.key || !isSameView(next, requested)) {
        setState({ key: subject.key, requested: next, current: next });
      }
    }
  }

  const onMoved = (camera: Camera) =>
    setState(old => ({ ...old, current: camera }));
  return { requested, current, onMoved };
}
