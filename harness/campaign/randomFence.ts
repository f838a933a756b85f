import type { FenceForm } from '../../src/domain/fenceDraft';
import { movedBy, type LatLon } from '../../src/domain/geo/sphere';
import type { FenceShape } from '../../src/domain/records';
import type { Random } from './random';

// The dog roams within 16 m of home and bolts to 62 m, so most of these hold the one and not the other.

function randomShape(home: LatLon, random: Random): FenceShape {
  const offCentreM = random.chance(0.1) ? 50 : 5;
  const offset = () => random.between(-offCentreM, offCentreM);
  const centre = movedBy(home, { x: offset(), y: offset() });
  if (random.chance(0.5)) {
    return {
      shape: 'circle',
      centerLat: centre.lat,
      centerLon: centre.lon,
      radiusFt: random.whole(100, random.chance(0.1) ? 300 : 140),
    };
  }
  const corners = random.whole(4, 12);
  const vertices = Array.from({ length: corners }, (_, i) => {
    const angle = (2 * Math.PI * i) / corners;
    const reachM = random.between(26, 50);
    return movedBy(centre, {
      x: reachM * Math.cos(angle),
      y: reachM * Math.sin(angle),
    });
  });
  return { shape: 'polygon', vertices };
}

export const randomFence = (home: LatLon, random: Random): FenceForm => ({
  ...randomShape(home, random),
  name: 'Yard',
  alarmLevel: random.pick([1, 2, 3, 3, 3, 3] as const),
  vibrationIntensity: random.whole(1, 5),
  shockIntensity: random.whole(1, 5),
});
