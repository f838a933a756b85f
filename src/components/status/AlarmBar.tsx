import { StyleSheet, View } from 'react-native';
import { chipText, WITHHELD_TEXT } from '../../domain/wording';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { radii, space } from '../../theme/metrics';
import { FIXED } from '../../theme/palette';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';

export const AlarmBar = () => {
  const { monitoring } = useServices();
  const startedAt = useAppSelector(state => state.monitor.alarmStartedAt);
  const withheld = useAppSelector(state => state.monitor.shockWithheld);
  const now = useNow(startedAt);
  if (startedAt === null) {
    return null;
  }
  return (
    <View testID="alarm-bar" style={[layout.row, styles.bar]}>
      <Icon name="alarm-light" colour={FIXED.white} />
      <View style={layout.fill}>
        <AppText
          variant="strong"
          colour={FIXED.white}
          role="timer"
          isCompact
          style={styles.digits}
        >
          {chipText('alarm', startedAt, now)}
        </AppText>
        {withheld && (
          <AppText
            variant="caption"
            colour={FIXED.white}
            aria-live="polite"
            isCompact
          >
            {WITHHELD_TEXT[withheld]}
          </AppText>
        )}
      </View>
      <Touchable onPress={monitoring.stop} style={styles.stop}>
        <AppText variant="strong" colour={FIXED.alarm} isCompact>
          Stop
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { padding: 6, paddingLeft: space.md, backgroundColor: FIXED.alarm },
  digits: { fontVariant: ['tabular-nums'] },
  stop: {
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
    backgroundColor: FIXED.white,
  },
});
