import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { layout } from '../../components/common/layout';
import { BatteryLevel } from '../../components/status/BatteryLevel';
import type { Chip } from '../../domain/monitor/status';
import { chipText } from '../../domain/wording';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveCollar } from '../../store/selectors';
import { radii, SOFT_SHADOW, space } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';

const CHIP_LOOK: Record<Chip, [Tone, IconName]> = {
  disconnected: ['grey', 'bluetooth-off'],
  asleep: ['blue', 'sleep'],
  noFix: ['orange', 'crosshairs-question'],
  alarm: ['red', 'alarm-light'],
  outside: ['orange', 'alert'],
  inside: ['green', 'check-circle'],
  noFence: ['grey', 'fence'],
};

export const StatusRow = () => {
  const palette = usePalette();
  const chip = useAppSelector(state => state.monitor.chip);
  const alarmStartedAt = useAppSelector(state => state.monitor.alarmStartedAt);
  const batteryPct = useAppSelector(
    state => selectActiveCollar(state)?.batteryPct ?? null,
  );
  const now = useNow(alarmStartedAt);
  const [tone, icon] = CHIP_LOOK[chip];
  return (
    <View style={[layout.row, styles.row]}>
      <View
        style={[
          styles.plate,
          layout.shrink,
          { backgroundColor: palette[tone].tint },
        ]}
      >
        <Icon name={icon} colour={palette[tone].ink} size={18} />
        <AppText
          testID="chip"
          variant="label"
          tone={tone}
          isCompact
          style={styles.chip}
        >
          {chipText(chip, alarmStartedAt, now)}
        </AppText>
      </View>
      {batteryPct !== null && (
        <View style={[styles.plate, { backgroundColor: palette.card }]}>
          <BatteryLevel pct={batteryPct} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    marginHorizontal: space.lg,
    marginTop: space.md,
    pointerEvents: 'none',
  },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    boxShadow: SOFT_SHADOW,
  },
  chip: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
