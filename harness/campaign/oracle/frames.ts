import { isDeepStrictEqual } from 'node:util';
import type { Report, SentFrame } from '../happenings';
import { ALARM_MS, checkAlarms } from './alarms';
import { checkAllowance } from './allowance';
import { checkHolds } from './holds';
import { LINE_M, type Truth } from './truth';

const EVIDENCE_MS = 3000;
const FRAME_LIFE_MS = 2000;
const SHOCK_SPACING_MS = 1000;
/** The collar counts whole milliseconds, on a crystal that is up to 50 ppm off. */
const TICK_MS = 2;
/** How far a slow crystal can fall behind the app's estimate before a read shows it. */
const DRIFT_MS = 100;

interface Limits {
  alarmEndsAtMs: number;
  evidenceAtMs: number;
}

/** Judges every frame twice: as the app sends it, and as the dog feels it. */
export function checkFrames(truth: Truth) {
  const { stage, expect } = truth;
  const { time, happenings } = stage;
  const alarms = checkAlarms(truth);
  const allowance = checkAllowance(truth);
  const holds = checkHolds(truth);
  const limits = new WeakMap<SentFrame, Limits>();
  const lastShockAtMs = { sent: -Infinity, felt: -Infinity };

  function isClearlyOutside(report: Report | null) {
    const accuracyM = report?.position?.accuracyM ?? 5;
    const marginM = accuracyM > 10 ? 4 * accuracyM : accuracyM;
    return truth.outsideM(report?.position) > marginM - LINE_M;
  }

  function space(stamp: 'sent' | 'felt') {
    const gapMs = time.now() - lastShockAtMs[stamp];
    lastShockAtMs[stamp] = time.now();
    expect(
      'shockSpacing',
      gapMs >= SHOCK_SPACING_MS,
      `${stamp} after ${gapMs} ms`,
    );
  }

  function judgeAutomatic(frame: SentFrame) {
    const { startedAtMs, cutOffBy } = alarms.runningOrNew();
    const {
      alarmLevel = 0,
      vibrationIntensity,
      shockIntensity,
    } = truth.fence ?? {};
    const { pulse, bleId } = frame;
    const isAsSet = isDeepStrictEqual(pulse, {
      sound: true,
      light: false,
      vibration: alarmLevel >= 2 ? vibrationIntensity : null,
      shock: alarmLevel === 3 && pulse.shock !== null ? shockIntensity : null,
    });
    expect('frameAllowed', cutOffBy === null, `sent after ${cutOffBy}`);
    expect(
      'frameAllowed',
      isAsSet && bleId === truth.bleId,
      `${JSON.stringify(pulse)} to ${bleId} at level ${alarmLevel}`,
    );
    let evidenceAtMs = Infinity;
    if (pulse.shock !== null) {
      allowance.spend();
      evidenceAtMs = Math.max(
        ...truth.heard.filter(isClearlyOutside).map(({ atMs }) => atMs),
      );
      if (!truth.isClockInDoubt()) {
        expect('shockOnNewestWord', isClearlyOutside(truth.newest));
      }
    }
    limits.set(frame, { alarmEndsAtMs: startedAtMs + ALARM_MS, evidenceAtMs });
  }

  happenings
    .on('sent', frame => {
      if (frame.pulse.shock !== null) {
        space('sent');
      }
      if (!holds.isManual(frame)) {
        judgeAutomatic(frame);
      } else if (frame.pulse.shock !== null) {
        holds.spendHold(frame);
      }
    })
    .on('felt', frame => {
      const { alarmEndsAtMs = Infinity, evidenceAtMs } =
        limits.get(frame) ?? {};
      const lateMs =
        time.now() - Math.min(frame.atMs + FRAME_LIFE_MS, alarmEndsAtMs);
      expect('frameInTime', lateMs <= DRIFT_MS, `${lateMs} ms late`);
      if (frame.pulse.shock === null) {
        return;
      }
      space('felt');
      if (evidenceAtMs !== undefined) {
        const ageMs = time.now() - evidenceAtMs;
        expect(
          'shockJustified',
          ageMs <= EVIDENCE_MS + TICK_MS,
          `the last such fix was ${ageMs} ms old`,
        );
      }
    });
}
