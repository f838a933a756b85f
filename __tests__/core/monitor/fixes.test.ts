import { GATT } from '../../../src/collar/fencesBle';
import { circle } from '../../support/places';
import { alarmingYard, armedYard, IN, OUT } from '../../support/yard';

const storedFixes = yard => Object.values(yard.state().fixes).flat();
const arriveAgain = (yard, bytes) =>
  yard.collar.events.emit('notified', GATT.position, bytes);

describe('a fix is dropped', () => {
  test.each([
    { lat: 0, lon: 0 },
    { lat: 90.001, lon: 10 },
    { lat: -90.001, lon: 10 },
    { lat: 10, lon: 180.001 },
    { lat: 10, lon: -180.001 },
  ])('at %j', async position => {
    const yard = await armedYard();
    await yard.stay(0, 3, position);
    expect(storedFixes(yard)).toHaveLength(1);
    expect([yard.chip(), yard.zone()]).toEqual(['Inside', 'inside']);
  });

  test('when it arrives a second time', async () => {
    const yard = await armedYard();
    await yard.wait(1000);
    arriveAgain(yard, await yard.fix(OUT));
    await yard.wait(500);
    expect(storedFixes(yard)).toHaveLength(2);
    expect(yard.zone()).toBe('outside');
  });

  test('when it is older than the last, so it cannot end an alarm', async () => {
    const yard = await armedYard();
    const old = [];
    for (const beyondM of [IN, IN, OUT, OUT]) {
      await yard.wait(1000);
      old.push(await yard.fix(beyondM));
    }
    old.slice(0, 2).forEach(bytes => arriveAgain(yard, bytes));
    await yard.wait(500);
    expect(yard.zone()).toBe('alarming');
  });
});

describe('a backlog', () => {
  test.each([
    [30_000, 'inside'],
    [30_001, 'cooldown'],
  ])('of one inside fix, %d ms old, leaves a pause %s', async (ageMs, zone) => {
    const yard = await alarmingYard();
    yard.stop();
    yard.process.freeze(1000 + ageMs);
    await yard.walk([IN]);
    await yard.wait(ageMs);
    expect(yard.zone()).toBe(zone);
  });

  test.each([
    [30_000, false, 1],
    [30_001, false, 0],
    [30_000, true, 1],
    [30_001, true, 0],
  ])(
    'that starts %d ms ago (dozing: %s) raises %d alarms',
    async (ageMs, isDozing, alarms) => {
      const yard = await armedYard();
      yard.process.freeze(1000 + ageMs, isDozing);
      await yard.stay(OUT, 2);
      await yard.until(1000 + ageMs);
      // Only the collar's uptime can show that a dozing phone's fixes are old.
      yard.phone.setForeground(false);
      yard.phone.setForeground(true);
      await yard.wait(0);
      expect(storedFixes(yard)).toHaveLength(3);
      expect(yard.endReasons()).toHaveLength(alarms);
      expect(yard.shockedAt()).toEqual([]);
    },
  );

  test.each([false, true])(
    'of a trip that is over shocks nobody (dozing: %s)',
    async isDozing => {
      const yard = await armedYard();
      yard.process.freeze(17_500, isDozing);
      await yard.stay(OUT, 12);
      await yard.stay(IN, 15);
      expect([yard.zone(), yard.shockedAt()]).toEqual(['inside', []]);
    },
  );
});

describe('the margin beyond the line', () => {
  test.each([
    [null, 0],
    [3, 0],
    [10, 0],
    [10.1, 20.2],
    [35, 70],
    [50, 100],
    [400, 100],
  ])('at an accuracy of %s m is %d m', async (accuracyM, marginM) => {
    const yard = await armedYard(circle(1));
    await yard.stay(marginM - 0.02, 3, { accuracyM });
    expect(yard.zone()).toBe('inside');
    await yard.stay(marginM + 0.02, 2, { accuracyM });
    expect(yard.feltAt()).toEqual([5]);
  });

  test.each([
    [30_000, 'inside'],
    [30_001, 'outside'],
  ])('%d ms after one poor fix leaves the zone %s', async (laterMs, zone) => {
    const yard = await armedYard();
    await yard.walk([IN], { accuracyM: 40 });
    await yard.wait(laterMs);
    await yard.fix(OUT);
    expect(yard.zone()).toBe(zone);
  });

  test('does not apply inside it', async () => {
    const yard = await alarmingYard();
    await yard.stay(-0.02, 2, { accuracyM: 80 });
    expect(yard.endReasons()).toEqual(['returned']);
  });

  test.each([
    [3, 13],
    [0.4, 19],
    [null, 19],
  ])(
    'is halved only if the speed (%s m/s) agrees that the dog is leaving',
    async (speedMps, alarmAt) => {
      const yard = await armedYard(circle(1));
      const trot = Array.from({ length: 19 }, (_, i) => 3 * i - 11);
      await yard.walk(trot, { accuracyM: 19.5, speedMps });
      expect(yard.feltAt()[0]).toBe(alarmAt);
    },
  );
});

const RUN_BREAKERS = [
  ['a doubtful fix', yard => yard.walk([1], { accuracyM: 11 })],
  ['a no-position report', yard => yard.wait(500).then(yard.noPosition)],
  ['sleep', yard => yard.setAsleep(true)],
  ['a gap of 30.001 s', yard => yard.wait(29_001)],
];

describe('a run', () => {
  test.each([...RUN_BREAKERS, ['a lost link', yard => yard.dropLink()]])(
    'outside is broken by %s',
    async (_, interrupt) => {
      const yard = await armedYard();
      await yard.walk([OUT]);
      await interrupt(yard);
      await yard.walk([OUT]);
      expect(yard.status()).toMatchObject({
        zoneState: 'outside',
        consecutiveOutside: 1,
      });
      await yard.walk([OUT]);
      expect(yard.zone()).toBe('alarming');
    },
  );

  test.each(RUN_BREAKERS)('inside is broken by %s', async (_, interrupt) => {
    const yard = await alarmingYard();
    await yard.walk([IN]);
    await interrupt(yard);
    await yard.walk([IN]);
    expect(yard.zone()).toBe('alarming');
    await yard.walk([IN]);
    expect(yard.endReasons()).toEqual(['returned']);
  });

  test('survives a gap of exactly 30 s', async () => {
    const yard = await armedYard();
    await yard.walk([OUT]);
    await yard.wait(29_000);
    await yard.walk([OUT]);
    expect(yard.feltAt()).toEqual([31]);
  });
});
