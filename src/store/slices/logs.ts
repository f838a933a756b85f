import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { LOG_ENTRIES_KEPT } from '../../domain/limits';
import type { AlarmEvent, CommandLog } from '../../domain/records';
import { collarForgotten, historyCleared } from '../events';

/** A capped log, oldest first. A plain reducer, since Immer would walk all 5,000 entries per change. */
function createLog<Entry extends { id: string; collarId: string }>(
  name: string,
  isInProgress: (entry: Entry) => boolean,
) {
  const added = createAction<{ entry: Entry }>(`${name}/added`);
  const amended = createAction<{ id: string; changes: Partial<Entry> }>(
    `${name}/amended`,
  );
  function reducer(log: Entry[] = [], action: UnknownAction): Entry[] {
    if (added.match(action)) {
      return log.slice(1 - LOG_ENTRIES_KEPT).concat(action.payload.entry);
    }
    if (amended.match(action)) {
      const { id, changes } = action.payload;
      return log.map(entry =>
        entry.id === id ? { ...entry, ...changes } : entry,
      );
    }
    if (collarForgotten.match(action)) {
      return log.filter(entry => entry.collarId !== action.payload);
    }
    return historyCleared.match(action) ? log.filter(isInProgress) : log;
  }
  return { added, amended, reducer };
}

export const alarmLog = createLog<AlarmEvent>(
  'alarms',
  alarm => alarm.endedAt === null,
);
export const commandLog = createLog<CommandLog>('commands', () => false);
