import type { Clock } from '../src/ports/clock';
import type { Radio, RadioConnection } from '../src/ports/radio';
import { settle, type VirtualTime } from './virtualTime';

export type PhoneProcess = ReturnType<typeof createPhoneProcess>;

/** One run of the app's JavaScript, which the OS can freeze, doze, starve of timers or kill. */
export function createPhoneProcess(time: VirtualTime, wallMs: () => number) {
  const startedAt = time.now();
  const connections = new Set<RadioConnection>();
  const backlog: (() => void)[] = [];
  let phase: 'running' | 'frozen' | 'dead' = 'running';
  let dozingSince: number | null = null;
  let dozedMs = 0;
  let thawsAt = -Infinity;
  let areTimersStalled = false;

  const monotonicMs = () => (dozingSince ?? time.now()) - startedAt - dozedMs;

  /** Runs now, or when the process thaws, or never if it is dead. */
  function deliver(task: () => void) {
    if (phase === 'running') {
      task();
    } else if (phase === 'frozen') {
      backlog.push(task);
    }
  }

  const gated =
    <Args extends unknown[]>(listener: (...args: Args) => void) =>
    (...args: Args) =>
      deliver(() => listener(...args));

  const whenRunning = <Value>(work: Promise<Value>) =>
    new Promise<Value>((resolve, reject) => {
      work.then(gated(resolve), gated(reject));
    });

  const clock: Clock = {
    wallMs,
    monotonicMs,
    setTimer(delayMs, run) {
      const dueAt = monotonicMs() + delayMs;
      let isCancelled = false;
      const fire = gated(() => {
        if (isCancelled) {
          return;
        }
        if (monotonicMs() < dueAt) {
          cancel = time.after(dueAt - monotonicMs(), fire);
        } else if (!areTimersStalled) {
          run();
        }
      });
      let cancel = time.after(delayMs, fire);
      return () => {
        isCancelled = true;
        cancel();
      };
    },
  };

  function thaw() {
    if (phase === 'frozen' && time.now() >= thawsAt) {
      dozedMs += time.now() - (dozingSince ?? time.now());
      dozingSince = null;
      phase = 'running';
      backlog.splice(0).forEach(deliver);
    }
  }

  return {
    clock,
    deliver,
    gated,
    whenRunning,
    isRunning: () => phase === 'running',

    /** The radio as this process sees it. */
    hear: (radio: Radio): Radio => ({
      watchState: listener => radio.watchState(gated(listener)),
      scan: (service, onAdvert, onFailure) =>
        radio.scan(service, gated(onAdvert), gated(onFailure)),
      connect(bleId, options) {
        const onLost = gated(() => options.onLost());
        const connection = radio.connect(bleId, { ...options, onLost });
        connections.add(connection);
        return {
          opened: whenRunning(connection.opened),
          read: characteristic => whenRunning(connection.read(characteristic)),
          write: (characteristic, bytes) =>
            whenRunning(connection.write(characteristic, bytes)),
          subscribe: (characteristic, listener) =>
            connection.subscribe(characteristic, gated(listener)),
          close() {
            connections.delete(connection);
            connection.close();
          },
        };
      },
    }),

    /** What arrives meanwhile comes in a burst afterwards. While dozing, the monotonic clock stops too. */
    freeze(ms: number, isDozing = false) {
      if (phase !== 'dead') {
        phase = 'frozen';
        dozingSince ??= isDozing ? time.now() : null;
        thawsAt = Math.max(thawsAt, time.now() + ms);
        time.after(ms, thaw);
      }
    },
    /** Timers that fall due while stalled never run, as on a locked phone. */
    stallTimers(isStalled = true) {
      areTimersStalled = isStalled;
    },
    async kill() {
      await settle();
      phase = 'dead';
      connections.forEach(connection => connection.close());
    },
  };
}
