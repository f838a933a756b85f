import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Banner';
import { layout } from '../../components/common/layout';
import { Segmented } from '../../components/common/Segmented';
import { Stepper } from '../../components/common/Stepper';
import { TextField } from '../../components/common/TextField';
import type { FenceDraft, reviewDraft } from '../../domain/fenceDraft';
import { RADIUS_FT } from '../../domain/limits';
import { radiusText } from '../../domain/typedInput';
import type { Units } from '../../domain/units';
import { LEVEL_LABEL, RANGE_CAUTION } from '../../domain/wording';
import { sizes } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const SLIDER_STEP_FT = 10;
const SHAPES = [
  ['circle', 'Circle'],
  ['polygon', 'Polygon'],
] as const;
const LEVELS = [
  [1, 'Level 1'],
  [2, 'Level 2'],
  [3, 'Level 3'],
] as const;

interface FenceFieldsProps {
  draft: FenceDraft;
  review: ReturnType<typeof reviewDraft>;
  units: Units;
  onChange: (changes: Partial<FenceDraft>) => void;
}

export const FenceFields = ({
  draft,
  review,
  units,
  onChange,
}: FenceFieldsProps) => {
  const { primary, outline } = usePalette();
  const radiusFt = review.radiusFt ?? RADIUS_FT.min;
  return (
    <>
      <Segmented
        label="Shape"
        options={SHAPES}
        value={draft.shape}
        onChange={shape => onChange({ shape })}
      />
      {draft.shape === 'circle' && (
        <View>
          <TextField
            label={`Radius (${units})`}
            inputMode="decimal"
            value={draft.typedRadius}
            fault={review.radiusFault}
            onChangeText={typedRadius => onChange({ typedRadius })}
          />
          <Slider
            aria-label="Radius slider in feet"
            aria-valuemin={RADIUS_FT.min}
            aria-valuemax={RADIUS_FT.max}
            aria-valuenow={radiusFt}
            minimumValue={RADIUS_FT.min}
            maximumValue={RADIUS_FT.max}
            step={SLIDER_STEP_FT}
            value={radiusFt}
            onValueChange={feet =>
              onChange({ typedRadius: radiusText(feet, units) })
            }
            minimumTrackTintColor={primary}
            maximumTrackTintColor={outline}
            thumbTintColor={primary}
            style={styles.slider}
          />
        </View>
      )}
      <TextField
        label="Name"
        value={draft.name}
        fault={review.nameFault}
        onChangeText={name => onChange({ name })}
      />
      <View style={layout.stack}>
        <AppText variant="label">Alarm level</AppText>
        <Segmented
          label="Alarm level"
          options={LEVELS}
          value={draft.alarmLevel}
          onChange={alarmLevel => onChange({ alarmLevel })}
        />
        <AppText variant="secondary" tone="muted">
          {LEVEL_LABEL[draft.alarmLevel]}
        </AppText>
        {draft.alarmLevel === 3 && (
          <Callout
            icon="flash"
            tone="red"
            text="Level 3 gives your dog a shock every 5 s for up to 3 minutes while it is outside."
          />
        )}
      </View>
      <View style={layout.row}>
        <Stepper
          kind="vibration"
          value={draft.vibrationIntensity}
          isDisabled={draft.alarmLevel < 2}
          onChange={vibrationIntensity => onChange({ vibrationIntensity })}
        />
        <Stepper
          kind="shock"
          value={draft.shockIntensity}
          isDisabled={draft.alarmLevel < 3}
          onChange={shockIntensity => onChange({ shockIntensity })}
        />
      </View>
      <Callout icon="bluetooth" tone="blue" text={RANGE_CAUTION} />
    </>
  );
};

const styles = StyleSheet.create({ slider: { height: sizes.target } });
