import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { layout } from '../../components/common/layout';
import { Pill } from '../../components/common/Pill';
import { Stepper } from '../../components/common/Stepper';
import { Dialog } from '../../components/modals/Dialog';
import { toast } from '../../components/modals/ToastHost';
import { BatteryLevel } from '../../components/status/BatteryLevel';
import { commandText } from '../../domain/wording';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveCollar, selectLinkProblem } from '../../store/selectors';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { Dial } from './Dial';
import { FEEDBACK } from './feedbackText';
import { RecentCommands } from './RecentCommands';

/** At the smallest size each segment is still 48 points thick. */
const DIAL_SIZE = { min: 204, max: 460, shareOfHeight: 0.48 };

const CollarCard = () => {
  const collar = useAppSelector(selectActiveCollar);
  return (
    collar && (
      <Card style={styles.card}>
        <View style={layout.row}>
          <AppText variant="strong" numberOfLines={1} style={layout.fill}>
            {collar.nickname}
          </AppText>
          {collar.state === 'asleep' && <Pill text="Asleep" tone="blue" />}
          {collar.batteryPct !== null && (
            <BatteryLevel pct={collar.batteryPct} />
          )}
        </View>
        <RecentCommands />
      </Card>
    )
  );
};

export const TrainTab = () => {
  const { train } = useServices();
  const { border } = usePalette();
  const isDisabled = useAppSelector(state => selectLinkProblem(state) !== null);
  const intensities = useAppSelector(state => state.intensities);
  const isShock = useAppSelector(state => state.training.selected === 'shock');
  const confirmation = useAppSelector(state => state.training.confirmation);
  const [{ width, height }, onLayout] = useLayoutSize();

  useEffect(
    () =>
      train.onFeedback(({ what, kind, intensity }) =>
        toast({ detail: commandText(kind, intensity), ...FEEDBACK[what] }),
      ),
    [train],
  );

  const size = Math.max(
    DIAL_SIZE.min,
    Math.min(
      DIAL_SIZE.max,
      width - space.xxl,
      height * DIAL_SIZE.shareOfHeight,
    ),
  );
  const hint = isShock
    ? 'Hold for 1 second to send a shock'
    : 'Choose a command, then press Send';
  const isAsking =
    confirmation === 'askedWaiting' || confirmation === 'askedReady';

  return (
    <View style={layout.fill} onLayout={onLayout}>
      <View style={layout.fill} aria-hidden={isAsking}>
        <ScrollView contentContainerStyle={[layout.column, styles.top]}>
          <CollarCard />
        </ScrollView>
        <View style={[styles.rule, { backgroundColor: border }]} />
        <View style={[layout.column, styles.controls]}>
          <View style={[layout.row, styles.steppers]}>
            {(['vibration', 'shock'] as const).map(kind => (
              <Stepper
                key={kind}
                kind={kind}
                value={intensities[kind]}
                onChange={level => train.setIntensity(kind, level)}
                isDisabled={isDisabled}
              />
            ))}
          </View>
          <Dial size={size} isDisabled={isDisabled} />
          <AppText variant="caption" tone="muted" isCentred isCompact>
            {isDisabled ? 'Off until a collar is connected' : hint}
          </AppText>
        </View>
      </View>
      {isAsking && (
        <Dialog
          icon="flash"
          tone="red"
          title={`Send a shock at intensity ${intensities.shock}?`}
          body="You can confirm after 1 second. This question closes after 10."
          confirm="Send shock"
          canConfirm={confirmation === 'askedReady'}
          onAnswer={isConfirmed =>
            isConfirmed ? train.confirmShock() : train.cancel()
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  top: { paddingVertical: space.md },
  rule: { height: StyleSheet.hairlineWidth },
  card: { gap: space.sm, paddingVertical: space.md },
  controls: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  steppers: { alignSelf: 'stretch' },
});
