import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** The timeline's time. Renders again at each whole second after `since`, unless that is null. */
export function useNow(since: number | null) {
  const { clock, timeline } = useServices();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (since !== null) {
      return clock.setTimer(1000 - ((timeline.now() - since) % 1000), tick);
    }
  }, [clock, timeline, since, ticks]);
  return timeline.now();
}
