import { format } from 'date-fns/format';
import { CollarFacts } from '../../components/collar/CollarFacts';
import { NicknameForm } from '../../components/collar/NicknameForm';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { useAsk } from '../../components/modals/DialogHost';
import { toast } from '../../components/modals/ToastHost';
import { isConnected } from '../../domain/monitor/state';
import type { StackProps } from '../../hooks/routes';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { collarRenamed } from '../../store/slices/collars';

export const CollarScreen = ({ navigation, route }: StackProps<'Collar'>) => {
  const { ownerData } = useServices();
  const store = useAppStore();
  const ask = useAsk();
  const collar = useAppSelector(state =>
    state.collars.find(({ id }) => id === route.params.collarId),
  );
  if (!collar) {
    return null;
  }
  const { id, isActive, lastSeenAt } = collar;
  const isArmed = () => store.getState().monitor.armed;

  const rename = (nickname: string) => {
    store.dispatch(collarRenamed({ id, nickname }));
    toast({ icon: 'check-circle', tone: 'green', title: 'Renamed' });
  };
  const switchTo = async () => {
    const isConfirmed =
      !isArmed() ||
      (await ask({
        icon: 'swap-horizontal',
        tone: 'orange',
        title: `Switch to ${collar.nickname}?`,
        body: 'Monitoring will be disarmed, and the other dog will no longer be watched.',
        confirm: 'Switch',
      }));
    if (isConfirmed) {
      ownerData.switchCollar(id);
      navigation.goBack();
    }
  };
  const forget = async () => {
    const isConfirmed = await ask({
      icon: 'link-variant-off',
      tone: 'red',
      title: `Forget ${collar.nickname}?`,
      body: `${
        isActive && isArmed() ? 'Monitoring will be disarmed. ' : ''
      }Its positions and history are deleted too.`,
      confirm: 'Forget',
    });
    if (isConfirmed) {
      navigation.goBack();
      ownerData.forgetCollar(id);
    }
  };

  return (
    <Page>
      <CollarFacts {...collar} />
      {!isConnected(collar.state) && lastSeenAt !== null && (
        <AppText variant="secondary" tone="muted">
          Last connected {format(lastSeenAt, 'd MMM yyyy, HH:mm')}
        </AppText>
      )}
      <NicknameForm initial={collar.nickname} button="Rename" onSave={rename} />
      {!isActive && (
        <Button
          title="Use this collar"
          kind="outlined"
          onPress={() => void switchTo()}
        />
      )}
      <Button
        title="Forget collar"
        kind="danger"
        onPress={() => void forget()}
      />
    </Page>
  );
};
