import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/Icon';
import { layout } from '../../components/common/layout';
import { Placeholder } from '../../components/common/Placeholder';
import { Touchable } from '../../components/common/Touchable';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScanProgress } from '../../services/pairing';
import { selectCanUseRadio } from '../../store/selectors';

interface CollarScanProps {
  /** Why the last attempt to pair failed. */
  fault: string | undefined;
  onChoose: (bleId: string) => void;
}

export const CollarScan = ({ fault, onChoose }: CollarScanProps) => {
  const { pairing } = useServices();
  const canScan = useAppSelector(selectCanUseRadio);
  const [{ found, stage }, setProgress] = useState<ScanProgress>({
    found: [],
    stage: 'scanning',
  });
  const [attempt, setAttempt] = useState(0);
  useEffect(
    () => (canScan ? pairing.scan(setProgress) : undefined),
    [pairing, canScan, attempt],
  );

  if (!canScan) {
    return (
      <Placeholder
        icon="bluetooth-off"
        title="Waiting for Bluetooth"
        text="The search starts as soon as it is available."
      />
    );
  }
  const retry = (
    <Button
      title="Retry"
      kind={found.length > 0 ? 'outlined' : 'primary'}
      onPress={() => setAttempt(attempt + 1)}
    />
  );
  if (stage !== 'scanning' && found.length === 0) {
    const title =
      stage === 'failed'
        ? 'The search could not start. Wait half a minute and retry'
        : 'No collar found. Press the collar button to wake it';
    return (
      <Placeholder icon="magnify-close" title={title}>
        {retry}
      </Placeholder>
    );
  }
  return (
    <>
      <Callout
        icon={fault ? 'alert-circle' : 'gesture-tap-button'}
        tone={fault ? 'red' : 'blue'}
        text={
          fault ??
          'Press the button on the collar, then tap the collar below. The press proves that it is yours.'
        }
      />
      {found.map(({ bleId, name, rssi }) => (
        <Touchable key={bleId} onPress={() => onChoose(bleId)}>
          <Card style={layout.row}>
            <IconDisc name="dog-service" tone="blue" />
            <View style={layout.fill}>
              <AppText variant="strong">{name ?? 'Unnamed collar'}</AppText>
              <AppText variant="secondary" tone="muted">
                Signal {rssi === null ? 'unknown' : `${rssi} dBm`}
              </AppText>
            </View>
          </Card>
        </Touchable>
      ))}
      {stage === 'scanning' ? (
        <ActivityIndicator aria-label="Searching for collars" />
      ) : (
        retry
      )}
    </>
  );
};
