import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** The timeline's time. Renders again at each whole second after `since`, unless that is null. */
export function useNow(since: number | null) {
  const { clock, timeline } = useServices();
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (since === null) {
      return;
    }
    // Each tick sets the next itself, so a slow render cannot make it skip a second.
    const atNextSecond = () =>
      clock.setTimer(1000 - ((timeline.now() - since) % 1000), () => {
        cancel = atNextSecond();
        render();
      });
    let cancel = atNextSecond();
    return () => cancel();
  }, [clock, timeline, since]);
  return timeline.now();
}
