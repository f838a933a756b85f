import type { Fault } from '../episode';
import type { Report } from '../happenings';
import { LINE_M, type Truth } from './truth';

/** A link is healthy under any other fault: of storage, of the wall clock, of acks, or repeated packets. */
const LINK_FAULTS: Fault[] = [
  'droppedPackets',
  'reorderedPackets',
  'truncatedPackets',
  'randomPackets',
  'corruptUptime',
  'slowWrites',
  'hungWrites',
  'failedWrites',
  'slowReads',
  'failedReads',
  'failedConnects',
  'outOfRange',
  'linkFlaps',
  'bluetoothOff',
  'reboot',
  'freeze',
  'doze',
  'fitfulSleep',
  'kill',
];
/** Time for a hung write to be given up, the next retry, and a few fixes. */
const RECOVERY_MS = 25_000;
const WEAK_GPS_LINGERS_MS = 32_000;
const ANSWER_MS = 250;
const FRAME_SPACING_MS = 4100;
const DAYS_MS = 48 * 3_600_000;

/** Judges by what the collar measured, so an app that never reconnects fails here too. */
export function checkLiveness(truth: Truth) {
  const { stage, expect } = truth;
  const { time, faults, happenings } = stage;
  /** The last fixes' sides, as in "iioo", since arming or a change of fence. */
  let sides = '';
  let fence = truth.fence;
  let lastMeasuredAtMs = -Infinity;
  let lastWeakAtMs = -Infinity;
  let lastSentAtMs = -Infinity;
  let lastFeltAtMs = -Infinity;

  // Without timers a link stays up, but nothing retries one that is down.
  const isHealthy = () =>
    faults.isClearOf(LINK_FAULTS, RECOVERY_MS) &&
    time.now() - lastWeakAtMs > WEAK_GPS_LINGERS_MS &&
    (faults.isClearOf(['stalledTimers'], RECOVERY_MS) ||
      time.now() - (truth.linkedAtMs ?? Infinity) > RECOVERY_MS);

  function awaitAlarm(escapedAtMs: number) {
    const mustBeFelt = escapedAtMs - lastSentAtMs > FRAME_SPACING_MS;
    time.after(ANSWER_MS, () => {
      if (
        sides !== '' &&
        fence === truth.fence &&
        truth.isArmed &&
        isHealthy()
      ) {
        const hasStarted = (truth.alarm?.startedAtMs ?? NaN) >= escapedAtMs;
        expect(
          time.now() < DAYS_MS ? 'liveness' : 'livenessAfterDays',
          hasStarted && (!mustBeFelt || lastFeltAtMs >= escapedAtMs),
          hasStarted ? 'the dog felt nothing' : 'no alarm started',
        );
      }
    });
  }

  function follow({ atMs, position }: Report) {
    if (
      !truth.isArmed ||
      fence !== truth.fence ||
      atMs - lastMeasuredAtMs > 1000
    ) {
      sides = '';
    }
    fence = truth.fence;
    lastMeasuredAtMs = atMs;
    lastWeakAtMs = (position?.accuracyM ?? 0) > 10 ? atMs : lastWeakAtMs;
    const outsideM = truth.isArmed ? truth.outsideM(position) : NaN;
    const side = outsideM > LINE_M ? 'o' : outsideM < -LINE_M ? 'i' : '?';
    sides = sides.slice(-3) + side;
    if (sides === 'iioo' && isHealthy()) {
      awaitAlarm(atMs);
    }
  }

  happenings
    .on('measured', follow)
    .on('sent', () => (lastSentAtMs = time.now()))
    .on('felt', ({ pulse }) => pulse.sound && (lastFeltAtMs = time.now()))
    .on('stopping', () => (sides = ''))
    .on('disarming', () => (sides = ''));
}
