import type { VirtualTime } from '../virtualTime';
import type { Fault } from './episode';
import type { Random } from './random';
import { count, type Tally } from './tally';

interface Spell {
  untilMs: number;
  /** The share of its chances that the fault takes. */
  share: number;
  random: Random;
}

export type FaultBoard = ReturnType<typeof createFaultBoard>;

/** Which faults are in force. It counts each time that one really strikes. */
export function createFaultBoard(time: VirtualTime, tally: Tally<Fault>) {
  const spells = new Map<Fault, Spell>();
  const untilMs = (fault: Fault) => spells.get(fault)?.untilMs ?? -Infinity;
  const isOn = (fault: Fault, inMs = 0) => time.now() + inMs < untilMs(fault);

  return {
    isOn,
    begin(fault: Fault, forMs: number, random: Random) {
      spells.set(fault, {
        untilMs: Math.max(untilMs(fault), time.now() + forMs),
        share: random.pick([0.1, 0.5, 1]),
        random,
      });
    },
    /** Answers the fault's dice if it strikes this time. */
    strikes(fault: Fault): Random | null {
      const spell = spells.get(fault);
      if (!spell || !isOn(fault) || !spell.random.chance(spell.share)) {
        return null;
      }
      count(tally, fault);
      return spell.random;
    },
    noteStrike: (fault: Fault) => count(tally, fault),
    isClearOf: (faults: readonly Fault[], forMs: number) =>
      faults.every(fault => time.now() - untilMs(fault) >= forMs),
  };
}
