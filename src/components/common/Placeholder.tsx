import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export const Placeholder = ({
  icon,
  title,
  text,
  children,
}: PlaceholderProps) => (
  <View style={styles.placeholder}>
    <Icon name={icon} colour={usePalette().grey.mark} size={80} />
    <AppText variant="heading" role="heading" isCentred>
      {title}
    </AppText>
    {text !== undefined && (
      <AppText tone="muted" isCentred>
        {text}
      </AppText>
    )}
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: 288,
  },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});
