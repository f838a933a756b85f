import { createWorld, startPaired } from '../../harness/rig';
import { settle } from '../../harness/virtualTime';
import { chipText } from '../../src/domain/wording';
import { circle, LINE_M, place } from './places';
import { tapRadio } from './tappedRadio';

// A dog's position is given in metres beyond the line of the 100 ft circle.
export const IN = -20;
export const OUT = 25;

const UPTIME_AT_START_MS = 7_200_000;
const RECONNECT_MS = 10_000;

export const everyFive = (from, count) =>
  Array.from({ length: count }, (_, i) => from + 5 * i);

/** The real app at time 0: a simulated collar is connected, and the fence is active. */
export async function openYard(fence = circle(3)) {
  const world = createWorld(0, UPTIME_AT_START_MS);
  const { time, collar } = world;
  const radioTap = tapRadio(world.radio, time);
  const app = await startPaired(world, fence, { radio: radioTap.radio });
  const state = app.store.getState;
  const seconds = pulses => pulses.map(({ atMs }) => atMs / 1000);

  const yard = {
    ...world,
    ...app,
    ...app.services.monitoring,
    radioTap,
    state,
    wait: time.advance,
    until: time.advanceTo,

    async fix(beyondM, reported = {}) {
      const bytes = collar.measure({
        ...place(0, LINE_M + beyondM),
        accuracyM: 4,
        speedMps: null,
        headingDeg: null,
        ...reported,
      });
      await settle();
      return bytes;
    },
    /** A fix a second, the first a second from now. */
    async walk(positions, reported = {}) {
      for (const beyondM of positions) {
        await time.advance(1000);
        await yard.fix(beyondM, reported);
      }
    },
    stay: (beyondM, count, reported = {}) =>
      yard.walk(Array(count).fill(beyondM), reported),
    async noPosition() {
      collar.measure(null);
      await settle();
    },
    async setAsleep(isAsleep) {
      collar.setAsleep(isAsleep);
      await settle();
    },
    async leaveRange() {
      collar.setInRange(false);
      await settle();
    },
    /** The link is down until the app's first retry, 10 s later. */
    async dropLink() {
      await yard.leaveRange();
      collar.setInRange(true);
      await time.advance(RECONNECT_MS);
    },
    editFence(changes) {
      const active = state().fences.find(({ isActive }) => isActive);
      app.services.ownerData.saveFence({ ...active, ...changes }, active.id);
    },
    /** Pairs a second collar, which is out of range, and makes it the active one. */
    switchToSpareCollar() {
      const identity = { model: 'Spare', firmware: '1', batteryPct: 50 };
      app.services.pairing.save('spare', identity, 'Bella');
      app.services.ownerData.switchCollar(state().collars[1].id);
    },

    status: () => state().monitor,
    zone: () =>
      state().monitor.armed ? state().monitor.zoneState : 'disarmed',
    chip() {
      const { chip, alarmStartedAt } = state().monitor;
      return chipText(chip, alarmStartedAt, app.services.timeline.now());
    },
    endReasons: () => state().alarms.map(({ endReason }) => endReason),
    alarmLengths: () => state().alarms.map(a => a.endedAt - a.startedAt),
    feltAt: () => seconds(world.felt),
    shockedAt: () => seconds(world.felt.filter(({ shock }) => shock !== null)),
    /** The expiry of each frame written, in true milliseconds. */
    expiries: () =>
      radioTap.frames.map(f => f.expiryUptimeMs - UPTIME_AT_START_MS),
    /** The notifications showing now. */
    tray: () => [...world.phone.tray.keys()],
  };
  return yard;
}

/** Armed at time 0 with the dog inside. */
export async function armedYard(fence = circle(3)) {
  const yard = await openYard(fence);
  await yard.fix(IN);
  yard.arm();
  return yard;
}

/** At 2 s, where the alarm has just started. */
export async function alarmingYard(fence = circle(3)) {
  const yard = await armedYard(fence);
  await yard.stay(OUT, 2);
  return yard;
}
