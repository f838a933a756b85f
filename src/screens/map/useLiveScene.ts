import { useIsFocused } from '@react-navigation/native';
import type { DogMarker, Scene } from '../../components/maps/scene';
import { outlineOf } from '../../components/maps/sceneParts';
import type { Subject } from '../../components/maps/useCamera';
import { extentOf } from '../../domain/fenceShape';
import { distanceM } from '../../domain/geo/sphere';
import type { Chip } from '../../domain/monitor/status';
import { ageText } from '../../domain/wording';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveFence, selectLastFix } from '../../store/selectors';
import { MAP_COLOURS } from '../../theme/palette';

/** Past this, showing the dog with the fence would make both specks. */
const SHOWN_TOGETHER_M = 3000;

const DOG_COLOUR: Partial<Record<Chip, string>> = {
  inside: MAP_COLOURS.inside,
  noFence: MAP_COLOURS.inside,
  outside: MAP_COLOURS.outside,
  alarm: MAP_COLOURS.trouble,
};

/** The live fix, or after a restart the stored one, with its age. */
function useDogMarker(): DogMarker | null {
  const { clock } = useServices();
  const chip = useAppSelector(state => state.monitor.chip);
  // A map that nobody sees stays still, which saves the battery and keeps the Train control quick.
  const isForeground = useAppSelector(state => state.device.isForeground);
  const isSeen = useIsFocused() && isForeground;
  const isSameOrUnseen = (a: unknown, b: unknown) => a === b || !isSeen;
  const live = useAppSelector(state => state.monitor.fix, isSameOrUnseen);
  const stored = useAppSelector(selectLastFix, isSameOrUnseen);
  const now = useNow(isSeen ? live?.measuredAt ?? 0 : null);
  const fix = live ?? stored;
  if (!fix) {
    return null;
  }
  const ageMs =
    'measuredAt' in fix
      ? now - fix.measuredAt
      : clock.wallMs() - fix.receivedAt;
  return {
    at: { lat: fix.lat, lon: fix.lon },
    headingDeg: live?.headingDeg ?? null,
    accuracyM: fix.accuracyM,
    label: ageText(ageMs),
    colour: DOG_COLOUR[chip] ?? MAP_COLOURS.stale,
  };
}

export function useLiveScene(): { scene: Scene; overview: Subject } {
  const fence = useAppSelector(selectActiveFence);
  const owner = useAppSelector(state => state.device.owner);
  const isAlarming = useAppSelector(
    state => state.monitor.zoneState === 'alarming',
  );
  const dog = useDogMarker();

  const colour = isAlarming ? MAP_COLOURS.trouble : MAP_COLOURS.fence;
  const extent = fence ? extentOf(fence) : [];
  const focus = dog?.at ?? (fence ? null : owner);
  const isNear =
    focus && extent.every(point => distanceM(point, focus) < SHOWN_TOGETHER_M);
  return {
    scene: {
      fence: fence ? { outline: outlineOf(fence), colour } : null,
      dog,
      owner,
      handles: [],
    },
    overview: {
      key: JSON.stringify([extent, !fence && !dog]),
      points: isNear ? [...extent, focus] : extent,
    },
  };
}
