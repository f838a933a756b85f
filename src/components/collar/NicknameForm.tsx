import { useState } from 'react';
import { NICKNAME_LENGTH } from '../../domain/limits';
import { parseName } from '../../domain/typedInput';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface NicknameFormProps {
  initial: string;
  button: string;
  onSave: (nickname: string) => void;
}

export const NicknameForm = ({
  initial,
  button,
  onSave,
}: NicknameFormProps) => {
  const [typed, setTyped] = useState<string | null>(null);
  const { value, fault } = parseName(
    typed ?? initial,
    'Nickname',
    NICKNAME_LENGTH,
  );
  const canSave = value !== undefined && value !== initial;
  const save = () => canSave && onSave(value);
  return (
    <>
      <TextField
        label="Nickname"
        value={typed ?? initial}
        fault={typed === null ? undefined : fault}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button title={button} disabled={!canSave} onPress={save} />
    </>
  );
};
