import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { layout } from './layout';

interface PageProps {
  children: ReactNode;
  /** Stays below the part that scrolls. */
  footer?: ReactNode;
}

export const Page = ({ children, footer }: PageProps) => {
  const { card, border } = usePalette();
  return (
    <View style={layout.fill}>
      <ScrollView
        contentContainerStyle={[layout.column, layout.grow]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View
          style={[styles.bar, { backgroundColor: card, borderColor: border }]}
        >
          <View style={[layout.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: space.xs, paddingVertical: space.sm },
});
