import type { Report } from '../happenings';
import type { Check } from './checks';
import type { Truth } from './truth';

const WARNINGS = ['outOfRange', 'blind', 'stopped'];
/** Over every loss since the owner was last told of one: 30 s, and 5 more if the OS has to show it. */
const LOST_LINK_MS = 35_000;
const SILENCE_MS = 60_000;
/** 30 s without a fix, then the 60 s after which the OS speaks for an app whose timers have stalled. */
const BLINDNESS_MS = 90_000;
/** The app needs up to the handshake's 10 s to learn what a new connection says. */
const HANDSHAKE_MS = 10_000;

/** While armed, whatever keeps the app from watching must soon be in the notification tray. */
export function checkOwnerIsTold(truth: Truth) {
  const { stage, expect } = truth;
  const { time, phone, happenings, faults, collars } = stage;
  let wasArmed = false;
  let lastStatus: Report | null = null;
  let haltedAtMs = 0;
  let watchedAtMs = 0;
  let untoldLossMs = 0;
  let lossCountedTo: number | null = null;

  const monotonicMs = () => stage.app?.process.clock.monotonicMs() ?? NaN;
  const isTold = () => WARNINGS.some(id => phone.tray.has(id));

  function expectTold(check: Check, waitedMs: number, limitMs: number) {
    if (isTold() || waitedMs > limitMs) {
      expect(check, isTold(), `nothing in the tray after ${waitedMs} ms`);
    }
  }

  function countLoss() {
    const isUntold = wasArmed && !phone.tray.has('outOfRange');
    if (lossCountedTo !== null && isUntold) {
      untoldLossMs += monotonicMs() - lossCountedTo;
    }
    wasArmed = truth.isArmed;
    lossCountedTo =
      truth.linkedAtMs === null && wasArmed ? monotonicMs() : null;
  }

  function hear(report: Report) {
    const { atMs, position, isAsleep, isForged } = report;
    if (!isForged && atMs >= (lastStatus?.atMs ?? 0)) {
      watchedAtMs =
        lastStatus?.isAsleep && !isAsleep ? time.now() : watchedAtMs;
      lastStatus = report;
    }
    const accuracyM = position?.accuracyM ?? 0;
    const outsideM = accuracyM > 10 ? truth.outsideM(position) : NaN;
    const isDoubtful = outsideM > 1 && outsideM < accuracyM - 1;
    if (position && !isDoubtful && Math.abs(time.now() - atMs) < 40_000) {
      watchedAtMs = time.now();
    }
  }

  function inspect() {
    const now = time.now();
    const isRunning = stage.app?.process.isRunning() ?? false;
    // Nothing runs on a phone while its collar sleeps, so silence then proves nothing.
    const isThoughtAsleep = lastStatus?.isAsleep ?? false;
    countLoss();
    if (!truth.isArmed && !truth.hasDiedArmed) {
      watchedAtMs = now;
    } else if (!isRunning || truth.hasDiedArmed) {
      watchedAtMs = now;
      if (!isThoughtAsleep) {
        expectTold('toldOfSilence', now - haltedAtMs, SILENCE_MS);
      }
    } else if (truth.linkedAtMs === null) {
      watchedAtMs = now;
      expectTold('toldOfLostLink', untoldLossMs, LOST_LINK_MS);
    } else {
      const isExcused =
        collars.some(({ state }) => state.isAsleep) ||
        (isThoughtAsleep && faults.isOn('stalledTimers'));
      watchedAtMs = isExcused
        ? now
        : Math.max(watchedAtMs, truth.linkedAtMs + HANDSHAKE_MS);
      if (now - watchedAtMs > 30_000) {
        expectTold('toldOfBlindness', now - watchedAtMs, BLINDNESS_MS + 5000);
      }
    }
  }

  phone.events.on('notified', ({ id }) => {
    if (id === 'outOfRange') {
      untoldLossMs = 0;
    }
  });
  happenings
    .on('heard', hear)
    .on('armed', countLoss)
    .on('linked', countLoss)
    .on('inspection', inspect)
    .on('halted', () => (haltedAtMs = time.now()))
    .on('killed', () => {
      lossCountedTo = null;
      wasArmed = false;
      untoldLossMs = 0;
    });
}
