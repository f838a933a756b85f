import { EventEmitter } from 'eventemitter3';
import { createSimulatedCollar } from '../../src/simulator/simulatedCollar';
import { createSimulatedRadio } from '../../src/simulator/simulatedRadio';
import { createSimulatedPhone } from '../simulatedPhone';
import { createVirtualTime } from '../virtualTime';
import type { Fault } from './episode';
import { createFaultBoard } from './faultBoard';
import type { Happenings, Report, RunningApp } from './happenings';
import type { Random } from './random';
import type { Tally } from './tally';

export const UPTIME_WRAP_MS = 2 ** 32;
const DRIFTS = [-50e-6, 0, 50e-6];

const HOMES = [
  { lat: 45, lon: 7 },
  { lat: 39.9, lon: 116.4 },
  { lat: -16.8, lon: 180 },
  { lat: 69.6, lon: 18.9 },
  { lat: 0, lon: -78.5 },
];

export type Stage = ReturnType<typeof createStage>;

/** The world of one episode: a phone, two collars with crystals of their own, and the faults in force. */
export function createStage(
  random: Random,
  faultTally: Tally<Fault>,
  crash: (error: unknown) => void,
) {
  const time = createVirtualTime();
  const collars = ['collar-a', 'collar-b'].map(bleId => {
    const drift = random.pick(DRIFTS);
    const uptimeAtStartMs = random.chance(0.4)
      ? UPTIME_WRAP_MS - random.whole(30_000, 900_000)
      : random.whole(0, UPTIME_WRAP_MS - 1);
    const ticksMs = () => time.now() * (1 + drift);
    return createSimulatedCollar({
      bleId,
      name: bleId,
      ticksMs,
      uptimeAtStartMs,
    });
  });
  const radio = createSimulatedRadio(collars);
  const happenings: Happenings = new EventEmitter();
  return {
    time,
    collars,
    radio,
    happenings,
    crash,
    home: random.pick(HOMES),
    phone: createSimulatedPhone(time, radio),
    faults: createFaultBoard(time, faultTally),
    /** Null while it is dead. */
    app: null as RunningApp | null,
    lastMeasured: null as Report | null,
  };
}
