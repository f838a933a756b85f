import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, sizes } from '../../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, ...rest }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
