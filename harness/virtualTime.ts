import type { Cancel } from '../src/ports/clock';

/** Lets every pending promise continuation run. */
export const settle = () => new Promise<void>(resolve => setImmediate(resolve));

export type VirtualTime = ReturnType<typeof createVirtualTime>;

/** True time in milliseconds, which passes only when told to. */
export function createVirtualTime(startMs = 0) {
  let now = startMs;
  /** Latest first, so that the next one is popped. */
  const timers: { at: number; run: () => void }[] = [];

  async function advanceTo(target: number) {
    await settle();
    for (
      let next = timers.at(-1);
      next && next.at <= target;
      next = timers.at(-1)
    ) {
      timers.pop();
      now = Math.max(now, next.at);
      next.run();
      await settle();
    }
    now = Math.max(now, target);
  }

  function after(delayMs: number, run: () => void): Cancel {
    const timer = { at: now + delayMs, run };
    const firstSooner = timers.findIndex(({ at }) => at <= timer.at);
    timers.splice(firstSooner < 0 ? timers.length : firstSooner, 0, timer);
    return () => {
      const index = timers.indexOf(timer);
      if (index >= 0) {
        timers.splice(index, 1);
      }
    };
  }

  return {
    now: () => now,
    after,
    sleep: (ms: number) => new Promise<void>(resolve => after(ms, resolve)),
    advanceTo,
    advance: (ms: number) => advanceTo(now + ms),
  };
}
