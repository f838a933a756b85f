import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, space } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  text: string;
  action?: { title: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A strip across the screen that stays while something is wrong. */
export const Banner = ({
  icon,
  tone,
  title,
  text,
  action,
  style,
}: BannerProps) => {
  const { tint, ink } = usePalette()[tone];
  const isPinned = title !== undefined;
  return (
    <View
      role={isPinned ? 'alert' : undefined}
      style={[layout.row, styles.banner, { backgroundColor: tint }, style]}
    >
      <Icon name={icon} colour={ink} size={20} />
      <View style={styles.words}>
        {isPinned && (
          <AppText variant="label" tone={tone} isCompact>
            {title}
          </AppText>
        )}
        <AppText
          variant={isPinned ? 'caption' : 'secondary'}
          tone={tone}
          isCompact={isPinned}
        >
          {text}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="label"
            tone={tone}
            isCentred
            isCompact
            style={styles.link}
          >
            {action.title}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

/** The same look, set among a page's content. */
export const Callout = (props: BannerProps) => (
  <Banner {...props} style={styles.callout} />
);

const styles = StyleSheet.create({
  banner: { minHeight: sizes.target, paddingHorizontal: space.lg },
  callout: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  words: { flex: 1, paddingVertical: 6 },
  action: { maxWidth: 96 },
  link: { textDecorationLine: 'underline' },
});
