import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeepAlive } from '../../ports/notifier';
import { CHANNELS, notificationIn } from './appearance';
import { createInOrder } from './inOrder';

/** iOS wakes the app for each Bluetooth event by its `bluetooth-central` mode. */
const NOTHING_TO_HOLD: KeepAlive = {
  hold: () => Promise.resolve(),
  release() {},
};

function createForegroundService(): KeepAlive {
  const inOrder = createInOrder();
  const taskEndings: (() => void)[] = [];
  let isHeld = false;

  // Android runs JavaScript timers in the background only while such a task is pending.
  notifee.registerForegroundService(
    () => new Promise(end => (isHeld ? taskEndings.push(end) : end())),
  );

  async function showStanding(title: string, body: string) {
    const common = notificationIn(CHANNELS.standing, {
      id: 'standing',
      title,
      body,
    });
    await notifee.createChannel(CHANNELS.standing);
    await notifee.displayNotification({
      ...common,
      android: {
        ...common.android,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
        ],
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      },
    });
  }

  return {
    hold(title, body) {
      isHeld = true;
      return inOrder(() => showStanding(title, body));
    },
    release() {
      isHeld = false;
      taskEndings.splice(0).forEach(end => end());
      inOrder(() => notifee.stopForegroundService()).catch(console.warn);
    },
  };
}

/** Create it as the bundle loads, which is when Notifee needs its task registered. */
export const createPhoneKeepAlive = () =>
  Platform.OS === 'android' ? createForegroundService() : NOTHING_TO_HOLD;
