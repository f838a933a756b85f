import { uptimeGap } from './fencesBle';
import type { Timeline } from './timeline';

const TOLERANCE_MS = 250;
const SLOWEST_READ_MS = 2000;

interface Reading {
  /** The uptime less the timeline's time on arrival. */
  offset: number;
  /** The read's round trip: the value may be this much out of date. */
  tripMs: number;
  wallLeadMs: number;
}

export type UptimeEstimate = ReturnType<typeof createUptimeEstimate>;

/**
 * Maps the collar's uptime onto the timeline. It errs towards an earlier uptime, so a frame
 * expires early rather than late.
 */
export function createUptimeEstimate(timeline: Timeline) {
  let anchor: Reading | null = null;
  let unconfirmed: Reading | null = null;

  const agree = (reading: Reading, earlier: Reading | null) =>
    earlier !== null &&
    Math.abs(uptimeGap(reading.offset, earlier.offset)) <=
      TOLERANCE_MS + Math.max(reading.tripMs, earlier.tripMs);

  function moveAnchor(reading: Reading) {
    const { offset, tripMs } = reading;
    const known = anchor?.offset ?? offset;
    const collarAheadMs = uptimeGap(offset, known);
    if (collarAheadMs > 0) {
      timeline.addSleep(collarAheadMs);
    }
    // A collar that is behind by more than the trip explains has drifted or rebooted.
    const correctionMs = collarAheadMs < -tripMs ? collarAheadMs : 0;
    anchor = { ...reading, offset: known + correctionMs };
  }

  const uptimeAt = (time: number) => time + (anchor?.offset ?? 0);

  /** A reported uptime as a number that keeps growing through the 32-bit wrap. */
  function unwrap(uptimeMs: number) {
    const expected = uptimeAt(timeline.now());
    return expected + uptimeGap(uptimeMs, expected);
  }

  const aheadMs = (uptimeMs: number) =>
    uptimeGap(uptimeMs, uptimeAt(timeline.now()));

  return {
    /**
     * Call as a read is asked for, and give the answer to the function returned. A surprising value
     * needs a second to confirm it: false asks for that.
     */
    beginRead() {
      const askedAt = timeline.now();
      const wallLeadAtStartMs = timeline.wallLeadMs();
      return (uptimeMs: number): boolean => {
        const now = timeline.now();
        const wallLeadMs = timeline.wallLeadMs();
        // The phone may have slept while the answer was on its way.
        const tripMs = now - askedAt + Math.abs(wallLeadMs - wallLeadAtStartMs);
        const reading = { offset: uptimeMs - now, tripMs, wallLeadMs };
        if (tripMs > SLOWEST_READ_MS) {
          return false;
        }
        const isBelieved =
          agree(reading, anchor) || agree(reading, unconfirmed);
        unconfirmed = isBelieved ? null : reading;
        if (isBelieved) {
          moveAnchor(reading);
        }
        return isBelieved;
      };
    },
    uptimeAt,
    unwrap,
    timeOf: (uptimeMs: number) =>
      timeline.now() + Math.min(0, aheadMs(uptimeMs)),
    /** A backlog from before a sleep looks fresh until a read has measured that sleep. */
    needsRead: () =>
      anchor === null ||
      Math.abs(timeline.wallLeadMs() - anchor.wallLeadMs) > TOLERANCE_MS,
    /** Either the phone has slept or the value is corrupt; only a read can tell which. */
    isInFuture: (uptimeMs: number) =>
      aheadMs(uptimeMs) > TOLERANCE_MS + (anchor?.tripMs ?? 0),
  };
}
