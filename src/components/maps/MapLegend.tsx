import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { AppText } from '../common/AppText';
import { scaleFor } from './camera';
import type { Camera } from './scene';

const WIDEST_SCALE = 88;

interface MapLegendProps {
  camera: Camera;
  /** The tiles' credit, or why there are none. */
  note: string | null;
  bottom: number;
}

export const MapLegend = ({ camera, note, bottom }: MapLegendProps) => {
  const palette = usePalette();
  const units = useAppSelector(state => state.settings.units);
  const { width, label } = scaleFor(camera, units, WIDEST_SCALE);
  const plate = [styles.plate, { backgroundColor: palette.card }];
  return (
    <View style={[styles.legend, { bottom }]}>
      <View style={plate} accessible role="img" aria-label={`Scale: ${label}`}>
        <AppText variant="caption" isCompact>
          {label}
        </AppText>
        <View style={[styles.bar, { width, borderColor: palette.text }]} />
      </View>
      {note !== null && (
        <AppText variant="caption" tone="muted" isCompact style={plate}>
          {note}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: space.lg,
    right: 80,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: space.xs,
    marginBottom: space.sm,
    pointerEvents: 'none',
  },
  plate: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.small,
  },
  bar: { height: 5, marginBottom: 2, borderWidth: 2, borderTopWidth: 0 },
});
