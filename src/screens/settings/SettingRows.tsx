import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { layout } from '../../components/common/layout';
import { Touchable } from '../../components/common/Touchable';
import { radii, SOFT_SHADOW, space } from '../../theme/metrics';
import { FIXED, usePalette } from '../../theme/palette';

export const Group = ({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) => (
  <View style={layout.stack}>
    <AppText variant="badge" tone="muted" role="heading" style={styles.label}>
      {label}
    </AppText>
    <Card style={styles.group}>{children}</Card>
  </View>
);

interface WordsProps {
  title: string;
  subtitle?: string;
  isDanger?: boolean;
}

const Words = ({ title, subtitle, isDanger }: WordsProps) => (
  <View style={styles.words}>
    <AppText variant="strong" tone={isDanger ? 'red' : 'text'}>
      {title}
    </AppText>
    {subtitle !== undefined && (
      <AppText variant="secondary" tone="muted">
        {subtitle}
      </AppText>
    )}
  </View>
);

export const BlockRow = ({
  children,
  ...words
}: WordsProps & { children?: ReactNode }) => (
  <View style={[layout.stack, styles.row]}>
    <Words {...words} />
    {children}
  </View>
);

export const LinkRow = ({
  onPress,
  ...words
}: WordsProps & { onPress: () => void }) => (
  <Touchable onPress={onPress} style={[layout.row, styles.row]}>
    <Words {...words} />
    <Icon name="chevron-right" colour={usePalette().outline} />
  </Touchable>
);

interface SwitchRowProps extends WordsProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes it one large, labelled target. */
export const SwitchRow = ({ isOn, onChange, ...words }: SwitchRowProps) => {
  const { primary, outline } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <Words {...words} />
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? primary : outline },
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  label: { marginLeft: space.xs },
  group: { paddingVertical: space.xs },
  row: { paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  track: { width: 48, padding: 3, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: FIXED.white,
    boxShadow: SOFT_SHADOW,
  },
});
