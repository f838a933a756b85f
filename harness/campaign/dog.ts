import type { Position } from '../../src/collar/fencesBle';
import { movedBy } from '../../src/domain/geo/sphere';
import type { SimulatedCollar } from '../../src/simulator/simulatedCollar';
import { createSimulatedDog } from '../../src/simulator/simulatedDog';
import type { Act, DogAct } from './episode';
import type { Random } from './random';
import type { Stage } from './stage';

/** A dog that wears both collars, so that either can be the active one. */
export function releaseDog(
  stage: Stage,
  dogRandom: Random,
): Record<DogAct, Act> {
  const { time, collars, faults, happenings } = stage;
  const [first] = collars as [SimulatedCollar];
  let plans = 0;

  function misplace(position: Position): Position {
    const jump = faults.strikes('gpsJumps');
    if (!jump) {
      return position;
    }
    const offset = () => jump.pick([-1, 1]) * jump.spread([5, 3000]);
    return { ...position, ...movedBy(position, { x: offset(), y: offset() }) };
  }

  function measure(seen: Position | null) {
    const position = seen && !faults.strikes('noGps') ? misplace(seen) : null;
    stage.lastMeasured = { atMs: time.now(), isAsleep: false, position };
    happenings.emit('measured', stage.lastMeasured);
    const reception = faults.strikes('weakGps') ? 'weak' : 'clear';
    if (reception !== dog.state.reception) {
      dog.setReception(reception);
    }
    return collars.map(collar => collar.measure(position))[0] as Uint8Array;
  }

  const dog = createSimulatedDog(
    {
      ...first,
      measure,
      setAsleep: isAsleep => collars.forEach(c => c.setAsleep(isAsleep)),
      setBattery: pct => collars.forEach(c => c.setBattery(pct)),
    },
    { wallMs: time.now, monotonicMs: time.now, setTimer: time.after },
    stage.home,
    dogRandom.next,
  );
  dog.setMood('roam');

  const take = (mood: 'bolt' | 'home' | 'nap') => () => {
    plans++;
    dog.setMood(mood);
  };

  return {
    bolt: take('bolt'),
    comeHome: take('home'),
    nap: take('nap'),
    paceTheLine(forMs, random) {
      const plan = ++plans;
      const untilMs = time.now() + forMs;
      const turn = (isLeaving: boolean) => {
        if (plan === plans && time.now() < untilMs) {
          dog.setMood(isLeaving ? 'bolt' : 'home');
          time.after(random.whole(6000, 20_000), () => turn(!isLeaving));
        }
      };
      turn(true);
    },
  };
}
