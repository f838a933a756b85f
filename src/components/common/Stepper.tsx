import { StyleSheet, View } from 'react-native';
import { INTENSITY } from '../../domain/limits';
import type { Intensities } from '../../domain/records';
import { COMMAND_LABEL } from '../../domain/wording';
import { radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface StepperProps {
  kind: keyof Intensities;
  value: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export const Stepper = ({
  kind,
  value,
  onChange,
  isDisabled,
}: StepperProps) => {
  const { card, border } = usePalette();
  return (
    <View
      role="group"
      aria-label={`${COMMAND_LABEL[kind]} intensity`}
      style={styles.stepper}
    >
      <AppText
        variant="badge"
        tone={kind === 'shock' ? 'red' : 'muted'}
        isCentred
        isCompact
      >
        {COMMAND_LABEL[kind]}
      </AppText>
      <View
        style={[styles.track, { backgroundColor: card, borderColor: border }]}
      >
        <IconButton
          icon="minus"
          label={`Lower ${kind} intensity`}
          disabled={isDisabled || value <= INTENSITY.min}
          onPress={() => onChange(value - 1)}
        />
        <AppText
          variant="title"
          tone={isDisabled ? 'muted' : 'text'}
          aria-live="polite"
          isCentred
          isCompact
          style={layout.fill}
        >
          {value}
        </AppText>
        <IconButton
          icon="plus"
          label={`Raise ${kind} intensity`}
          disabled={isDisabled || value >= INTENSITY.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flex: 1, gap: space.xs },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
