import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/palette';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ICONS = [
  'battery-outline',
  'battery-low',
  'battery-medium',
  'battery-high',
] as const;

export const BatteryLevel = ({ pct }: { pct: number }) => {
  const palette = usePalette();
  const bars = [10, 20, 60].filter(threshold => pct > threshold).length;
  const colour = bars < 2 ? palette.red.ink : palette.text;
  return (
    <View
      accessible
      role="img"
      aria-label={`Collar battery ${pct}%`}
      style={styles.battery}
    >
      <Icon name={ICONS[bars] ?? 'battery'} colour={colour} size={18} />
      <AppText variant="label" colour={colour} isCompact>
        {pct}%
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  battery: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
