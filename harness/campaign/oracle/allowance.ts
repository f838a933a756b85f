import type { Report } from '../happenings';
import { ALARM_MS } from './alarms';
import { LINE_M, type Truth } from './truth';

const FULL = 36;
const LONG_LOSS_MS = 30_000;
/** 60 s, less what one slow read of the uptime can add to the app's sense of time. */
const INSIDE_TO_REFILL_MS = 58_000;

/** The most automatic shocks that the app can still have left. */
export function checkAllowance(truth: Truth) {
  const { stage, expect } = truth;
  const { time, happenings } = stage;
  let left = 0;
  let why = '';
  let insideSinceMs = Infinity;
  let bleId: string | undefined;
  /** A connection can fail in its handshake, and then there was no link to lose. */
  let hasBeenUp = false;
  let lostAtMs = NaN;

  const monotonicMs = () => stage.app?.process.clock.monotonicMs() ?? NaN;

  function empty(cause: string) {
    left = 0;
    why = `emptied by ${cause}`;
  }

  function refill() {
    left = FULL;
    why = `${FULL} already sent`;
  }

  function follow(report: Report) {
    const outsideM = truth.outsideM(report.position);
    if (outsideM <= LINE_M && Math.abs(time.now() - report.atMs) < 40_000) {
      insideSinceMs = Math.min(insideSinceMs, report.atMs);
      if (report.atMs - insideSinceMs >= INSIDE_TO_REFILL_MS) {
        refill();
      }
    } else if (outsideM > 0 && report === truth.newest) {
      insideSinceMs = truth.isClockInDoubt() ? insideSinceMs : Infinity;
    }
  }

  happenings
    .on('heard', follow)
    .on('opened', () => {
      insideSinceMs = Infinity;
      bleId = undefined;
      hasBeenUp = false;
      lostAtMs = NaN;
      if (stage.app?.store.getState().collars.length === 0) {
        refill();
      } else {
        empty('a restart');
      }
    })
    .on('stopping', () => {
      // Close to the time limit, the alarm may have ended by itself first.
      const ranMs = time.now() - (truth.alarm?.startedAtMs ?? NaN);
      if (ranMs < ALARM_MS - 3000 && !truth.isClockInDoubt()) {
        empty('Stop');
      }
    })
    .on('armed', () => (hasBeenUp = true))
    .on('linked', isLinked => {
      insideSinceMs = Infinity;
      if (isLinked && monotonicMs() - lostAtMs > LONG_LOSS_MS) {
        empty('a link lost for over 30 s');
      }
      if (isLinked && truth.bleId !== (bleId ?? truth.bleId)) {
        empty('a change of collar');
      }
      bleId = isLinked ? truth.bleId : bleId;
      lostAtMs = !isLinked && hasBeenUp ? monotonicMs() : NaN;
    });

  return {
    spend() {
      expect('allowance', left > 0, why);
      left--;
    },
  };
}
