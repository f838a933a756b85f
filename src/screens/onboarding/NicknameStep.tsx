import { Callout } from '../../components/common/Banner';
import { Page } from '../../components/common/Page';
import { CollarFacts } from '../../components/collar/CollarFacts';
import { NicknameForm } from '../../components/collar/NicknameForm';
import type { Inspected } from '../../services/pairing';

interface NicknameStepProps {
  collar: Inspected;
  onSave: (nickname: string) => void;
}

export const NicknameStep = ({ collar, onSave }: NicknameStepProps) => (
  <Page>
    <Callout
      icon="check-circle"
      tone="green"
      text="Connected. Name the collar after the dog who wears it."
    />
    <CollarFacts {...collar} />
    <NicknameForm initial="" button="Save collar" onSave={onSave} />
  </Page>
);
