import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { TrainKey } from '../../services/trainControl';
import { keyAt } from './dialGeometry';

/** Turns touches on the dial into presses. Responder events are synchronous, so a press is sent in its own task. */
export function useDialTouch(size: number) {
  const { train } = useServices();
  const [pressed, setPressed] = useState<TrainKey | null>(null);
  // The dial as it was when the finger landed: an alarm bar can resize it mid-hold.
  const touch = useRef({ key: null as TrainKey | null, left: 0, top: 0, size });

  const keyUnder = ({ nativeEvent }: GestureResponderEvent) =>
    keyAt({
      x:
        ((nativeEvent.pageX - touch.current.left) / touch.current.size) * 2 - 1,
      y: ((nativeEvent.pageY - touch.current.top) / touch.current.size) * 2 - 1,
    });
  const lift = useCallback(() => {
    train.release();
    setPressed(null);
  }, [train]);
  const abandon = useCallback(() => {
    train.cancel();
    lift();
  }, [train, lift]);

  useFocusEffect(useCallback(() => abandon, [abandon]));

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      touch.current = {
        key: null,
        left: pageX - locationX,
        top: pageY - locationY,
        size,
      };
      const key = keyUnder(event);
      touch.current.key = key;
      if (key) {
        train.press(key);
        setPressed(key);
      }
    },
    onResponderStart: ({ nativeEvent }) =>
      nativeEvent.touches.length > 1 && train.cancel(),
    onResponderMove: event =>
      keyUnder(event) !== touch.current.key && train.cancel(),
    onResponderRelease: lift,
    onResponderTerminate: abandon,
  };
  return { handlers, pressed };
}
