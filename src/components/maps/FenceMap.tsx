import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { engineFor, isInMainlandChina } from '../../domain/geo/china';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectMapEngine } from '../../store/selectors';
import type { Cover } from './camera';
import { GoogleView } from './GoogleView';
import { LeafletView } from './LeafletView';
import { MapLegend } from './MapLegend';
import type { CameraHandle, MapEvent, Scene } from './scene';
import { inDisplayDatum, placeOf } from './sceneParts';
import { useCamera, type Subject } from './useCamera';

type EditEvent = Extract<MapEvent, { at: unknown }>;

const NO_SOURCE = {
  china: 'Grid only: no China map is configured',
  global: 'Grid only: no Google Maps key is configured',
};
const GOOGLE_LOGO_HEIGHT = 28;
const NO_TILES = 'Map tiles are unavailable';

interface FenceMapProps {
  scene: Scene;
  subject: Subject;
  cover: Cover;
  onEdit?: (event: EditEvent) => void;
}

/** The border between WGS-84, which screens speak, and the datum of whichever view is drawing. */
export const FenceMap = ({ scene, subject, cover, onEdit }: FenceMapProps) => {
  const { maps, whereabouts } = useServices();
  const engineName = useAppSelector(selectMapEngine);
  const [failedEngine, setFailedEngine] = useState<string | null>(null);
  const [hasGoogleFailed, setGoogleFailed] = useState(false);
  const view = useRef<CameraHandle>(null);

  const wantsGoogle = engineName === 'global' && maps.hasGoogleKey;
  const usesGoogle = wantsGoogle && !hasGoogleFailed;
  // Google's logo must stay visible, so its map ends above whatever covers the bottom.
  const raisedBy = usesGoogle ? cover.bottom : 0;
  const bottom = cover.bottom - raisedBy;
  const [size, onLayout] = useLayoutSize();
  const { requested, current, onMoved } = useCamera(subject, {
    ...size,
    ...cover,
    bottom,
  });

  const tiles = engineName === 'china' ? maps.chinaTiles : maps.globalTiles;
  const datum = usesGoogle || !tiles ? 'wgs84' : tiles.datum;
  const { lat, lon } = placeOf(scene, current.centre);
  const engine = useMemo(
    () => engineFor(datum, { lat, lon }),
    [datum, lat, lon],
  );
  const isInChina = useMemo(() => isInMainlandChina({ lat, lon }), [lat, lon]);
  const shownScene = useMemo(
    () => inDisplayDatum(scene, engine),
    [scene, engine],
  );
  const shownCamera = { ...current, centre: engine.toDisplay(current.centre) };

  const moveView = useEffectEvent(() => view.current?.moveTo(shownCamera));
  useEffect(() => moveView(), [requested, engine]);
  useFocusEffect(
    useCallback(() => {
      // Google gets another try each time, since the phone may be online by now.
      setGoogleFailed(false);
      return whereabouts.showOwner();
    }, [whereabouts]),
  );

  const onEvent = (event: MapEvent) => {
    if (event.type === 'tiles') {
      setFailedEngine(event.areShown ? null : engineName);
    } else if (event.type === 'cameraMoved') {
      onMoved({ ...event.camera, centre: engine.toWgs84(event.camera.centre) });
    } else {
      onEdit?.({ ...event, at: engine.toWgs84(event.at) });
    }
  };

  const noteOnTiles = () => {
    if (failedEngine === engineName || (wantsGoogle && hasGoogleFailed)) {
      return NO_TILES;
    }
    return usesGoogle ? null : tiles?.attribution ?? NO_SOURCE[engineName];
  };

  const viewProps = {
    ref: view,
    scene: shownScene,
    initialCamera: shownCamera,
    onEvent,
  };
  return (
    <View
      style={[StyleSheet.absoluteFill, { bottom: raisedBy }]}
      onLayout={onLayout}
    >
      {usesGoogle ? (
        <GoogleView
          {...viewProps}
          isSatellite={isInChina}
          onUnavailable={() => setGoogleFailed(true)}
        />
      ) : (
        <LeafletView {...viewProps} tiles={tiles} />
      )}
      <MapLegend
        camera={current}
        note={noteOnTiles()}
        bottom={usesGoogle ? GOOGLE_LOGO_HEIGHT : bottom}
      />
    </View>
  );
};
