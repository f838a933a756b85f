import { ackCodec, GATT } from '../../src/collar/fencesBle';
import { settle } from '../../harness/virtualTime';
import { openYard } from './yard';

/** Adds the Train control to a yard, with a record of what the owner is shown and feels. */
export function withTrainer(yard) {
  const { train } = yard.services;
  const feedback = [];
  const buzzes = [];
  train.onFeedback(told => feedback.push(told));
  yard.phone.events.on('buzzed', buzz => buzzes.push(buzz));

  function tap(key) {
    train.press(key);
    train.release();
  }

  return {
    ...yard,
    train,
    feedback,
    buzzes,
    tap,
    /** Selects a kind other than shock, and taps Send. */
    async send(kind) {
      tap(kind);
      tap('send');
      await settle();
    },
    async hold(key, ms) {
      train.press(key);
      await yard.wait(ms);
      train.release();
    },
    async ack(frame, result = 'done') {
      const bytes = ackCodec.encode({ sequence: frame.sequence, result });
      yard.collar.events.emit('notified', GATT.ack, bytes);
      await settle();
    },
    told: () => feedback.map(({ what }) => what),
    training: () => yard.state().training,
    outcomes: () => yard.state().training.recent.map(({ outcome }) => outcome),
    acked: () => yard.state().commands.map(({ acked }) => acked),
  };
}

export const openTrainer = async () => withTrainer(await openYard());
