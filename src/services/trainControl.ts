import { HOLD_MS, isIntensity } from '../domain/limits';
import { hasIntensity } from '../domain/pulse';
import type { CommandKind, Intensities } from '../domain/records';
import type { Cancel } from '../ports/clock';
import { selectLinkProblem } from '../store/selectors';
import { intensityChosen } from '../store/slices/intensities';
import { trainingChanged, type Confirmation } from '../store/slices/training';
import { observe } from '../store/store';
import type { Commands, TrainFeedback } from './commands';
import type { ServiceContext } from './context';

/** If the app stalls longer than this, the finger may have lifted without it hearing yet. */
const LATEST_HOLD_END_MS = 250;
const ANSWER_WITHIN_MS = 10_000;

export type TrainKey = CommandKind | 'send';

export type TrainControl = ReturnType<typeof createTrainControl>;

/** The rules of the circular control: what a press selects or sends, and what confirms a shock. */
export function createTrainControl(
  { store, clock, haptics }: ServiceContext,
  commands: Commands,
) {
  let isPressed = false;
  let pending: { startedAt: number; cancelTimer: Cancel } | null = null;

  const confirmation = () => store.getState().training.confirmation;
  const elapsedMs = () =>
    clock.monotonicMs() - (pending?.startedAt ?? Infinity);
  const show = (next: Confirmation | null) =>
    store.dispatch(trainingChanged({ confirmation: next }));
  const isUsable = () =>
    selectLinkProblem(store.getState()) === null &&
    store.getState().device.isForeground;

  function tell(what: TrainFeedback['what']) {
    const intensity = store.getState().intensities.shock;
    commands.feedback.emit('told', { what, kind: 'shock', intensity });
  }

  function issue(kind: CommandKind) {
    const { intensities } = store.getState();
    commands.issue(kind, hasIntensity(kind) ? intensities[kind] : 0);
  }

  function cancel() {
    if (pending) {
      pending.cancelTimer();
      pending = null;
      show(null);
    }
  }

  /** Runs once the clock, and not just the timer, says that `ms` have passed since the start. */
  function once(ms: number, run: () => void) {
    if (pending) {
      pending.cancelTimer = clock.setTimer(Math.ceil(ms - elapsedMs()), () =>
        elapsedMs() < ms ? once(ms, run) : run(),
      );
    }
  }

  function begin(stage: Confirmation, afterHold: () => void) {
    pending = { startedAt: clock.monotonicMs(), cancelTimer: () => {} };
    once(HOLD_MS, afterHold);
    show(stage);
  }

  function completeHold() {
    if (elapsedMs() > HOLD_MS + LATEST_HOLD_END_MS) {
      tell('holdInterrupted');
    } else {
      issue('shock');
    }
    cancel();
  }

  /** Selects or sends. Answers whether the key asks for a shock, which it never sends itself. */
  function selectOrSend(key: TrainKey): boolean {
    cancel();
    if (!isUsable()) {
      return false;
    }
    if (key !== 'send') {
      store.dispatch(trainingChanged({ selected: key }));
      return key === 'shock';
    }
    const { selected } = store.getState().training;
    if (selected !== 'shock') {
      issue(selected);
    }
    return selected === 'shock';
  }

  observe(store, isUsable, () => {
    // A control that is disabled or hidden mid-press may never hear the release.
    isPressed = false;
    cancel();
  });
  observe(store, state => state.intensities, cancel);

  return {
    /** A finger or key goes down. A second one cancels the first and does nothing itself. */
    press(key: TrainKey) {
      if (isPressed) {
        cancel();
        return;
      }
      isPressed = true;
      if (selectOrSend(key)) {
        begin('holding', completeHold);
        haptics.buzz('holdStarted');
      }
    },
    release() {
      isPressed = false;
      if (confirmation() === 'holding') {
        cancel();
        tell('holdLonger');
      }
    },
    /** The finger slid off or the screen was left: nothing more comes of this press. */
    cancel,
    /** A screen reader's double tap. It cannot hold, so a shock is asked about instead. */
    activate(key: TrainKey) {
      if (selectOrSend(key)) {
        begin('askedWaiting', () => {
          show('askedReady');
          once(ANSWER_WITHIN_MS, cancel);
        });
      }
    },
    confirmShock() {
      if (confirmation() === 'askedReady') {
        if (elapsedMs() < ANSWER_WITHIN_MS) {
          issue('shock');
        }
        cancel();
      }
    },
    setIntensity(kind: keyof Intensities, level: number) {
      if (isIntensity(level)) {
        store.dispatch(intensityChosen({ [kind]: level }));
      }
    },
    onFeedback(listener: (feedback: TrainFeedback) => void): Cancel {
      commands.feedback.on('told', listener);
      return () => commands.feedback.off('told', listener);
    },
  };
}
