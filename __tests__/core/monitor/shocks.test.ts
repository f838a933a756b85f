import { fenceDeleted } from '../../../src/store/slices/fences';
import { circle } from '../../support/places';
import {
  alarmingYard,
  armedYard,
  everyFive,
  IN,
  OUT,
} from '../../support/yard';

const withheld = yard => yard.status().shockWithheld;

describe('fresh evidence', () => {
  test.each([
    [3000, [2, 7], null],
    [3001, [2], 'noFreshEvidence'],
  ])('%d ms old gives shocks at %j', async (ageMs, times, reason) => {
    const yard = await alarmingYard();
    await yard.until(7000 - ageMs);
    await yard.fix(OUT);
    await yard.until(7000);
    expect([yard.shockedAt(), withheld(yard)]).toEqual([times, reason]);
  });

  test('is shown to run out between frames', async () => {
    const yard = await alarmingYard();
    await yard.wait(3000);
    expect(withheld(yard)).toBeNull();
    await yard.wait(1);
    expect(withheld(yard)).toBe('noFreshEvidence');
  });

  test.each([
    ['a no-position report', yard => yard.noPosition()],
    ['sleep', yard => yard.setAsleep(true)],
    [
      'sleep and waking',
      yard => yard.setAsleep(true).then(() => yard.setAsleep(false)),
    ],
  ])('ends with %s, until the next fix', async (_, loseTrack) => {
    const yard = await alarmingYard();
    await yard.stay(OUT, 4);
    await yard.wait(500);
    await loseTrack(yard);
    await yard.until(7000);
    expect(withheld(yard)).toBe('noFreshEvidence');
    expect(yard.felt[1]).toMatchObject({
      sound: true,
      vibration: 4,
      shock: null,
    });

    await yard.stay(OUT, 5);
    expect(yard.shockedAt()).toEqual([2, 12]);
  });
});

describe('clearly outside', () => {
  test.each([
    [2, 2],
    [null, 5],
    [10, 10],
    [10.1, 40.4],
    [60, 240],
  ])('at an accuracy of %s m is beyond %d m', async (accuracyM, clearM) => {
    const yard = await armedYard();
    await yard.stay(IN, 31, { accuracyM });
    await yard.stay(clearM - 0.02, 2, { accuracyM });
    expect(withheld(yard)).toBe('notClearlyOutside');
    await yard.stay(clearM + 0.02, 5, { accuracyM });
    expect([yard.feltAt(), yard.shockedAt()]).toEqual([[33, 38], [38]]);
  });

  test('is not a dog whose newest fix is inside', async () => {
    const yard = await alarmingYard();
    await yard.walk([OUT, OUT, OUT, IN]);
    await yard.wait(1000);
    expect(withheld(yard)).toBe('notClearlyOutside');
    expect([yard.feltAt(), yard.shockedAt()]).toEqual([[2, 7], [2]]);
  });
});

describe('heading home', () => {
  test.each([
    [2.97, [2, 7, 12], null],
    [3.03, [2, 7], 'headingHome'],
  ])('by %d m in 5 s gives shocks at %j', async (nearerM, times, reason) => {
    const yard = await alarmingYard();
    await yard.stay(OUT, 4);
    await yard.stay(OUT - nearerM, 5);
    expect(withheld(yard)).toBe(reason);
    await yard.wait(1000);
    expect(yard.shockedAt()).toEqual(times);
  });

  test('spares the whole walk back, and not a second bolt', async () => {
    const yard = await armedYard();
    await yard.stay(60, 2);
    await yard.walk(Array.from({ length: 20 }, (_, i) => 58 - 2 * i));
    await yard.walk([24, 28, 32, 36, 40]);
    expect(yard.feltAt()).toEqual(everyFive(2, 6));
    expect(yard.shockedAt()).toEqual([2, 27]);
  });

  test('is seen when the dog is found again after a gap', async () => {
    const yard = await armedYard();
    await yard.wait(20_000);
    await yard.walk([80, 76]);
    expect([yard.feltAt(), yard.shockedAt()]).toEqual([[22], []]);
  });
});

