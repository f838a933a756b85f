import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';
import { AppText } from './AppText';

interface PillProps {
  text: string;
  tone: Tone;
}

export const Pill = ({ text, tone }: PillProps) => (
  <View style={[styles.pill, { backgroundColor: usePalette()[tone].tint }]}>
    <AppText variant="badge" tone={tone}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
});
