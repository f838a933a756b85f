import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../components/common/layout';
import { DialogHost } from '../components/modals/DialogHost';
import { ToastHost } from '../components/modals/ToastHost';
import { AlarmBar } from '../components/status/AlarmBar';
import { TroubleBanners } from '../components/status/TroubleBanners';
import { useAppSelector } from '../hooks/useStore';
import { OpeningScreen } from '../screens/onboarding/OpeningScreen';
import { usePalette } from '../theme/palette';
import { RootStack } from './RootStack';

/** What surrounds every screen. Dialogs and toasts sit below the alarm bar, so they never cover Stop. */
export const Shell = () => {
  const { card, page, isDark } = usePalette();
  const isOpen = useAppSelector(state => state.device.storage.is === 'open');
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <SafeAreaView style={[layout.fill, { backgroundColor: card }]}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <AlarmBar />
        <TroubleBanners />
        <View style={[layout.fill, { backgroundColor: page }]}>
          <DialogHost>{isOpen ? <RootStack /> : <OpeningScreen />}</DialogHost>
          <ToastHost />
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};
