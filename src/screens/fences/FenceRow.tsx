import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { layout } from '../../components/common/layout';
import { Pill } from '../../components/common/Pill';
import { Touchable } from '../../components/common/Touchable';
import { useAsk } from '../../components/modals/DialogHost';
import { shapeSummary } from '../../domain/fenceShape';
import type { Fence } from '../../domain/records';
import { LEVEL_LABEL } from '../../domain/wording';
import { useRoutes } from '../../hooks/routes';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { fenceActivated, fenceDeleted } from '../../store/slices/fences';
import { space } from '../../theme/metrics';

export const FenceRow = ({ fence }: { fence: Fence }) => {
  const navigation = useRoutes();
  const store = useAppStore();
  const ask = useAsk();
  const units = useAppSelector(state => state.settings.units);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setOpen] = useState(false);

  const activate = () => {
    swipeable.current?.close();
    store.dispatch(fenceActivated(fence.id));
  };
  const remove = async () => {
    swipeable.current?.close();
    const disarms = fence.isActive && store.getState().monitor.armed;
    const isConfirmed = await ask({
      icon: 'delete',
      tone: 'red',
      title: `Delete ${fence.name}?`,
      body: `${
        disarms ? 'Monitoring will be disarmed. ' : ''
      }This cannot be undone.`,
      confirm: 'Delete',
    });
    if (isConfirmed) {
      store.dispatch(fenceDeleted(fence.id));
    }
  };

  const renderActions = () => (
    <View style={styles.actions} aria-hidden={!isOpen}>
      {!fence.isActive && (
        <Button title="Set active" focusable={isOpen} onPress={activate} />
      )}
      <Button
        title="Delete"
        kind="danger"
        focusable={isOpen}
        onPress={() => void remove()}
      />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableWillOpen={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
    >
      <Card
        stripe={fence.isActive ? 'green' : 'grey'}
        style={[layout.row, styles.card]}
      >
        <Touchable
          style={styles.summary}
          onPress={() =>
            !isOpen && navigation.navigate('FenceEditor', { fenceId: fence.id })
          }
        >
          <View style={layout.wrappingRow}>
            <AppText variant="strong" style={layout.shrink}>
              {fence.name}
            </AppText>
            {fence.isActive && <Pill text="Active" tone="green" />}
          </View>
          <AppText variant="secondary" tone="muted">
            {shapeSummary(fence, units)}
          </AppText>
          <AppText variant="secondary" tone="muted">
            Level {fence.alarmLevel}:{' '}
            {LEVEL_LABEL[fence.alarmLevel].toLowerCase()}
          </AppText>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={`Actions for ${fence.name}`}
          aria-expanded={isOpen}
          onPress={() =>
            isOpen ? swipeable.current?.close() : swipeable.current?.openRight()
          }
        />
      </Card>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  card: { paddingRight: space.xs },
  summary: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    paddingRight: space.xs,
  },
});
