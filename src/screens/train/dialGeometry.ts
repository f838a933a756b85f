import type { FlatPoint } from '../../domain/geo/sphere';
import type { CommandKind } from '../../domain/records';
import type { TrainKey } from '../../services/trainControl';

// In units of the dial's radius, from its centre, with y downwards.

export const RADIUS = {
  send: 0.36,
  rest: 0.395,
  inner: 0.43,
  outer: 0.91,
  hold: 0.962,
};
const HALF_GAP = 0.02;

/** Clockwise quarter turns from the right. Shock is on top, farthest from a resting thumb. */
const QUARTER: Record<CommandKind, number> = {
  sound: 2,
  vibration: 1,
  shock: 3,
  light: 0,
};
export const SEGMENTS = Object.keys(QUARTER) as CommandKind[];

const angleOf = (kind: CommandKind) => (QUARTER[kind] * Math.PI) / 2;
const polar = (radius: number, angle: number): FlatPoint => ({
  x: radius * Math.cos(angle),
  y: radius * Math.sin(angle),
});

export function keyAt({ x, y }: FlatPoint): TrainKey | null {
  const radius = Math.hypot(x, y);
  if (radius <= RADIUS.rest) {
    return 'send';
  }
  const quarter = (Math.round(Math.atan2(y, x) / (Math.PI / 2)) + 4) % 4;
  return (
    (radius <= 1 && SEGMENTS.find(kind => QUARTER[kind] === quarter)) || null
  );
}

/** The square that carries a key's label and its accessibility role. */
export function keyBox(key: TrainKey, dialSize: number) {
  const isSend = key === 'send';
  const { x, y } = isSend
    ? polar(0, 0)
    : polar((RADIUS.inner + RADIUS.outer) / 2, angleOf(key));
  const thickness = isSend ? RADIUS.send * 1.6 : RADIUS.outer - RADIUS.inner;
  const isWide = key === 'shock' || key === 'vibration';
  const width = ((isWide ? 0.84 : thickness) * dialSize) / 2;
  const height = (thickness * dialSize) / 2;
  return {
    width,
    height,
    left: ((1 + x) * dialSize - width) / 2,
    top: ((1 + y) * dialSize - height) / 2,
  };
}

/** An SVG path for a dial of radius `scale`. */
export function segmentPath(kind: CommandKind, scale: number) {
  const corner = (radius: number, side: 1 | -1) => {
    const { x, y } = polar(
      radius * scale,
      angleOf(kind) + side * (Math.PI / 4 - Math.asin(HALF_GAP / radius)),
    );
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const { inner, outer } = RADIUS;
  const arc = (radius: number, sweep: 0 | 1) =>
    `A ${radius * scale} ${radius * scale} 0 0 ${sweep}`;
  return `M ${corner(outer, -1)} ${arc(outer, 1)} ${corner(
    outer,
    1,
  )} L ${corner(inner, 1)} ${arc(inner, 0)} ${corner(inner, -1)} Z`;
}
