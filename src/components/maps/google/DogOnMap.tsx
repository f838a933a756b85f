import { StyleSheet, Text, View } from 'react-native';
import { Circle } from 'react-native-maps';
import { FONT_FAMILY } from '../../../theme/fontFamily';
import {
  ACCURACY_FILL_OPACITY,
  MARKER_RING_COLOUR,
  type DogMarker,
} from '../scene';
import { toLatLng, withOpacity } from './conversions';
import { Dot } from './Dot';
import { DrawnMarker } from './DrawnMarker';

const SIZE = 44;
const HANGING = { x: 0.5, y: 0 };
const LABEL_COLOUR = '#0F172A';

export const DogOnMap = (dog: DogMarker) => {
  const { at, headingDeg, accuracyM, label, colour } = dog;
  return (
    <>
      {accuracyM !== null && (
        <Circle
          center={toLatLng(at)}
          radius={accuracyM}
          strokeColor="transparent"
          fillColor={withOpacity(colour, ACCURACY_FILL_OPACITY)}
        />
      )}
      <DrawnMarker at={at} look={`${colour} ${headingDeg}`} zIndex={2}>
        <View style={styles.box} collapsable={false}>
          {headingDeg !== null && (
            <View
              style={[
                styles.dial,
                { transform: [{ rotate: `${headingDeg}deg` }] },
              ]}
            >
              <View style={[styles.arrow, { borderBottomColor: colour }]} />
            </View>
          )}
          <Dot colour={colour} size={24} />
        </View>
      </DrawnMarker>
      {label !== '' && (
        <DrawnMarker at={at} look={label} anchor={HANGING} zIndex={2}>
          <View style={styles.belowDot} collapsable={false}>
            <Text style={styles.label} numberOfLines={1}>
              {label}
            </Text>
          </View>
        </DrawnMarker>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  box: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dial: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
  },
  arrow: {
    borderWidth: 7,
    borderTopWidth: 0,
    borderBottomWidth: 10,
    borderColor: 'transparent',
  },
  belowDot: { paddingTop: SIZE / 2 },
  label: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: MARKER_RING_COLOUR,
    color: LABEL_COLOUR,
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 12,
  },
});
