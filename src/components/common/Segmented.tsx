import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly (readonly [Value, string])[];
  value: Value;
  onChange: (value: Value) => void;
}

export const Segmented = <Value,>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) => {
  const { grey, primary, onFill } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: grey.tint }]}
    >
      {options.map(([option, title]) => (
        <Touchable
          key={title}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            option === value && { backgroundColor: primary },
          ]}
        >
          <AppText
            variant="label"
            colour={option === value ? onFill : grey.ink}
            isCentred
          >
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radii.control },
  option: {
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: radii.control - 2,
  },
});
