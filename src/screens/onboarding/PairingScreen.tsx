import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { layout } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Placeholder } from '../../components/common/Placeholder';
import { toast } from '../../components/modals/ToastHost';
import { LinkBanner } from '../../components/status/LinkBanner';
import type { StackProps } from '../../hooks/routes';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import type { Inspected } from '../../services/pairing';
import { selectRadioProblem } from '../../store/selectors';
import { preferencesChanged } from '../../store/slices/preferences';
import { CollarScan } from './CollarScan';
import { NicknameStep } from './NicknameStep';

const FAULTS = {
  unreachable:
    'Could not connect. Hold the collar next to the phone and try again.',
  notBonded:
    'The collar pairs only just after its button is pressed. Press it, then tap the collar again.',
  unknownVersion:
    'This collar speaks a version of fences_ble that this app does not know. Update the app.',
};

type Stage =
  | { is: 'choosing'; fault?: string }
  | { is: 'connecting' }
  | { is: 'naming'; collar: Inspected };

export const PairingScreen = ({ navigation }: StackProps<'Pairing'>) => {
  const { pairing } = useServices();
  const store = useAppStore();
  const problem = useAppSelector(selectRadioProblem);
  const isSetUp = useAppSelector(state => state.settings.onboardingDone);
  const [stage, setStage] = useState<Stage>({ is: 'choosing' });

  const leave = () =>
    isSetUp
      ? navigation.popTo('Tabs', { screen: 'Map' })
      : store.dispatch(preferencesChanged({ onboardingDone: true }));

  const connect = async (bleId: string) => {
    setStage({ is: 'connecting' });
    const answer = await pairing.inspect(bleId);
    setStage(
      typeof answer === 'string'
        ? { is: 'choosing', fault: FAULTS[answer] }
        : { is: 'naming', collar: { bleId, ...answer } },
    );
  };

  if (stage.is === 'naming') {
    const save = (nickname: string) => {
      const { bleId, ...identity } = stage.collar;
      pairing.save(bleId, identity, nickname);
      if (store.getState().monitor.armed) {
        const detail =
          'Monitoring stays on the other collar. Switch in Settings.';
        toast({
          icon: 'check-circle',
          tone: 'green',
          title: 'Collar added',
          detail,
        });
      }
      leave();
    };
    return <NicknameStep collar={stage.collar} onSave={save} />;
  }

  return (
    <View style={layout.fill}>
      <LinkBanner problem={problem} />
      <Page
        footer={
          isSetUp ? undefined : (
            <Button title="Pair later" kind="plain" onPress={leave} />
          )
        }
      >
        {stage.is === 'connecting' ? (
          <Placeholder
            icon="bluetooth-connect"
            title="Connecting"
            text="If the phone asks to pair, accept."
          >
            <ActivityIndicator aria-label="Connecting" />
          </Placeholder>
        ) : (
          <CollarScan
            fault={stage.fault}
            onChoose={bleId => void connect(bleId)}
          />
        )}
      </Page>
    </View>
  );
};
