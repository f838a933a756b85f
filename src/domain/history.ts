import { formatISO } from 'date-fns/formatISO';
import { unparse } from 'papaparse';
import type { AlarmEvent, Collar, CommandLog, Fence } from './records';

export type HistoryEntry = AlarmEvent | CommandLog;

export const isAlarm = (entry: HistoryEntry): entry is AlarmEvent =>
  'startedAt' in entry;

export const entryTime = (entry: HistoryEntry) =>
  isAlarm(entry) ? entry.startedAt : entry.sentAt;

export const alarmSeconds = ({ startedAt, endedAt }: AlarmEvent) =>
  endedAt === null ? null : (endedAt - startedAt) / 1000;

export const newestFirst = (
  alarms: readonly AlarmEvent[],
  commands: readonly CommandLog[],
): HistoryEntry[] =>
  [...alarms, ...commands]
    .sort((a, b) => entryTime(a) - entryTime(b))
    .reverse();

const COLUMNS = [
  'time',
  'type',
  'collar',
  'fence',
  'level',
  'intensity',
  'duration_s',
  'outcome',
];
/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a cell with a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

export function historyCsv(
  entries: readonly HistoryEntry[],
  collars: readonly Collar[],
  fences: readonly Fence[],
): string {
  const nicknames = new Map(collars.map(c => [c.id, c.nickname]));
  const fenceNames = new Map(fences.map(f => [f.id, f.name]));
  const data = entries.map(entry => ({
    time: formatISO(entryTime(entry)),
    collar: nicknames.get(entry.collarId),
    ...(isAlarm(entry)
      ? {
          type: 'alarm',
          fence: fenceNames.get(entry.fenceId),
          level: entry.level,
          duration_s: alarmSeconds(entry),
          outcome: entry.endReason ?? 'running',
        }
      : {
          type: entry.kind,
          intensity: entry.intensity,
          outcome: entry.acked ? 'acknowledged' : 'not_acknowledged',
        }),
  }));
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA_START })
  );
}
