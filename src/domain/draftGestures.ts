import type { FenceDraft } from './fenceDraft';
import type { LatLon } from './geo/sphere';
import { VERTEX_COUNT } from './limits';

export type DraftGesture =
  | { type: 'tap' | 'longPress'; at: LatLon }
  | { type: 'handleDropped'; index: number; at: LatLon }
  | { type: 'undo' };

export function handlesOf({ shape, centre, vertices }: FenceDraft): LatLon[] {
  if (shape === 'polygon') {
    return vertices;
  }
  return centre ? [centre] : [];
}

export function withGesture(
  draft: FenceDraft,
  gesture: DraftGesture,
): FenceDraft {
  if (draft.shape === 'circle') {
    const movesCentre =
      gesture.type === 'longPress' || gesture.type === 'handleDropped';
    return movesCentre ? { ...draft, centre: gesture.at } : draft;
  }
  const { vertices } = draft;
  if (gesture.type === 'undo') {
    return { ...draft, vertices: vertices.slice(0, -1) };
  }
  if (gesture.type === 'handleDropped') {
    return {
      ...draft,
      vertices: vertices.map((v, i) => (i === gesture.index ? gesture.at : v)),
    };
  }
  // One corner past the limit is taken, so that the editor can say what is wrong.
  return vertices.length > VERTEX_COUNT.max
    ? draft
    : { ...draft, vertices: [...vertices, gesture.at] };
}
