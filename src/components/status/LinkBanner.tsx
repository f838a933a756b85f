import { useRoutes } from '../../hooks/routes';
import { useAllow } from '../../hooks/useAllow';
import { useServices } from '../../hooks/useServices';
import type { LinkProblem } from '../../store/selectors';
import { Banner, type BannerProps } from '../common/Banner';

/** Why there is no link to a collar, and the way out. */
export const LinkBanner = ({ problem }: { problem: LinkProblem | null }) => {
  const { access } = useServices();
  const navigation = useRoutes();
  const allowBluetooth = useAllow('bluetooth');
  // Retries flip between the two every 10 s, and a banner that jumps is hard to read.
  const retrying = {
    icon: 'bluetooth-connect',
    title: 'Collar disconnected',
    text: 'Trying again every 10 s. Move closer, or press the collar button.',
  } as const;
  const banners: Record<LinkProblem, Omit<BannerProps, 'tone'>> = {
    disconnected: retrying,
    connecting: { ...retrying, title: 'Connecting to the collar' },
    noCollar: {
      icon: 'link-variant-off',
      title: 'No collar paired',
      text: 'Pair one to see and train your dog.',
      action: { title: 'Pair', onPress: () => navigation.navigate('Pairing') },
    },
    bluetoothOff: {
      icon: 'bluetooth-off',
      title: 'Bluetooth is off',
      text: 'Turn it on to reach the collar.',
      action: { title: 'Open settings', onPress: access.openBluetoothSettings },
    },
    bluetoothDenied: {
      icon: 'bluetooth-off',
      title: 'Bluetooth is not allowed',
      text: 'Allow it for this app to reach the collar.',
      action: { title: 'Allow', onPress: allowBluetooth },
    },
    noBluetooth: {
      icon: 'bluetooth-off',
      title: 'No Bluetooth',
      text: 'This device has no Bluetooth Low Energy, so it cannot reach a collar.',
    },
  };
  return problem && <Banner tone="orange" {...banners[problem]} />;
};
