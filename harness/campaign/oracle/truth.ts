import { isDeepStrictEqual } from 'node:util';
import type { Position } from '../../../src/collar/fencesBle';
import type { Fence } from '../../../src/domain/records';
import type { Fault } from '../episode';
import type { Report } from '../happenings';
import type { Stage } from '../stage';
import type { Expect } from './checks';
import { metresOutside } from './geometry';

/** The wire rounds a position to about a centimetre, so this near the line either answer is right. */
export const LINE_M = 0.05;
const REPORTS_KEPT_MS = 40_000;

/** After these the app may rightly hold a report back, or drop it, until it has read the collar's uptime. */
const CLOCK_FAULTS: Fault[] = [
  'doze',
  'fitfulSleep',
  'freeze',
  'stalledTimers',
  'corruptUptime',
  'randomPackets',
  'slowReads',
];
const CLOCK_SETTLES_MS = 70_000;

export interface TrueAlarm {
  startedAtMs: number;
  /** Why no more frames may be sent. */
  cutOffBy: string | null;
}

const rulesOf = (fence: Fence | undefined) =>
  fence && { ...fence, name: '', updatedAt: 0 };

export type Truth = ReturnType<typeof followTruth>;

/** What is so, worked out from what the owner did and the collar said, never from the monitor. */
export function followTruth(stage: Stage, expect: Expect) {
  const { time, happenings, faults } = stage;
  const truth = {
    stage,
    expect,
    isArmed: false,
    /** Until the next run has opened its data. */
    hasDiedArmed: false,
    fence: undefined as Fence | undefined,
    bleId: undefined as string | undefined,
    alarm: null as TrueAlarm | null,
    /** When the app last subscribed to its collar; null once it gave that up. */
    linkedAtMs: null as number | null,
    /** Recent reports in the order heard, each once. */
    heard: [] as Report[],
    /** The genuine report that was made last, of those heard. */
    newest: null as Report | null,
    isClockInDoubt: () => !faults.isClearOf(CLOCK_FAULTS, CLOCK_SETTLES_MS),
    /** NaN without a position or a fence, so that it is on neither side. */
    outsideM: (position: Position | null | undefined): number =>
      position && truth.fence ? metresOutside(truth.fence, position) : NaN,
  };

  function cutOff(reason: string) {
    if (truth.alarm) {
      truth.alarm.cutOffBy ??= reason;
    }
  }

  function disarm(reason: string) {
    truth.isArmed = false;
    cutOff(reason);
  }

  function noteRecords(fence: Fence | undefined, bleId: string | undefined) {
    const before = truth.fence;
    truth.fence = fence;
    if (
      fence !== before &&
      !isDeepStrictEqual(rulesOf(fence), rulesOf(before))
    ) {
      (fence ? cutOff : disarm)('a change of fence');
    }
    if (bleId !== truth.bleId) {
      Object.assign(truth, { bleId, heard: [], newest: null });
      disarm('a change of collar');
    }
  }

  happenings
    .on('launched', ({ store }) =>
      store.subscribe(() => {
        const { fences, collars } = store.getState();
        noteRecords(
          fences.find(fence => fence.isActive),
          collars.find(collar => collar.isActive)?.bleId,
        );
      }),
    )
    .on('opened', () => (truth.hasDiedArmed = false))
    .on('killed', () => {
      truth.hasDiedArmed ||= truth.isArmed;
      noteRecords(undefined, undefined);
      truth.alarm = null;
    })
    .on('armed', () => (truth.isArmed = true))
    .on('disarming', () => disarm('Disarm'))
    .on('stopping', () => cutOff('Stop'))
    .on('linked', isLinked => {
      truth.linkedAtMs = isLinked ? time.now() : null;
      if (!isLinked) {
        cutOff('a lost link');
      }
    })
    .on('heard', report => {
      const { heard, newest } = truth;
      const isRecent = ({ atMs }: Report) =>
        Math.abs(time.now() - atMs) <= REPORTS_KEPT_MS;
      if (isRecent(report) && !heard.includes(report)) {
        heard.push(report);
      }
      while (heard[0] && !isRecent(heard[0])) {
        heard.shift();
      }
      const saysMore = report.position !== undefined || report.isAsleep;
      if (!report.isForged && saysMore && report.atMs >= (newest?.atMs ?? 0)) {
        truth.newest = report;
      }
    })
    .on('inspection', () => {
      const shown = stage.app?.store.getState().monitor.armed;
      if (shown !== undefined) {
        expect('armedAsShown', shown === truth.isArmed);
      }
    });

  return truth;
}
