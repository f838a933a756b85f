import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '../components/common/Header';
import { layout } from '../components/common/layout';
import { LinkBanner } from '../components/status/LinkBanner';
import type { TabRoutes } from '../hooks/routes';
import { useAppSelector } from '../hooks/useStore';
import { FencesTab } from '../screens/fences/FencesTab';
import { MapTab } from '../screens/map/MapTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { TrainTab } from '../screens/train/TrainTab';
import { selectLinkProblem } from '../store/selectors';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TabFrame = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => (
  <View style={layout.fill}>
    <Header title={title} />
    <LinkBanner problem={useAppSelector(selectLinkProblem)} />
    {children}
  </View>
);

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const framed: ComponentProps<typeof Tab.Navigator>['layout'] = ({
  state,
  children,
}) => (
  <TabFrame title={state.routeNames[state.index] ?? ''}>{children}</TabFrame>
);

export const Tabs = () => (
  <Tab.Navigator
    tabBar={tabBar}
    layout={framed}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Map" component={MapTab} />
    <Tab.Screen name="Train" component={TrainTab} />
    <Tab.Screen name="Fences" component={FencesTab} />
    <Tab.Screen name="Settings" component={SettingsTab} />
  </Tab.Navigator>
);
