import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type MapPressEvent,
  type MapStyleElement,
} from 'react-native-maps';
import { toGoogleCamera, toLatLon } from './google/conversions';
import { DogOnMap } from './google/DogOnMap';
import { Dot } from './google/Dot';
import { DrawnMarker } from './google/DrawnMarker';
import { FenceOutline } from './google/FenceOutline';
import { useLoadLimit } from './google/useLoadLimit';
import { OWNER_COLOUR, type Camera, type GoogleViewProps } from './scene';

const MOVE_MS = 300;
/** On iOS a tap on a place's label never reaches the map. */
const NO_PLACE_LABELS: MapStyleElement[] = ['poi', 'transit'].map(
  featureType => ({
    featureType,
    elementType: 'labels',
    stylers: [{ visibility: 'off' }],
  }),
);

export const GoogleView = ({
  ref,
  scene: { fence, dog, owner, handles },
  initialCamera,
  isSatellite,
  onEvent,
  onUnavailable,
}: GoogleViewProps) => {
  const map = useRef<MapView>(null);
  const [firstCamera] = useState(() => toGoogleCamera(initialCamera));
  const noteLoaded = useLoadLimit(onUnavailable);
  // Android ignores a move until the map is ready.
  const isReady = useRef(false);
  const earlyMove = useRef<Camera | null>(null);
  const handleColour = fence?.colour ?? OWNER_COLOUR;

  function moveTo(camera: Camera) {
    if (isReady.current) {
      map.current?.animateCamera(toGoogleCamera(camera), { duration: MOVE_MS });
    } else {
      earlyMove.current = camera;
    }
  }

  function onMapReady() {
    isReady.current = true;
    if (earlyMove.current) {
      moveTo(earlyMove.current);
      earlyMove.current = null;
    }
  }

  function onMapLoaded() {
    noteLoaded();
    onEvent({ type: 'tiles', areShown: true });
  }

  function onPress({ nativeEvent }: MapPressEvent) {
    // A marker's press bubbles up here, carrying the marker's position.
    if (nativeEvent.action !== 'marker-press') {
      onEvent({ type: 'tap', at: toLatLon(nativeEvent.coordinate) });
    }
  }

  async function reportCamera() {
    // It rejects if the map has gone meanwhile.
    const camera = await map.current?.getCamera().catch(() => null);
    if (camera?.zoom !== undefined) {
      const centre = toLatLon(camera.center);
      onEvent({ type: 'cameraMoved', camera: { centre, zoom: camera.zoom } });
    }
  }

  useImperativeHandle(ref, () => ({ moveTo }));

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={isSatellite ? 'satellite' : 'standard'}
      customMapStyle={NO_PLACE_LABELS}
      initialCamera={firstCamera}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={onMapReady}
      onMapLoaded={onMapLoaded}
      onPress={onPress}
      onLongPress={({ nativeEvent }) =>
        onEvent({ type: 'longPress', at: toLatLon(nativeEvent.coordinate) })
      }
      onRegionChangeComplete={() => void reportCamera()}
    >
      {fence && <FenceOutline {...fence} />}
      {owner && (
        <DrawnMarker at={owner} zIndex={1}>
          <Dot colour={OWNER_COLOUR} size={18} />
        </DrawnMarker>
      )}
      {dog && <DogOnMap {...dog} />}
      {handles.map((at, index) => (
        <DrawnMarker
          key={index}
          at={at}
          look={handleColour}
          zIndex={3}
          draggable
          onDragEnd={({ nativeEvent }) =>
            onEvent({
              type: 'handleDropped',
              index,
              at: toLatLon(nativeEvent.coordinate),
            })
          }
        >
          <View style={styles.grip} collapsable={false}>
            <Dot colour={handleColour} size={20} />
          </View>
        </DrawnMarker>
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({
  grip: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
