import { StyleSheet, View } from 'react-native';
import { MARKER_RING_COLOUR } from '../scene';

interface DotProps {
  colour: string;
  size: number;
}

export const Dot = ({ colour, size }: DotProps) => (
  <View
    style={[styles.dot, { width: size, height: size, backgroundColor: colour }]}
  />
);

const styles = StyleSheet.create({
  dot: { borderRadius: 999, borderWidth: 3, borderColor: MARKER_RING_COLOUR },
});
