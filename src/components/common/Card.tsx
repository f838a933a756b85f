import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, SOFT_SHADOW, space } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';

interface CardProps extends ViewProps {
  /** The status stripe on its left. */
  stripe?: Tone;
}

export const Card = ({ stripe, style, children, ...rest }: CardProps) => {
  const palette = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: palette.card }, style]}
      {...rest}
    >
      {stripe && (
        <View style={styles.clip}>
          <View
            style={[styles.stripe, { backgroundColor: palette[stripe].mark }]}
          />
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radii.card, boxShadow: SOFT_SHADOW },
  clip: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: { width: 4, height: '100%' },
});
