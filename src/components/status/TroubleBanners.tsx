import { INTERRUPTED } from '../../domain/wording';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { runNoted } from '../../store/slices/lastRun';
import { Banner } from '../common/Banner';

/** What the owner must know on any screen, though nothing on that screen is at fault. */
export const TroubleBanners = () => {
  const { persistence, access } = useServices();
  const dispatch = useAppDispatch();
  const wasInterrupted = useAppSelector(state => state.lastRun.interrupted);
  const isUnsaved = useAppSelector(state => state.device.hasUnsavedChanges);
  const isMuted = useAppSelector(
    ({ monitor, device }) => monitor.armed && !device.canNotify,
  );
  const needsForeground = useAppSelector(
    ({ monitor, device }) => monitor.armed && !device.canRunInBackground,
  );
  return (
    <>
      {wasInterrupted && (
        <Banner
          icon="shield-off"
          tone="red"
          title={INTERRUPTED.title}
          text={INTERRUPTED.body}
          action={{
            title: 'Dismiss',
            onPress: () => dispatch(runNoted({ interrupted: false })),
          }}
        />
      )}
      {isUnsaved && (
        <Banner
          icon="content-save-alert"
          tone="red"
          title="Changes are not saved"
          text="They will be lost if the app closes. Free some storage on this phone."
          action={{ title: 'Retry', onPress: () => void persistence.flush() }}
        />
      )}
      {isMuted && (
        <Banner
          icon="bell-off"
          tone="orange"
          title="Notifications are off"
          text="This phone will not tell you of an escape or a lost collar."
          action={{ title: 'Open settings', onPress: access.openAppSettings }}
        />
      )}
      {needsForeground && (
        <Banner
          icon="cellphone-remove"
          tone="red"
          title="Keep the app open"
          text="The phone refused background monitoring. Disarm and arm to try again."
        />
      )}
    </>
  );
};
