import { EventEmitter } from 'eventemitter3';
import { v4 as uuid } from 'uuid';
import type { Receipt } from '../collar/session';
import { COMMAND_SPACING_MS } from '../domain/limits';
import { commandPulse, hasIntensity } from '../domain/pulse';
import type { CommandKind } from '../domain/records';
import { selectActiveCollar } from '../store/selectors';
import { commandLog } from '../store/slices/logs';
import {
  commandSent,
  commandSettled,
  trainingChanged,
  type CommandOutcome,
} from '../store/slices/training';
import type { ServiceContext } from './context';
import type { Sender, SendResult } from './sender';

const ACK_WAIT_MS = 2000;

export type CommandRefusal = Exclude<SendResult, 'written'> | 'tooSoon';

export interface TrainFeedback {
  what: CommandOutcome | CommandRefusal | 'holdLonger' | 'holdInterrupted';
  kind: CommandKind;
  intensity: number | null;
}

const outcomeOf = (receipt: Receipt): CommandOutcome => {
  if (receipt === 'writeFailed') {
    return receipt;
  }
  return receipt === 'done' ? 'acknowledged' : 'collarRefused';
};

export type Commands = ReturnType<typeof createCommands>;

/** Sends and logs confirmed manual commands. Screens reach it only through the Train control. */
export function createCommands(
  { store, clock, timeline, haptics }: ServiceContext,
  sender: Sender,
) {
  const feedback = new EventEmitter<{ told: [TrainFeedback] }>();
  let lastSentAt = -Infinity;

  const restMsLeft = () =>
    lastSentAt + COMMAND_SPACING_MS - clock.monotonicMs();

  function endRestWhenDue() {
    if (restMsLeft() > 0) {
      timeline.after(Math.ceil(restMsLeft()), endRestWhenDue);
    } else {
      store.dispatch(trainingChanged({ isResting: false }));
    }
  }

  function issue(kind: CommandKind, level: number) {
    const intensity = hasIntensity(kind) ? level : null;
    const tell = (what: TrainFeedback['what']) =>
      feedback.emit('told', { what, kind, intensity });
    const collar = selectActiveCollar(store.getState());
    if (!collar || restMsLeft() > 0) {
      tell(collar ? 'tooSoon' : 'disconnected');
      return;
    }
    const result = sender.send(commandPulse(kind, level), {
      onReceipt: receipt => settle(outcomeOf(receipt)),
    });
    if (result !== 'written') {
      tell(result);
      return;
    }
    lastSentAt = clock.monotonicMs();
    const id = uuid();
    const sent = { id, kind, intensity };
    const stopWaiting = timeline.after(ACK_WAIT_MS, () => settle('noResponse'));

    function settle(outcome: CommandOutcome) {
      stopWaiting();
      const { recent } = store.getState().training;
      const before = recent.find(command => command.id === id)?.outcome;
      store.dispatch(commandSettled({ id, outcome }));
      if (outcome === 'acknowledged') {
        store.dispatch(commandLog.amended({ id, changes: { acked: true } }));
      } else if (before === 'sent') {
        haptics.buzz('trouble');
      }
      // A late ack of an older command must not read as the answer to a newer one.
      if (recent[0]?.id === id || before === 'sent') {
        tell(outcome);
      }
    }

    haptics.buzz('sent');
    store.dispatch(commandSent({ ...sent, outcome: 'sent' }));
    store.dispatch(
      commandLog.added({
        entry: {
          ...sent,
          collarId: collar.id,
          sentAt: clock.wallMs(),
          acked: false,
        },
      }),
    );
    tell('sent');
    endRestWhenDue();
  }

  return { issue, feedback };
}
