import { AppState } from 'react-native';
import type { Lifecycle } from '../ports/device';

/** iOS's `inactive` (a call, Control Centre) counts as away, so that it cancels a shock hold. */
const isForeground = () => AppState.currentState === 'active';

export const phoneLifecycle: Lifecycle = {
  isForeground,
  onChange(listener) {
    const changes = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => changes.remove();
  },
};
