import { useEffect, useEffectEvent, useRef } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  type View,
} from 'react-native';

/** Moves the screen reader to the dialog whose ref it answers, and lets Back dismiss it. */
export function useDialogKeys(onDismiss: () => void) {
  const box = useRef<View>(null);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    if (box.current) {
      AccessibilityInfo.sendAccessibilityEvent(box.current, 'focus');
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, []);
  return box;
}
