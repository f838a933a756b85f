import type { Report } from '../happenings';
import { LINE_M, type TrueAlarm, type Truth } from './truth';

export const ALARM_MS = 180_000;

/** Follows each alarm from its first sign, a frame or its notification, to its closed log entry. */
export function checkAlarms(truth: Truth) {
  const { stage, expect } = truth;
  const { time, phone, happenings } = stage;
  const logged = new Set<string>();
  let entryId: string | undefined;
  let wasInside = false;

  const log = () => stage.app?.store.getState().alarms ?? [];
  const isInside = ({ position }: Report) => truth.outsideM(position) <= LINE_M;

  /** The last position heard, or any that may still be waiting for the uptime to be read. */
  function isLastSeenInside() {
    const fixes = truth.heard.filter(({ position }) => position);
    const lastAtMs = Math.max(...fixes.map(({ atMs }) => atMs));
    return fixes
      .filter(({ atMs }) => atMs === lastAtMs || truth.isClockInDoubt())
      .some(isInside);
  }

  function begin(): TrueAlarm {
    const outside = truth.heard.filter(
      ({ position }) => truth.outsideM(position) > -LINE_M,
    );
    const hasLeft = wasInside || truth.isClockInDoubt();
    expect(
      'alarmJustified',
      truth.isArmed && hasLeft && outside.length >= 2,
      `armed: ${truth.isArmed}, was inside: ${hasLeft}, fixes outside: ${outside.length}`,
    );
    entryId = undefined;
    truth.alarm = { startedAtMs: time.now(), cutOffBy: null };
    return truth.alarm;
  }

  function findEntry() {
    const added = log().filter(({ id }) => !logged.has(id));
    added.forEach(({ id }) => logged.add(id));
    entryId = added[0]?.id;
    expect('loggedOnce', added.length === 1, `${added.length} new entries`);
  }

  function end() {
    const entry = log().find(({ id }) => id === entryId);
    const ranMs = (entry?.endedAt ?? NaN) - (entry?.startedAt ?? NaN);
    expect(
      'loggedOnce',
      entry?.endReason === 'timeout'
        ? ranMs === ALARM_MS
        : ranMs >= 0 && ranMs < ALARM_MS,
      `ended as ${entry?.endReason} after ${ranMs} ms`,
    );
    truth.alarm = null;
    wasInside = isLastSeenInside();
  }

  function inspect({ startedAtMs, cutOffBy }: TrueAlarm) {
    const isOverdue =
      time.now() - startedAtMs > ALARM_MS + 1000 && !truth.isClockInDoubt();
    expect('loggedOnce', entryId !== undefined, 'frames, but no notification');
    expect(
      'alarmEnds',
      cutOffBy === null && !isOverdue,
      `still running after ${cutOffBy ?? '180 s'}`,
    );
  }

  phone.events
    .on('notified', ({ id }) => {
      if (id === 'alarm') {
        truth.alarm ??= begin();
        findEntry();
      }
    })
    .on('dismissed', id => id === 'alarm' && truth.alarm && end());
  happenings
    .on('heard', report => (wasInside ||= isInside(report)))
    .on('armed', () => (wasInside ||= isLastSeenInside()))
    .on('disarming', () => (wasInside = false))
    .on('opened', () => {
      log().forEach(({ id }) => logged.add(id));
      const open = log().filter(({ endedAt }) => endedAt === null);
      expect('loggedOnce', open.length === 0, 'left open by a restart');
    })
    .on('inspection', () => truth.alarm && inspect(truth.alarm));

  // The first frame goes before the notification.
  return { runningOrNew: () => truth.alarm ?? begin() };
}
