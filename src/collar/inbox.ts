import type { MonitorEvent } from '../domain/monitor/state';
import type { PositionMessage, StatusMessage } from './fencesBle';
import type { UptimeEstimate } from './uptimeEstimate';

export type LinkEvent =
  | Extract<MonitorEvent, { type: 'fix' | 'link' | 'battery' }>
  | { type: 'noPosition' };

type TimedMessage = PositionMessage | StatusMessage;

/**
 * Turns one connection's position and status messages into events: dated, in order, and each once.
 * While the uptime is in doubt they wait here, so that a backlog cannot pass for fresh fixes.
 */
export function createInbox(
  uptime: UptimeEstimate,
  emit: (event: LinkEvent) => void,
) {
  let waiting: TimedMessage[] = [];
  let isAsleep: boolean | null = null;
  let lastPositionAt = -Infinity;
  let lastStatusAt = -Infinity;

  function setAsleep(asleep: boolean) {
    if (asleep !== isAsleep) {
      isAsleep = asleep;
      emit({ type: 'link', state: asleep ? 'asleep' : 'awake' });
    }
  }

  function deliver(message: TimedMessage) {
    const at = uptime.unwrap(message.uptimeMs);
    if ('isAsleep' in message) {
      if (at >= lastStatusAt && at >= lastPositionAt) {
        lastStatusAt = at;
        setAsleep(message.isAsleep);
      }
    } else if (at > lastPositionAt && !(isAsleep && at < lastStatusAt)) {
      lastPositionAt = at;
      setAsleep(false);
      const measuredAt = uptime.timeOf(message.uptimeMs);
      emit(
        message.position
          ? { type: 'fix', fix: { ...message.position, measuredAt } }
          : { type: 'noPosition' },
      );
    }
  }

  return {
    waitingCount: () => waiting.length,

    receive(message: TimedMessage) {
      const mustWait =
        isAsleep === null ||
        uptime.needsRead() ||
        uptime.isInFuture(message.uptimeMs);
      if (mustWait) {
        waiting.push(message);
      } else {
        deliver(message);
      }
    },

    /** Call with a status that anchored the uptime, and the count that was waiting when it was asked for. */
    settle(status: StatusMessage, countBeforeRead: number) {
      const readAt = uptime.unwrap(status.uptimeMs);
      if (isAsleep === null || uptime.isInFuture(lastStatusAt)) {
        // A new connection, or an uptime that went back: nothing measured earlier belongs here.
        lastPositionAt = readAt - 1;
        lastStatusAt = -Infinity;
        deliver(status);
      }
      const backlog = waiting;
      waiting = [];
      backlog.forEach((message, i) => {
        // What arrived before the read was asked for cannot be from after it.
        const isCorrupt =
          i < countBeforeRead && uptime.unwrap(message.uptimeMs) > readAt;
        if (!isCorrupt) {
          this.receive(message);
        }
      });
      deliver(status);
    },
  };
}
