import { StyleSheet } from 'react-native';
import { radii, sizes, SOFT_SHADOW } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** A round button that floats over a map. */
  isFloating?: boolean;
}

export const IconButton = ({
  icon,
  label,
  isFloating,
  style,
  ...rest
}: IconButtonProps) => {
  const { card, primary, outline } = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isFloating && [styles.floating, { backgroundColor: card }],
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} colour={rest.disabled ? outline : primary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.round },
  floating: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    boxShadow: SOFT_SHADOW,
  },
});
