import { shallowEqual } from 'react-redux';
import { createSlot } from '../collar/timeline';
import {
  initialMonitor,
  SHOCK_ALLOWANCE,
  type MonitorEffect,
  type MonitorEvent,
} from '../domain/monitor/state';
import { concernsOf, statusOf } from '../domain/monitor/status';
import { armRefusal, nextDeadline, step } from '../domain/monitor/step';
import { selectActiveFence } from '../store/selectors';
import { monitorReported } from '../store/slices/monitor';
import { observe } from '../store/store';
import type { AlarmRecorder } from './alarmRecorder';
import type { ServiceContext } from './context';
import type { OwnerNotices } from './ownerNotices';
import type { Sender } from './sender';

export type Monitoring = ReturnType<typeof createMonitoring>;

/** Runs the pure monitor and carries out its effects, whether or not any screen is mounted. */
export function createMonitoring(
  { store, timeline }: ServiceContext,
  sender: Sender,
  recorder: AlarmRecorder,
  notices: OwnerNotices,
) {
  const wakeUp = createSlot(timeline);
  const queue: MonitorEvent[] = [];
  let state = initialMonitor(0);
  let isRunning = false;

  function sendFrame(effect: MonitorEffect) {
    if (effect.type !== 'frame') {
      return;
    }
    const { pulse, notAfter } = effect;
    const result = sender.send(pulse, { notAfter });
    if (result === 'shockTooSoon') {
      sender.send({ ...pulse, shock: null }, { notAfter });
    } else if (result === 'written' && pulse.shock !== null) {
      queue.unshift({ type: 'shockSent' });
    }
  }

  function run(event: MonitorEvent) {
    const now = timeline.now();
    const next = step(state, event, now);
    state = next.state;
    // The dog comes before the bookkeeping.
    next.effects.forEach(sendFrame);
    next.effects.forEach(recorder.record);
    const status = statusOf(state, now);
    if (!shallowEqual(status, store.getState().monitor)) {
      store.dispatch(monitorReported(status));
    }
    notices.reflect(concernsOf(state, now));
    wakeUp.at(nextDeadline(state, now), () => handle({ type: 'tick' }));
  }

  function handle(event: MonitorEvent) {
    queue.push(event);
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      for (let next = queue.shift(); next; next = queue.shift()) {
        run(next);
      }
    } finally {
      isRunning = false;
    }
  }

  return {
    handle,
    start() {
      notices.dismissLeftovers();
      // A restart is a lost link of unknown length, so it must not refill the allowance.
      const isFirstRun = store.getState().collars.length === 0;
      state = initialMonitor(isFirstRun ? SHOCK_ALLOWANCE : 0);
      observe(store, selectActiveFence, fence =>
        handle({ type: 'fenceChanged', fence: fence ?? null }),
      );
    },
    /** Answers why it could not, or null. */
    arm() {
      const refusal = armRefusal(state, timeline.now());
      handle({ type: 'arm' });
      return refusal;
    },
    disarm: () => handle({ type: 'disarm' }),
    stop: () => handle({ type: 'stop' }),
  };
}