describe('the allowance', () => {
  async function isEscapeShocked(yard) {
    const before = yard.shockedAt().length;
    await yard.walk([IN, IN, OUT, OUT]);
    expect(yard.zone()).toBe('alarming');
    return yard.shockedAt().length > before;
  }

  async function emptiedByStop() {
    const yard = await alarmingYard();
    yard.stop();
    return yard;
  }

  test('gives a dog that hovers on the line 36 shocks in all', async () => {
    const yard = await armedYard();
    for (let trip = 0; trip < 40; trip++) {
      await yard.walk([OUT, OUT, IN, IN, IN]);
    }
    expect(yard.feltAt()).toEqual(everyFive(2, 40));
    expect(yard.shockedAt()).toEqual(everyFive(2, 36));
  });

  test('is not used up by frames that carry no shock', async () => {
    const yard = await alarmingYard();
    await yard.wait(180_000);
    expect(await isEscapeShocked(yard)).toBe(true);
  });

  test('is emptied by Stop, and the owner is told why', async () => {
    const yard = await emptiedByStop();
    expect(await isEscapeShocked(yard)).toBe(false);
    expect(withheld(yard)).toBe('allowanceSpent');
  });

  test('is not emptied by a Stop with no alarm', async () => {
    const yard = await armedYard();
    yard.stop();
    expect(await isEscapeShocked(yard)).toBe(true);
  });

  test.each([
    [30_000, true],
    [30_001, false],
  ])('after a link lost for %d ms allows a shock: %s', async (ms, allowed) => {
    const yard = await armedYard();
    await yard.wait(40_000);
    yard.radio.setState('off');
    await yard.wait(ms);
    yard.radio.setState('on');
    expect(await isEscapeShocked(yard)).toBe(allowed);
  });

  test.each([
    [59_999, []],
    [60_000, [65]],
  ])('after %d ms inside gives shocks at %j', async (insideMs, times) => {
    const yard = await emptiedByStop();
    await yard.stay(IN, 60);
    await yard.until(3000 + insideMs);
    await yard.fix(IN);
    await yard.until(63_000);
    await yard.stay(OUT, 2);
    expect(yard.feltAt()).toEqual([2, 65]);
    expect(yard.shockedAt().slice(1)).toEqual(times);
  });

  test.each([
    ['arming again', yard => [yard.disarm(), yard.arm()]],
    ['a minute outside', yard => yard.stay(OUT, 65)],
    [
      'a minute inside that one fix breaks',
      yard => yard.walk([...Array(35).fill(IN), OUT, ...Array(35).fill(IN)]),
    ],
    [
      'a minute inside two different fences',
      async yard => {
        await yard.stay(IN, 35);
        yard.editFence({ radiusFt: 105 });
        await yard.stay(IN, 35);
      },
    ],
    [
      'a minute with no fence',
      async yard => {
        yard.store.dispatch(fenceDeleted(yard.state().fences[0].id));
        await yard.stay(IN, 65);
        yard.services.ownerData.saveFence({ ...circle(3), name: 'New' });
        yard.arm();
      },
    ],
  ])('is not refilled by %s', async (_, action) => {
    const yard = await emptiedByStop();
    await action(yard);
    expect(await isEscapeShocked(yard)).toBe(false);
  });

  test('is empty after a restart', async () => {
    const yard = await armedYard();
    await yard.services.persistence.flush();
    await yard.process.kill();
    const { opening, services } = yard.phone.launch();
    await opening;
    await yard.walk([IN]);
    services.monitoring.arm();
    await yard.stay(OUT, 2);
    expect([yard.feltAt(), yard.shockedAt()]).toEqual([[3], []]);
  });
});

test('no shock is said to be withheld where none is due', async () => {
  const level2 = await alarmingYard(circle(2));
  await level2.wait(4000);
  expect([withheld(level2), withheld(await armedYard())]).toEqual([null, null]);
});
