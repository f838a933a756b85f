import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import type { TabRoutes } from '../hooks/routes';
import { usePalette } from '../theme/palette';

const TABS: [keyof TabRoutes, IconName][] = [
  ['Map', 'map-marker-radius'],
  ['Train', 'whistle'],
  ['Fences', 'fence'],
  ['Settings', 'cog'],
];

export const TabBar = ({ state, navigation }: BottomTabBarProps) => {
  const { card, border, primary, muted } = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, borderColor: border }]}
    >
      {TABS.map(([name, icon]) => {
        const isActive = state.routeNames[state.index] === name;
        const colour = isActive ? primary : muted;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} colour={colour} />
            <AppText
              variant={isActive ? 'small' : 'caption'}
              colour={colour}
              isCompact
            >
              {name}
            </AppText>
            {isActive && (
              <View style={[styles.underline, { backgroundColor: primary }]} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', minHeight: 56 },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: 40,
    height: 3,
    borderRadius: 2,
  },
});
