import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { FIXED, usePalette, type Tone } from '../../theme/palette';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconDisc, type IconName } from '../common/Icon';
import { layout } from '../common/layout';
import { useDialogKeys } from './useDialogKeys';

export interface Question {
  icon: IconName;
  /** Red makes the confirming button red too. */
  tone: Tone;
  title: string;
  body: string;
  /** Without it the dialog only informs. */
  confirm?: string;
  cancel?: string;
}

interface DialogProps extends Question {
  onAnswer: (isConfirmed: boolean) => void;
  canConfirm?: boolean;
}

/** Drawn in the tree rather than as a Modal, so that the alarm bar and its Stop stay reachable. */
export const Dialog = ({
  icon,
  tone,
  title,
  body,
  confirm,
  cancel = confirm === undefined ? 'OK' : 'Cancel',
  onAnswer,
  canConfirm = true,
}: DialogProps) => {
  const box = useDialogKeys(() => onAnswer(false));
  return (
    <View style={styles.scrim}>
      <View
        ref={box}
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: usePalette().card }]}
      >
        <ScrollView contentContainerStyle={styles.words}>
          <IconDisc name={icon} tone={tone} size={56} />
          <AppText variant="heading" role="heading" isCentred>
            {title}
          </AppText>
          <AppText tone="muted" isCentred>
            {body}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            title={cancel}
            kind={confirm === undefined ? 'primary' : 'outlined'}
            onPress={() => onAnswer(false)}
            style={layout.fill}
          />
          {confirm !== undefined && (
            <Button
              title={confirm}
              kind={tone === 'red' ? 'danger' : 'primary'}
              disabled={!canConfirm}
              onPress={() => onAnswer(true)}
              style={layout.fill}
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: FIXED.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    gap: space.lg,
    padding: radii.dialog,
    borderRadius: radii.dialog,
  },
  words: { alignItems: 'center', gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
});
