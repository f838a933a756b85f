import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/common/Button';
import { layout } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Placeholder } from '../../components/common/Placeholder';
import { useAsk } from '../../components/modals/DialogHost';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';

const UNTOUCHED =
  'Nothing has been changed, and your dog is not being watched.';

/** Stands in for the app until the stored data has been read. */
export const OpeningScreen = () => {
  const { persistence } = useServices();
  const ask = useAsk();
  const storage = useAppSelector(state => state.device.storage);
  if (storage.is === 'slow') {
    return (
      <Page>
        <Placeholder
          icon="timer-sand"
          title="Still opening your data"
          text={`${UNTOUCHED} If this goes on, restart the app.`}
        />
      </Page>
    );
  }
  if (storage.is !== 'unreadable') {
    return (
      <ActivityIndicator
        aria-label="Opening"
        size="large"
        style={layout.fill}
      />
    );
  }

  const parts = storage.parts.join('; ');
  const discard = async () => {
    const isConfirmed = await ask({
      icon: 'delete',
      tone: 'red',
      title: 'Delete what cannot be read?',
      body: `This deletes for good: ${parts}. Everything else is kept.`,
      confirm: 'Delete',
    });
    if (isConfirmed) {
      await persistence.discardUnreadable();
    }
  };
  const cause = storage.isFromNewerApp
    ? 'It was saved by a newer version. Update the app to open it.'
    : `Unreadable: ${parts}.`;
  return (
    <Page>
      <Placeholder
        icon="database-alert"
        title="Your saved data could not be read"
        text={`${cause} ${UNTOUCHED}`}
      >
        <Button title="Try again" onPress={() => void persistence.open()} />
        <Button
          title="Continue without it"
          kind="plain"
          onPress={() => void discard()}
        />
      </Placeholder>
    </Page>
  );
};
