import type { KeyValueStorage } from '../../src/ports/device';
import type { Stage } from './stage';

const USUAL_MS = 5;
const SLOWEST_MS = 20_000;

/** One run's view of the phone's storage. Like the native one, it works in order and a value changes whole or not at all. */
export function createFaultyStorage(
  { time, faults, phone, happenings }: Stage,
  kill: (downMs: number) => void,
): KeyValueStorage {
  let queue: Promise<unknown> = Promise.resolve();
  let isDead = false;
  happenings.once('killed', () => (isDead = true));

  function inTurn<Answer>(work: () => Promise<Answer>) {
    const answer = queue.then(async () => {
      const slow = faults.strikes('slowStorage');
      await time.sleep(
        slow ? Math.round(slow.spread([USUAL_MS, SLOWEST_MS])) : USUAL_MS,
      );
      if (isDead) {
        throw new Error('The process is gone');
      }
      return work();
    });
    queue = answer.catch(() => {});
    return answer;
  }

  const change = (apply: () => Promise<void>) =>
    inTurn(async () => {
      const killer = faults.strikes('killAtWrite');
      const failure = faults.strikes('failedSaves');
      // A write that is cut short or reports failure may still have landed.
      if ((killer ?? failure)?.chance(0.5) ?? true) {
        await apply();
      }
      if (killer) {
        time.after(0, () => kill(killer.whole(100, 20_000)));
        await time.sleep(1);
      }
      if (failure) {
        throw new Error('Disk full');
      }
    });

  return {
    getItem: key =>
      inTurn(() =>
        faults.strikes('failedLoads')
          ? Promise.reject(new Error('Database locked'))
          : phone.storage.getItem(key),
      ),
    setItem: (key, value) => change(() => phone.storage.setItem(key, value)),
    removeItem: key => change(() => phone.storage.removeItem(key)),
    clear: () => change(() => phone.storage.clear()),
  };
}
