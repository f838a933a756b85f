import gcoord from 'gcoord';
import type { FlatPoint, LatLon } from '../../src/domain/geo/sphere';

// An invented suburb that repeats over the whole world, in Web Mercator metres with y downwards.

export const LOT = { width: 96, height: 96 };
export const LOTS_PER_BLOCK = { across: 3, down: 2 };
export const STREET = 18;
export const BLOCK = {
  width: LOT.width * LOTS_PER_BLOCK.across + STREET,
  height: LOT.height * LOTS_PER_BLOCK.down + STREET,
};

export function toPlan({ lat, lon }: LatLon): FlatPoint {
  const [x, y] = gcoord.transform([lon, lat], gcoord.WGS84, gcoord.WebMercator);
  return { x, y: -y };
}

export function fromPlan({ x, y }: FlatPoint): LatLon {
  const [lon, lat] = gcoord.transform(
    [x, -y],
    gcoord.WebMercator,
    gcoord.WGS84,
  );
  return { lat, lon };
}

/** The middle of the block's first garden, which is never part of a park. */
export function lotCentreNear(place: LatLon): LatLon {
  const { x, y } = toPlan(place);
  return fromPlan({
    x: Math.floor(x / BLOCK.width) * BLOCK.width + STREET + LOT.width / 2,
    y: Math.floor(y / BLOCK.height) * BLOCK.height + STREET + LOT.height / 2,
  });
}
