import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { DialKeyProps } from './dialKeyProps';

/** Touches stop at the dial, so only a screen reader, switch or keyboard presses a key. */
export const SURFACE_STYLE = { pointerEvents: 'box-only' } as const;

export const DialKey = ({
  trainKey,
  label,
  isSelected,
  isDisabled,
  box,
  children,
}: DialKeyProps) => {
  const { train } = useServices();
  const activate = () => train.activate(trainKey);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={activate}
      onAccessibilityTap={activate}
      style={[styles.key, box]}
    >
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  key: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
