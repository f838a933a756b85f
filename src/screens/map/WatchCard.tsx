import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { layout } from '../../components/common/layout';
import { Pill } from '../../components/common/Pill';
import type { Watch } from '../../domain/monitor/status';
import { WATCH_TEXT } from '../../domain/wording';
import { useRoutes } from '../../hooks/routes';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveCollar, selectActiveFence } from '../../store/selectors';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useArming } from './useArming';

const WATCH_TONE: Record<Watch, Tone> = {
  off: 'grey',
  on: 'green',
  paused: 'orange',
  waiting: 'orange',
  noLink: 'red',
  blind: 'red',
};

const CreateFencePrompt = () => {
  const navigation = useRoutes();
  return (
    <>
      <View>
        <AppText variant="strong">Draw a safe zone</AppText>
        <AppText variant="secondary" tone="muted">
          Your dog is not watched without one.
        </AppText>
      </View>
      <Button
        title="Create fence"
        icon="plus"
        onPress={() => navigation.navigate('FenceEditor')}
      />
    </>
  );
};

const WatchControls = () => {
  const { monitoring } = useServices();
  const arm = useArming();
  const watch = useAppSelector(state => state.monitor.watch);
  const hasWeakGps = useAppSelector(state => state.monitor.hasWeakGps);
  const isAlarming = useAppSelector(
    state => state.monitor.zoneState === 'alarming',
  );
  const fence = useAppSelector(selectActiveFence);
  const nickname = useAppSelector(state => selectActiveCollar(state)?.nickname);
  const about = fence ? [nickname, fence.name] : ['No active fence'];
  return (
    <>
      <View>
        <AppText
          testID="watch"
          variant="strong"
          tone={WATCH_TONE[watch]}
          aria-live="polite"
          isCompact
        >
          {WATCH_TEXT[watch]}
        </AppText>
        <View style={layout.wrappingRow}>
          <View style={[layout.row, styles.about]}>
            <AppText
              variant="secondary"
              tone="muted"
              numberOfLines={1}
              isCompact
              style={layout.shrink}
            >
              {about.filter(Boolean).join(' · ')}
            </AppText>
            {fence && (
              <Pill
                text={`Level ${fence.alarmLevel}`}
                tone={fence.alarmLevel === 3 ? 'red' : 'blue'}
              />
            )}
          </View>
          {hasWeakGps && <Pill text="Weak GPS signal" tone="orange" />}
        </View>
      </View>
      <View style={styles.buttons}>
        {watch === 'off' ? (
          <Button
            title="Arm"
            onPress={() => void arm()}
            style={styles.button}
          />
        ) : (
          <Button
            title="Disarm"
            kind="outlined"
            onPress={monitoring.disarm}
            style={styles.button}
          />
        )}
        <Button
          title="Stop alarm"
          kind="danger"
          disabled={!isAlarming}
          onPress={monitoring.stop}
          style={styles.button}
        />
      </View>
    </>
  );
};

export const WatchCard = () => {
  const hasFences = useAppSelector(state => state.fences.length > 0);
  const watch = useAppSelector(state => state.monitor.watch);
  return (
    <Card stripe={WATCH_TONE[watch]} style={styles.card}>
      <ScrollView
        contentContainerStyle={layout.stack}
        alwaysBounceVertical={false}
      >
        {hasFences ? <WatchControls /> : <CreateFencePrompt />}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: space.md, paddingLeft: space.lg },
  about: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.xs },
});
