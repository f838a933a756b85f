import { fenceDeleted } from '../../../src/store/slices/fences';
import { circle } from '../../support/places';
import { alarmingYard, armedYard, IN, openYard, OUT } from '../../support/yard';

const WEAK = { accuracyM: 40 };
const told = yard => [yard.chip(), yard.status().watch, yard.tray()];
const deleteFence = yard =>
  yard.store.dispatch(fenceDeleted(yard.state().fences[0].id));

test('before the first fix there is nothing to show', async () => {
  expect((await openYard()).status()).toEqual({
    armed: false,
    zoneState: 'unknown',
    consecutiveOutside: 0,
    alarmStartedAt: null,
    chip: 'noFix',
    watch: 'off',
    hasWeakGps: false,
    shockWithheld: null,
    fix: null,
  });
});

describe('the chip, the watch line and the notifications', () => {
  test.each([
    ['the dog inside', y => y.walk([IN]), 'Inside', 'off', []],
    ['the dog outside', y => y.stay(OUT, 3), 'Outside', 'off', []],
    ['a long silence', y => y.wait(40_000), 'No fix', 'off', []],
    [
      'no fence',
      y => y.fix(IN).then(() => deleteFence(y)),
      'No active fence',
      'off',
      [],
    ],
    ['a lost link', y => y.leaveRange(), 'Disconnected', 'off', ['outOfRange']],
  ])('disarmed, with %s', async (_, action, ...expected) => {
    const yard = await openYard();
    await action(yard);
    expect(told(yard)).toEqual(expected);
  });

  test.each([
    ['30 s of silence', y => y.wait(30_000), 'Inside', 'on', []],
    ['longer silence', y => y.wait(30_001), 'No fix', 'blind', ['blind']],
    ['one fix outside', y => y.walk([OUT]), 'Outside', 'on', []],
    ['30 s of doubt', y => y.stay(OUT, 30, WEAK), 'Outside', 'on', []],
    [
      'longer doubt',
      y => y.stay(OUT, 30, WEAK).then(() => y.wait(1)),
      'Outside',
      'blind',
      ['blind'],
    ],
    [
      'a fix after silence',
      y => y.wait(40_000).then(() => y.fix(IN)),
      'Inside',
      'on',
      [],
    ],
    [
      'a long sleep',
      y => y.setAsleep(true).then(() => y.wait(90_000)),
      'Collar asleep',
      'on',
      [],
    ],
    ['an edit', y => y.editFence({ radiusFt: 120 }), 'Inside', 'waiting', []],
    [
      'a lost link',
      y => y.leaveRange(),
      'Disconnected',
      'noLink',
      ['outOfRange'],
    ],
    [
      'failed retries',
      y => y.leaveRange().then(() => y.wait(45_000)),
      'Disconnected',
      'noLink',
      ['outOfRange'],
    ],
    ['a reconnection', y => y.dropLink(), 'Inside', 'on', []],
  ])('armed, after %s', async (_, action, ...expected) => {
    const yard = await armedYard();
    await action(yard);
    expect(told(yard)).toEqual(expected);
  });

  test.each([
    ['its start', y => y.wait(0), 'Alarm running 03:00', 'on', ['alarm']],
    ['23.5 s', y => y.wait(23_500), 'Alarm running 02:37', 'on', ['alarm']],
    ['silence', y => y.wait(30_001), 'No fix', 'blind', ['alarm', 'blind']],
    ['sleep', y => y.setAsleep(true), 'Collar asleep', 'on', ['alarm']],
    ['a return', y => y.stay(IN, 2), 'Inside', 'on', []],
    [
      'Stop',
      y => {
        y.stop();
        return y.walk([OUT]);
      },
      'Outside',
      'paused',
      [],
    ],
    ['the timeout', y => y.stay(OUT, 182), 'Outside', 'paused', ['timeout']],
    [
      'a timeout with the dog just in',
      y => y.walk([...Array(178).fill(OUT), IN]).then(() => y.wait(1000)),
      'Inside',
      'paused',
      [],
    ],
    [
      'a timeout in silence',
      y => y.wait(180_000),
      'No fix',
      'blind',
      ['blind', 'timeout'],
    ],
    [
      'a lost link',
      y => y.leaveRange(),
      'Disconnected',
      'noLink',
      ['outOfRange'],
    ],
    [
      'reconnecting outside',
      y => y.dropLink().then(() => y.walk([OUT])),
      'Outside',
      'paused',
      ['reconnectedOutside'],
    ],
    [
      'reconnecting inside',
      y => y.dropLink().then(() => y.walk([IN])),
      'Inside',
      'on',
      [],
    ],
    [
      'Stop and reconnecting outside',
      async y => {
        y.stop();
        await y.dropLink();
        await y.walk([OUT]);
      },
      'Outside',
      'paused',
      ['reconnectedOutside'],
    ],
  ])('in an alarm, after %s', async (_, action, ...expected) => {
    const yard = await alarmingYard(circle(1));
    await action(yard);
    expect(told(yard)).toEqual(expected);
  });
});

test('a collar that wakes has 30 s to find its position', async () => {
  const yard = await armedYard();
  await yard.setAsleep(true);
  await yard.wait(100_000);
  await yard.setAsleep(false);
  await yard.wait(30_000);
  expect(told(yard)).toEqual(['No fix', 'blind', []]);
  await yard.wait(1);
  expect(yard.tray()).toEqual(['blind']);
});

test('a doubtful fix goes stale like any other', async () => {
  const yard = await openYard();
  await yard.stay(OUT, 5, WEAK);
  await yard.wait(30_000);
  expect([yard.chip(), yard.status().hasWeakGps]).toEqual(['Outside', true]);
  await yard.wait(1);
  expect([yard.chip(), yard.status().hasWeakGps]).toEqual(['No fix', false]);
});

test('a first fence, armed before the next fix, is watched at once', async () => {
  const yard = await openYard();
  deleteFence(yard);
  await yard.stay(IN, 45);
  yard.services.ownerData.saveFence({ ...circle(1), name: 'First' });
  yard.arm();
  expect(told(yard)).toEqual(['Inside', 'on', []]);
});

test('consecutive fixes outside are counted, and none inside', async () => {
  const yard = await openYard();
  await yard.stay(OUT, 3);
  expect(yard.status().consecutiveOutside).toBe(3);
  await yard.walk([IN]);
  expect(yard.status().consecutiveOutside).toBe(0);
});

test.each([
  [10, false],
  [10.1, true],
])('an accuracy of %d m is a weak signal: %s', async (accuracyM, isWeak) => {
  const yard = await openYard();
  await yard.fix(IN, { accuracyM });
  expect(yard.status().hasWeakGps).toBe(isWeak);
});

test('an alarm and a lost link notify once each', async () => {
  const yard = await alarmingYard();
  await yard.stay(OUT, 12);
  await yard.leaveRange();
  await yard.wait(120_000);
  expect(yard.notices).toMatchObject([
    { atMs: 2000, title: 'Rex left Yard', hasAlarmActions: true },
    { atMs: 14_000, title: 'Collar out of range' },
  ]);
});

test.each([
  [[21], []],
  [[20], ['batteryLow']],
  [[11], ['batteryLow']],
  [[10], ['batteryCritical']],
  [[10, 11], ['batteryCritical']],
  [[20, 25], ['batteryLow']],
  [[20, 26], []],
  [[10, 26], []],
])('battery readings of %j leave %j showing', async (readings, tray) => {
  const yard = await openYard();
  readings.forEach(yard.collar.setBattery);
  await yard.wait(0);
  expect(yard.tray()).toEqual(tray);
});
