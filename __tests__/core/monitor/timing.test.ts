import { circle } from '../../support/places';
import {
  alarmingYard,
  armedYard,
  everyFive,
  IN,
  OUT,
} from '../../support/yard';

test.each([
  [1, null, null],
  [2, 4, null],
  [3, 4, 3],
])('level %d sounds, with vibration %s and shock %s', async (...row) => {
  const [level, vibration, shock] = row;
  const yard = await alarmingYard(circle(level));
  expect(yard.felt).toEqual([
    { atMs: 2000, sound: true, light: false, vibration, shock },
  ]);
});

describe('an alarm lasts 180 s and 36 frames', () => {
  test('to the millisecond, with no fix to prompt it', async () => {
    const yard = await alarmingYard();
    await yard.wait(179_999);
    expect(yard.zone()).toBe('alarming');
    await yard.wait(1);
    expect([yard.zone(), yard.alarmLengths()]).toEqual(['cooldown', [180_000]]);
    expect(yard.feltAt()).toEqual(everyFive(2, 36));
  });

  test.each([
    ['no timer ever fires', yard => yard.process.stallTimers()],
    ['the clock is set back', yard => (yard.phone.wallShiftMs -= 86_400_000)],
    ['the clock is set forward', yard => (yard.phone.wallShiftMs += 600_000)],
  ])('when %s', async (_, fault) => {
    const yard = await alarmingYard();
    fault(yard);
    await yard.stay(OUT, 186);
    expect(yard.shockedAt()).toEqual(everyFive(2, 36));
    expect(yard.alarmLengths()).toEqual([180_000]);
  });
});

describe('after a freeze', () => {
  test.each([
    [7500, [2, 7.5, 12, 17]],
    [8000, [2, 8, 12, 17]],
    [8001, [2, 8.001, 17]],
    [16_500, [2, 16.5]],
  ])('until %d ms, frames go at %j', async (thawMs, times) => {
    const yard = await alarmingYard();
    yard.process.freeze(thawMs - 2000);
    await yard.until(20_000);
    expect(yard.feltAt()).toEqual(times);
  });

  test.each([
    [179_999, [2, 181.999]],
    [180_000, [2]],
    [900_000, [2]],
  ])('of %d ms, frames go at %j and the log says 180 s', async (ms, times) => {
    const yard = await alarmingYard();
    yard.process.freeze(ms);
    await yard.wait(ms + 10_000);
    expect(yard.radioTap.frames.map(({ atMs }) => atMs / 1000)).toEqual(times);
    expect(yard.endReasons()).toEqual(['timeout']);
    expect(yard.alarmLengths()).toEqual([180_000]);
  });

  test('that puts the last frame off the grid, the end is still on time', async () => {
    const yard = await alarmingYard();
    yard.process.freeze(178_000);
    await yard.wait(180_000);
    expect([yard.feltAt(), yard.zone()]).toEqual([[2, 180], 'cooldown']);
  });

  test('with the monotonic clock stopped, the uptime ends the alarm', async () => {
    const yard = await alarmingYard();
    yard.process.freeze(300_000, true);
    await yard.wait(300_000);
    await yard.stay(OUT, 10);
    expect(yard.feltAt()).toEqual([2]);
    expect(yard.endReasons()).toEqual(['timeout']);
    expect(yard.alarmLengths()).toEqual([180_000]);
  });

  test('with the monotonic clock stopped and no message since, nothing is felt', async () => {
    const yard = await alarmingYard();
    yard.process.freeze(300_000, true);
    await yard.wait(330_000);
    expect([yard.feltAt(), yard.endReasons()]).toEqual([[2], ['timeout']]);
  });
});

describe('a new alarm', () => {
  test('keeps its first frame 4 s from the last one', async () => {
    const yard = await alarmingYard();
    for (const beyondM of [IN, IN, OUT, OUT]) {
      await yard.wait(500);
      await yard.fix(beyondM);
    }
    expect(yard.endReasons()).toEqual(['returned', null]);
    await yard.until(20_000);
    expect(yard.feltAt()).toEqual([2, 6, 14, 19]);
  });

  test('is not started by a fix that meets the deadline of the last', async () => {
    const yard = await alarmingYard();
    yard.process.stallTimers();
    await yard.wait(178_000);
    await yard.stay(OUT, 4);
    expect([yard.zone(), yard.endReasons()]).toEqual(['cooldown', ['timeout']]);
  });
});

test('Stop wins over a frame that is overdue', async () => {
  const yard = await alarmingYard();
  yard.process.stallTimers();
  await yard.wait(6000);
  yard.stop();
  expect(yard.radioTap.frames).toHaveLength(1);
  expect(yard.alarmLengths()).toEqual([6000]);
});

describe('a frame expires', () => {
  test('2 s ahead', async () => {
    const yard = await alarmingYard();
    await yard.wait(5000);
    expect(yard.expiries()).toEqual([4000, 9000]);
  });

  test('3 s after the fix that justifies its shock', async () => {
    const yard = await alarmingYard();
    await yard.until(4600);
    await yard.fix(OUT);
    await yard.until(7000);
    expect(yard.expiries()).toEqual([4000, 7600]);
  });

  test("before the alarm's end", async () => {
    const yard = await alarmingYard();
    yard.process.freeze(179_200);
    await yard.wait(179_200);
    expect(yard.expiries()).toEqual([4000, 181_999]);
  });

  test('so that one held up in the radio is not felt', async () => {
    const yard = await armedYard();
    yard.radioTap.nextWrite = write =>
      new Promise(resolve => yard.time.after(2001, resolve)).then(write);
    await yard.stay(OUT, 7);
    expect(yard.radioTap.frames).toHaveLength(2);
    expect(yard.feltAt()).toEqual([7]);
  });
});

test('a frame whose write fails is not retried', async () => {
  const yard = await armedYard();
  yard.radioTap.nextWrite = () => Promise.reject(new Error('GATT 133'));
  await yard.stay(OUT, 8);
  expect(yard.radioTap.frames.map(({ atMs }) => atMs)).toEqual([2000, 7000]);
});
