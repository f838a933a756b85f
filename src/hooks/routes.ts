import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<
  'Map' | 'Train' | 'Fences' | 'Settings',
  undefined
>;

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Pairing: undefined;
  FenceEditor: { fenceId?: string } | undefined;
  Collar: { collarId: string };
  History: undefined;
};

export type StackProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export const useRoutes = useNavigation<StackProps<'Tabs'>['navigation']>;
