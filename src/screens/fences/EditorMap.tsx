import { useState, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { FenceMap } from '../../components/maps/FenceMap';
import type { Scene } from '../../components/maps/scene';
import { outlineOf } from '../../components/maps/sceneParts';
import type { Subject } from '../../components/maps/useCamera';
import { handlesOf, withGesture } from '../../domain/draftGestures';
import type { FenceDraft } from '../../domain/fenceDraft';
import { extentOf } from '../../domain/fenceShape';
import type { LatLon } from '../../domain/geo/sphere';
import type { Fence, FenceShape } from '../../domain/records';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { selectLastFix } from '../../store/selectors';
import { space } from '../../theme/metrics';
import { MAP_COLOURS } from '../../theme/palette';
import { AddressSearch } from './AddressSearch';

const SEARCH_HEIGHT = 56;

interface EditorMapProps {
  fence: Fence | undefined;
  draft: FenceDraft;
  shape: FenceShape | null;
  isWrong: boolean;
  onChange: Dispatch<SetStateAction<FenceDraft>>;
}

export const EditorMap = ({
  fence,
  draft,
  shape,
  isWrong,
  onChange,
}: EditorMapProps) => {
  const store = useAppStore();
  const owner = useAppSelector(state => state.device.owner);
  // Where the dog was on opening: a map that moved with it would move under the finger.
  const [lastFix] = useState(() => selectLastFix(store.getState()));
  const [shown, setShown] = useState<Subject | null>(null);

  const dogAt = lastFix && { lat: lastFix.lat, lon: lastFix.lon };
  const start = dogAt ?? owner;
  const opening = fence ? extentOf(fence) : start ? [start] : [];
  const colour = isWrong ? MAP_COLOURS.trouble : MAP_COLOURS.fence;
  const scene: Scene = {
    fence: shape && { outline: outlineOf(shape), colour },
    dog: dogAt
      ? {
          at: dogAt,
          headingDeg: null,
          accuracyM: null,
          label: 'Last seen',
          colour: MAP_COLOURS.stale,
        }
      : null,
    owner,
    handles: handlesOf(draft),
  };
  const show = (points: LatLon[]) =>
    setShown(old => ({ key: `${old?.key ?? ''}+`, points }));

  // A new radius brings the whole circle into view.
  const [fittedRadius, setFittedRadius] = useState(draft.typedRadius);
  if (shape?.shape === 'circle' && draft.typedRadius !== fittedRadius) {
    setFittedRadius(draft.typedRadius);
    show(extentOf(shape));
  }

  return (
    <View style={styles.map}>
      <FenceMap
        scene={scene}
        subject={shown ?? { key: 'opening', points: opening }}
        cover={{ top: SEARCH_HEIGHT, right: 0, bottom: 0 }}
        onEdit={gesture => onChange(old => withGesture(old, gesture))}
      />
      {draft.shape === 'polygon' && (
        <IconButton
          isFloating
          icon="undo"
          label="Undo last corner"
          disabled={draft.vertices.length === 0}
          onPress={() => onChange(old => withGesture(old, { type: 'undo' }))}
          style={styles.undo}
        />
      )}
      <AddressSearch onFound={place => show([place])} />
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flexGrow: 6, flexBasis: SEARCH_HEIGHT + space.sm, overflow: 'hidden' },
  undo: { position: 'absolute', right: space.lg, bottom: space.sm },
});
