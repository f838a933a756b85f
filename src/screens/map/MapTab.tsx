import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { layout } from '../../components/common/layout';
import { toast } from '../../components/modals/ToastHost';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { selectLastFix, selectMapEngine } from '../../store/selectors';
import { preferencesChanged } from '../../store/slices/preferences';
import { sizes, space } from '../../theme/metrics';
import { LiveMap } from './LiveMap';
import { StatusRow } from './StatusRow';
import { WatchCard } from './WatchCard';

const STATUS_ROW_HEIGHT = 56;
const BUTTON_STACK_HEIGHT = 2 * (sizes.roundButton + space.sm);

export const MapTab = () => {
  const store = useAppStore();
  const otherEngine =
    useAppSelector(selectMapEngine) === 'china' ? 'global' : 'china';
  const [centrings, setCentrings] = useState(0);
  const [card, onCardLayout] = useLayoutSize();
  const [tab, onTabLayout] = useLayoutSize();
  const isCramped =
    tab.height - card.height < STATUS_ROW_HEIGHT + BUTTON_STACK_HEIGHT;

  const centreOnDog = () =>
    selectLastFix(store.getState())
      ? setCentrings(centrings + 1)
      : toast({
          icon: 'crosshairs-question',
          tone: 'orange',
          title: 'No position yet',
          detail: 'Take the collar outdoors and press its button.',
        });

  const engineName = otherEngine === 'china' ? 'China' : 'global';
  const switchEngine = () => {
    store.dispatch(preferencesChanged({ mapEngine: otherEngine }));
    toast({
      icon: 'layers',
      tone: 'blue',
      title: `Using the ${engineName} map`,
    });
  };

  return (
    <View style={layout.fill} onLayout={onTabLayout}>
      {card.height > 0 && (
        <LiveMap
          centrings={centrings}
          cover={{
            top: STATUS_ROW_HEIGHT,
            right: sizes.roundButton + space.lg,
            bottom: card.height,
          }}
        />
      )}
      <StatusRow />
      <View
        style={[
          styles.buttons,
          isCramped && layout.row,
          { bottom: card.height + space.sm },
        ]}
      >
        <IconButton
          isFloating
          icon="layers"
          label={`Switch to the ${engineName} map`}
          onPress={switchEngine}
        />
        <IconButton
          isFloating
          icon="crosshairs-gps"
          label="Centre on dog"
          onPress={centreOnDog}
        />
      </View>
      <View style={styles.card} onLayout={onCardLayout}>
        <WatchCard />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: space.lg, gap: space.sm },
  card: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '62%',
    padding: space.lg,
    paddingTop: 0,
  },
});
