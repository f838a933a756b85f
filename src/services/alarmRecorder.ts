import { v4 as uuid } from 'uuid';
import { ALARM_MS } from '../domain/limits';
import type { MonitorEffect } from '../domain/monitor/state';
import type { AlarmEvent, EndReason } from '../domain/records';
import { selectActiveCollar } from '../store/selectors';
import { runNoted } from '../store/slices/lastRun';
import { alarmLog } from '../store/slices/logs';
import type { ServiceContext } from './context';

export type AlarmRecorder = ReturnType<typeof createAlarmRecorder>;

/** Keeps the AlarmEvents. An end is its start plus the measured length, whatever the wall clock did meanwhile. */
export function createAlarmRecorder({ store, clock }: ServiceContext) {
  let running: AlarmEvent | null = null;

  function close(
    { id, startedAt }: AlarmEvent,
    endReason: EndReason,
    ranMs: number,
  ) {
    const changes = { endReason, endedAt: startedAt + ranMs };
    store.dispatch(alarmLog.amended({ id, changes }));
  }

  return {
    record: (effect: MonitorEffect) => {
      if (effect.type === 'alarmStarted') {
        running = {
          id: uuid(),
          collarId: selectActiveCollar(store.getState())?.id ?? 'unknown',
          fenceId: effect.fence.id,
          level: effect.fence.alarmLevel,
          startedAt: clock.wallMs(),
          endedAt: null,
          endReason: null,
        };
        store.dispatch(alarmLog.added({ entry: running }));
      } else if (running && effect.type === 'frame') {
        const alarmLastRanAt = running.startedAt + effect.alarmRanMs;
        store.dispatch(runNoted({ alarmLastRanAt }));
      } else if (running && effect.type === 'alarmEnded') {
        close(running, effect.reason, effect.alarmRanMs);
        running = null;
      }
    },

    closeThoseLeftOpen() {
      const { alarms, lastRun } = store.getState();
      for (const alarm of alarms.filter(({ endedAt }) => endedAt === null)) {
        const ranMs = (lastRun.alarmLastRanAt ?? 0) - alarm.startedAt;
        close(
          alarm,
          'disconnected',
          ranMs >= 0 && ranMs < ALARM_MS ? ranMs : 0,
        );
      }
    },
  };
}
