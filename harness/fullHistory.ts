import { v4 as uuid } from 'uuid';
import { LOG_ENTRIES_KEPT } from '../src/domain/limits';
import type { RootState } from '../src/store/store';

const FIRST_AT = Date.UTC(2026, 0, 1);
const HOUR_MS = 3_600_000;

/** Logs for the first collar and fence, as long as the app lets them get unless `count` is less. */
export function fullHistory(
  { collars, fences }: RootState,
  count = LOG_ENTRIES_KEPT,
): Pick<RootState, 'alarms' | 'commands'> {
  const collarId = collars[0]?.id ?? '';
  const times = Array.from({ length: count }, (_, i) => FIRST_AT + i * HOUR_MS);
  return {
    alarms: times.map(startedAt => ({
      id: uuid(),
      collarId,
      fenceId: fences[0]?.id ?? '',
      level: 2,
      startedAt,
      endedAt: startedAt + 23_000,
      endReason: 'returned',
    })),
    commands: times.map(at => ({
      id: uuid(),
      collarId,
      kind: 'vibration',
      intensity: 2,
      sentAt: at + HOUR_MS / 2,
      acked: true,
    })),
  };
}
