import { StyleSheet } from 'react-native';
import { radii, sizes, space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  title: string;
  icon?: IconName;
  kind?: 'primary' | 'danger' | 'outlined' | 'plain';
}

export const Button = ({
  title,
  icon,
  kind = 'primary',
  style,
  ...rest
}: ButtonProps) => {
  const { primary, danger, onFill, grey } = usePalette();
  const none = 'transparent';
  const [backgroundColor, borderColor, ink] = rest.disabled
    ? [kind === 'plain' ? none : grey.tint, none, grey.ink]
    : (
        {
          primary: [primary, none, onFill],
          danger: [danger, none, onFill],
          outlined: [none, primary, primary],
          plain: [none, none, primary],
        } as const
      )[kind];
  return (
    <Touchable
      aria-label={title}
      style={[styles.button, { backgroundColor, borderColor }, style]}
      {...rest}
    >
      {icon && <Icon name={icon} colour={ink} size={20} />}
      <AppText variant="strong" colour={ink} isCentred style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  title: { flexShrink: 1 },
});
