import { circle, LINE_M } from '../support/places';
import {
  alarmingYard,
  armedYard,
  everyFive,
  IN,
  openYard,
  OUT,
} from '../support/yard';

const FIFTY_METRES_AWAY = 50 - LINE_M;

test('Escape alarm', async () => {
  const yard = await armedYard(circle(2));
  await yard.stay(FIFTY_METRES_AWAY, 2);
  expect(yard.zone()).toBe('alarming');

  await yard.wait(15_000);
  expect(yard.felt).toEqual(
    everyFive(2, 4).map(second => ({
      atMs: second * 1000,
      sound: true,
      vibration: 4,
      shock: null,
      light: false,
    })),
  );
  const { alarms, collars, fences } = yard.state();
  expect(alarms).toEqual([
    {
      id: expect.any(String),
      collarId: collars[0].id,
      fenceId: fences[0].id,
      level: 2,
      startedAt: yard.services.clock.wallMs() - 15_000,
      endedAt: null,
      endReason: null,
    },
  ]);
});

test('Jitter filter', async () => {
  const yard = await armedYard(circle(2));
  await yard.walk([FIFTY_METRES_AWAY, IN]);
  await yard.wait(10_000);
  expect(yard.zone()).toBe('inside');
  expect(yard.state().alarms).toEqual([]);
  expect(yard.radioTap.frames).toEqual([]);
});

test('Timeout', async () => {
  const yard = await alarmingYard(circle(2));
  await yard.stay(OUT, 240);
  expect(yard.feltAt()).toEqual(everyFive(2, 36));
  expect(yard.endReasons()).toEqual(['timeout']);
  expect(yard.alarmLengths()).toEqual([180_000]);

  await yard.walk([IN, OUT, OUT]);
  expect(yard.endReasons()).toEqual(['timeout', null]);
});

test('Return', async () => {
  const yard = await alarmingYard(circle(2));
  await yard.stay(IN, 2);
  expect(yard.endReasons()).toEqual(['returned']);
  expect(yard.alarmLengths()).toEqual([2000]);

  await yard.stay(IN, 10);
  expect(yard.feltAt()).toEqual([2]);
});

test('Manual shock', async () => {
  const yard = await openYard();
  const { train } = yard.services;
  train.setIntensity('shock', 4);

  train.press('shock');
  await yard.wait(100);
  train.release();
  await yard.until(5000);
  expect(yard.radioTap.frames).toEqual([]);

  train.press('shock');
  await yard.wait(1000);
  expect(yard.felt).toEqual([
    { atMs: 6000, sound: false, vibration: null, shock: 4, light: false },
  ]);
  expect(yard.state().commands).toMatchObject([
    { kind: 'shock', intensity: 4, acked: true },
  ]);
});

test('Sleep', async () => {
  const yard = await openYard();
  await yard.fix(IN);
  const lastSeen = yard.status().fix;
  await yard.setAsleep(true);
  await yard.wait(600_000);
  expect(yard.chip()).toBe('Collar asleep');
  expect(yard.status().fix).toEqual(lastSeen);

  await yard.setAsleep(false);
  await yard.walk([IN + 10]);
  expect(yard.chip()).toBe('Inside');
  expect(yard.status().fix.lat).toBeGreaterThan(lastSeen.lat);
});
