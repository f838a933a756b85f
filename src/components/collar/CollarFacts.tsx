import type { Collar } from '../../domain/records';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

type CollarFactsProps = Pick<Collar, 'model' | 'firmware' | 'batteryPct'>;

export const CollarFacts = ({
  model,
  firmware,
  batteryPct,
}: CollarFactsProps) => (
  <Card>
    <AppText variant="strong">{model}</AppText>
    <AppText variant="secondary" tone="muted">
      Firmware {firmware} · Battery{' '}
      {batteryPct === null ? 'unknown' : `${batteryPct}%`}
    </AppText>
  </Card>
);
