import type { Cancel } from '../ports/clock';
import type { PermissionKind } from '../ports/device';
import { deviceReported } from '../store/slices/device';
import { observe } from '../store/store';
import type { ServiceContext } from './context';

export type Access = ReturnType<typeof createAccess>;

/** Tracks what the phone lets the app do: permissions, the radio, being in front. */
export function createAccess(context: ServiceContext) {
  const { store, permissions, notifier, radio, lifecycle, timeline } = context;
  let radioWatch: Cancel | undefined;

  async function checkPermission(kind: PermissionKind) {
    const answer = await permissions.check(kind);
    // Android's check cannot tell blocked from denied; only a request can.
    const isStillBlocked =
      answer === 'denied' && store.getState().device[kind] === 'blocked';
    if (!isStillBlocked) {
      store.dispatch(deviceReported({ [kind]: answer }));
    }
  }

  function onLifecycle(isForeground: boolean) {
    store.dispatch(deviceReported({ isForeground }));
    timeline.runDue();
  }

  // The owner can revoke anything while the app is away.
  function recheck() {
    void checkPermission('bluetooth');
    void checkPermission('location');
    void notifier
      .isAllowed()
      .then(canNotify => store.dispatch(deviceReported({ canNotify })));
  }

  return {
    start() {
      onLifecycle(lifecycle.isForeground());
      recheck();
      lifecycle.onChange(isForeground => {
        onLifecycle(isForeground);
        if (isForeground) {
          recheck();
        }
      });
      // Touching the radio makes iOS prompt, so it waits until onboarding has asked.
      observe(
        store,
        state => state.device.bluetooth === 'granted',
        isGranted => {
          if (isGranted) {
            radioWatch ??= radio.watchState(state =>
              store.dispatch(deviceReported({ radio: state })),
            );
          }
        },
      );
    },
    async request(kind: PermissionKind) {
      const answer = await permissions.request(kind);
      store.dispatch(deviceReported({ [kind]: answer }));
      return answer;
    },
    async requestNotifications() {
      const canNotify = await notifier.requestPermission();
      store.dispatch(deviceReported({ canNotify }));
      return canNotify;
    },
    openAppSettings: () => permissions.openAppSettings(),
    openBluetoothSettings: () => permissions.openBluetoothSettings(),
  };
}
