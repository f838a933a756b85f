import { useEffect } from 'react';
import type { GoogleViewProps } from './scene';

/** react-native-maps has no browser build, so the Leaflet view takes over. */
export const GoogleView = ({ onUnavailable }: GoogleViewProps) => {
  useEffect(onUnavailable, [onUnavailable]);
  return null;
};
