import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { selectActiveCollar } from '../store/selectors';
import type { AppStore } from '../store/store';

interface SimulatorBadgeProps {
  store: AppStore;
  bleId: string;
}

/** Shows over every screen while the active collar is the simulated one, whatever it was nicknamed. */
export const SimulatorBadge = ({ store, bleId }: SimulatorBadgeProps) => {
  const isActive = useSyncExternalStore(
    listener => store.subscribe(listener),
    () => selectActiveCollar(store.getState())?.bleId === bleId,
  );
  return (
    isActive && (
      <View style={styles.badge}>
        <Text style={styles.text}>Simulated collar</Text>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderRadius: 8,
    backgroundColor: '#FED7AA',
    pointerEvents: 'none',
  },
  text: { color: '#0F172A', fontSize: 11, textTransform: 'uppercase' },
});
