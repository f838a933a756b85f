import type { Cancel, Clock } from '../ports/clock';

/**
 * The time that durations are measured in: the monotonic clock, plus the time that the collar's
 * uptime shows the phone to have slept. Deadlines on it are data, so a collar message or an app
 * resume can run them when no timer does.
 */
export interface Timeline {
  now(): number;
  at(time: number, run: () => void): Cancel;
  after(delayMs: number, run: () => void): Cancel;
  addSleep(ms: number): void;
  /** Jumps when the phone sleeps, but also when its clock is set: a hint, never a measure. */
  wallLeadMs(): number;
  runDue(): void;
}

interface Deadline {
  time: number;
  run: () => void;
}

export function createTimeline(clock: Clock): Timeline {
  const deadlines = new Set<Deadline>();
  let sleptMs = 0;
  let timer: { time: number; cancel: Cancel } | null = null;

  const now = () => Math.floor(clock.monotonicMs()) + sleptMs;

  function earliest() {
    let first: Deadline | undefined;
    for (const deadline of deadlines) {
      if (!first || deadline.time < first.time) {
        first = deadline;
      }
    }
    return first;
  }

  function clearTimer() {
    timer?.cancel();
    timer = null;
  }

  // A timer that is set too early costs one idle call, which is cheaper than resetting it per fix.
  function wakeBy(time: number) {
    // One that is overdue may have been lost while the phone was locked.
    if (!timer || time < timer.time || timer.time < now()) {
      const wakeAt = Math.min(time, timer?.time ?? time);
      clearTimer();
      const cancel = clock.setTimer(Math.max(0, wakeAt - now()), () => {
        timer = null;
        runDue();
      });
      timer = { time: Math.max(wakeAt, now()), cancel };
    }
  }

  function runDue() {
    if (timer && timer.time <= now()) {
      clearTimer();
    }
    for (let next = earliest(); next; next = earliest()) {
      if (next.time > now()) {
        wakeBy(next.time);
        return;
      }
      deadlines.delete(next);
      next.run();
    }
  }

  function at(time: number, run: () => void) {
    const deadline = { time, run };
    if (time < Infinity) {
      deadlines.add(deadline);
      wakeBy(time);
    }
    return () => {
      deadlines.delete(deadline);
    };
  }

  return {
    now,
    at,
    after: (delayMs, run) => at(now() + delayMs, run),
    addSleep(ms) {
      sleptMs += ms;
      clearTimer();
      wakeBy(earliest()?.time ?? now());
    },
    wallLeadMs: () => clock.wallMs() - clock.monotonicMs(),
    runDue,
  };
}

/** A deadline that replaces its previous setting. */
export function createSlot(timeline: Timeline) {
  let cancel: Cancel | undefined;
  return {
    at(time: number, run: () => void) {
      cancel?.();
      cancel = timeline.at(time, run);
    },
    after(delayMs: number, run: () => void) {
      this.at(timeline.now() + delayMs, run);
    },
    clear: () => cancel?.(),
  };
}
