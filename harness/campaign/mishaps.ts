import type { AppLife } from './appLife';
import type { Act, Fault } from './episode';
import type { Random } from './random';
import type { Stage } from './stage';

const YEAR_MS = 365 * 86_400_000;

/**
 * Starts a fault. Most only go on the board, where the radio, the storage and the dog find them;
 * the ones here also change the stage.
 */
export function createMishaps(stage: Stage, life: AppLife) {
  const { time, faults, collars, radio, phone } = stage;
  let isFitful = false;

  const afterSpell = (fault: Fault, forMs: number, restore: () => void) =>
    time.after(forMs, () => !faults.isOn(fault) && restore());
  const setInRange = (isInRange: boolean) =>
    collars.forEach(collar => collar.setInRange(isInRange));

  function flap(random: Random, isInRange: boolean) {
    const isOver = !faults.isOn('linkFlaps');
    setInRange((isInRange || isOver) && !faults.isOn('outOfRange'));
    if (!isOver) {
      const holdMs = Math.round(random.spread([200, 15_000]));
      time.after(
        holdMs,
        () => faults.isOn('linkFlaps') && flap(random, !isInRange),
      );
    }
  }

  function freeze(forMs: number, isDozing: boolean) {
    if (stage.app?.process.isRunning()) {
      stage.happenings.emit('halted');
    }
    stage.app?.process.freeze(forMs, isDozing);
  }

  /** A locked phone holds no wake lock, so it sleeps between one message and the next. */
  function dozeOnAndOff(random: Random) {
    const dozeMs = random.whole(50, 950);
    isFitful = faults.isOn('fitfulSleep', dozeMs);
    if (isFitful) {
      freeze(dozeMs, true);
      time.after(dozeMs + random.whole(10, 300), () => dozeOnAndOff(random));
    }
  }

  const effects: Partial<Record<Fault, Act>> = {
    outOfRange(forMs) {
      setInRange(false);
      afterSpell('outOfRange', forMs, () => setInRange(true));
    },
    linkFlaps(forMs, random) {
      flap(random, false);
      afterSpell('linkFlaps', forMs, () => flap(random, true));
    },
    bluetoothOff(forMs) {
      radio.setState('off');
      afterSpell('bluetoothOff', forMs, () => radio.setState('on'));
    },
    reboot: () => collars.forEach(collar => collar.reboot()),
    freeze: forMs => freeze(forMs, false),
    doze: forMs => freeze(forMs, true),
    fitfulSleep: (_, random) => isFitful || dozeOnAndOff(random),
    stalledTimers(forMs) {
      phone.setForeground(false);
      stage.app?.process.stallTimers();
      afterSpell('stalledTimers', forMs, () => {
        stage.app?.process.stallTimers(false);
        phone.setForeground(true);
      });
    },
    clockChange(_, random) {
      phone.wallShiftMs =
        random.pick([-1, 1]) * Math.round(random.spread([1000, YEAR_MS]));
    },
  };

  return (fault: Fault, forMs: number, random: Random) => {
    if (fault === 'kill') {
      life.kill(forMs);
      return;
    }
    faults.begin(fault, forMs, random);
    const effect = effects[fault];
    if (effect) {
      faults.noteStrike(fault);
      effect(forMs, random);
    }
  };
}
