import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';
import { Shell } from './navigation/Shell';
import type { ScreenServices } from './services/screenServices';
import type { AppStore } from './store/store';

interface AppProps {
  store: AppStore;
  services: ScreenServices;
}

export const App = ({ store, services }: AppProps) => (
  <Provider store={store}>
    <ServicesContext value={services}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <SafeAreaProvider>
          <Shell />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  </Provider>
);
