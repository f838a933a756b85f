import { useMemo, type PointerEvent } from 'react';
import { Icon } from '../../src/components/common/Icon';
import { outlineOf } from '../../src/components/maps/sceneParts';
import { cosLat, metresFrom, type LatLon } from '../../src/domain/geo/sphere';
import type { Pulse } from '../../src/domain/pulse';
import type { SimulatedDog } from '../../src/simulator/simulatedDog';
import { selectActiveFence } from '../../src/store/selectors';
import type { Demo } from '../createDemo';
import { drawTown } from '../tiles/drawTown';
import { toPlan } from '../tiles/townPlan';
import { useAppState } from './useAppState';

/** Metres from home to each edge of the picture. */
const REACH_M = 76;

function townAround(home: LatLon) {
  const half = REACH_M / cosLat(home.lat);
  const { x, y } = toPlan(home);
  return `data:image/svg+xml,${encodeURIComponent(
    drawTown({ x: x - half, y: y - half }, 2 * half),
  )}`;
}

const asPercent = (metres: number) => `${50 + (50 * metres) / REACH_M}%`;
const withinReach = (share: number) =>
  Math.max(-0.95, Math.min(0.95, 2 * share - 1)) * REACH_M;

interface YardProps {
  demo: Demo;
  dog: SimulatedDog;
  isAsleep: boolean;
  lastFelt: { id: number; pulse: Pulse } | undefined;
}

/** Where the dog truly is, as opposed to where its GPS says. */
export const Yard = ({ demo, dog, isAsleep, lastFelt }: YardProps) => {
  const { home, at } = dog.state;
  const fence = useAppState(demo, selectActiveFence);
  const town = useMemo(() => townAround(home), [home]);
  const outline = fence && outlineOf(fence);

  const carry = ({
    currentTarget,
    clientX,
    clientY,
    buttons,
    pointerId,
  }: PointerEvent) => {
    if (buttons === 1) {
      currentTarget.setPointerCapture(pointerId);
      const { left, top, width, height } =
        currentTarget.getBoundingClientRect();
      dog.carryTo({
        x: withinReach((clientX - left) / width),
        y: -withinReach((clientY - top) / height),
      });
    }
  };

  return (
    <div
      className="yard"
      role="img"
      aria-label="The yard. Drag the dog."
      onPointerDown={carry}
      onPointerMove={carry}
    >
      <img src={town} alt="" draggable={false} />
      <svg viewBox={`${-REACH_M} ${-REACH_M} ${2 * REACH_M} ${2 * REACH_M}`}>
        <g transform="scale(1 -1)">
          {outline?.shape === 'circle' && (
            <circle
              cx={metresFrom(home, outline.centre).x}
              cy={metresFrom(home, outline.centre).y}
              r={outline.radiusM}
            />
          )}
          {outline?.shape === 'polygon' && (
            <polygon
              points={outline.vertices
                .flatMap(v => Object.values<number>({ ...metresFrom(home, v) }))
                .join(' ')}
            />
          )}
        </g>
      </svg>
      <div
        className={`pet ${dog.state.mood}`}
        style={{ left: asPercent(at.x), top: asPercent(-at.y) }}
      >
        {lastFelt && (
          <i
            key={lastFelt.id}
            className={lastFelt.pulse.shock ? 'shock' : ''}
          />
        )}
        <Icon
          name={isAsleep ? 'sleep' : 'dog-side'}
          colour="inherit"
          size={22}
        />
      </div>
      <small>Drag the dog</small>
    </div>
  );
};
