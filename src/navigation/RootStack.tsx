import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { Header } from '../components/common/Header';
import type { StackRoutes } from '../hooks/routes';
import { useAppSelector } from '../hooks/useStore';
import { FenceEditorScreen } from '../screens/fences/FenceEditorScreen';
import { PairingScreen } from '../screens/onboarding/PairingScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { CollarScreen } from '../screens/settings/CollarScreen';
import { HistoryScreen } from '../screens/settings/HistoryScreen';
import { usePalette } from '../theme/palette';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const header = ({
  options,
  route,
  navigation,
  back,
}: NativeStackHeaderProps) => (
  <Header
    title={options.title ?? route.name}
    onBack={back && (() => navigation.goBack())}
  />
);

export const RootStack = () => {
  const { page, isDark } = usePalette();
  const isSetUp = useAppSelector(state => state.settings.onboardingDone);
  const colors = { ...DefaultTheme.colors, background: page };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isDark, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ header }}>
        {isSetUp ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={Tabs}
              options={{ headerShown: false }}
            />
            <Stack.Screen
              name="FenceEditor"
              component={FenceEditorScreen}
              options={({ route }) => ({
                title: route.params?.fenceId ? 'Edit fence' : 'New fence',
                // Swiping back would fight with dragging the map.
                gestureEnabled: false,
              })}
            />
            <Stack.Screen name="Collar" component={CollarScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
          </>
        ) : (
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ headerShown: false }}
          />
        )}
        <Stack.Screen
          name="Pairing"
          navigationKey={String(isSetUp)}
          component={PairingScreen}
          options={{ title: 'Pair a collar' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
