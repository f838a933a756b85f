import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const LOAD_LIMIT_MS = 10_000;

/**
 * Without Play services, or offline on its first run, Google's map reports no error: it just never
 * loads. Answers the function to call when it does.
 */
export function useLoadLimit(onMissed: () => void) {
  const [hasLoaded, setLoaded] = useState(false);
  const miss = useEffectEvent(onMissed);

  useEffect(() => {
    if (hasLoaded) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The map draws nothing in the background, so that time does not count.
    function restart() {
      clearTimeout(timer);
      if (AppState.currentState !== 'background') {
        timer = setTimeout(() => miss(), LOAD_LIMIT_MS);
      }
    }
    restart();
    const changes = AppState.addEventListener('change', restart);
    return () => {
      clearTimeout(timer);
      changes.remove();
    };
  }, [hasLoaded]);

  return () => setLoaded(true);
}
