import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, space, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  fault?: string;
}

export const TextField = ({ label, fault, ...rest }: TextFieldProps) => {
  const { card, text, outline, danger } = usePalette();
  const borderColor = fault === undefined ? outline : danger;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        style={[
          styles.input,
          { backgroundColor: card, color: text, borderColor },
        ]}
        {...rest}
      />
      {fault !== undefined && (
        <AppText variant="secondary" tone="red" role="alert">
          {fault}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.strong.fontSize,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
