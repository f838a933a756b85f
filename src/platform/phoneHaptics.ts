import { Vibration } from 'react-native';
import type { Buzz, Haptics } from '../ports/device';

/** Milliseconds; a pattern starts with a pause. iOS has only one length of buzz. */
const VIBRATIONS: Record<Buzz, number | number[]> = {
  holdStarted: 20,
  sent: 50,
  trouble: [0, 80, 80, 80],
};

export const phoneHaptics: Haptics = {
  buzz: kind => Vibration.vibrate(VIBRATIONS[kind]),
};
