import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  stack: { gap: space.sm },
  /** A padded column that stays readable on a tablet. */
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  grow: { flexGrow: 1 },
});
