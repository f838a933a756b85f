import { openTrainer } from '../../support/trainer';

describe.each(['shock', 'send'])('holding %s with Shock selected', key => {
  async function shockSelected() {
    const owner = await openTrainer();
    owner.train.setIntensity('shock', 2);
    owner.train.press('shock');
    owner.train.cancel();
    owner.train.release();
    owner.buzzes.length = 0;
    return owner;
  }

  test.each([0, 999])('for %d ms only hints', async ms => {
    const owner = await shockSelected();
    await owner.hold(key, ms);
    await owner.wait(5000);
    expect(owner.radioTap.frames).toEqual([]);
    expect(owner.feedback).toEqual([
      { what: 'holdLonger', kind: 'shock', intensity: 2 },
    ]);
    expect(owner.state().commands).toEqual([]);
  });

  test.each([1000, 5000])('for %d ms is one shock, at 1 s', async ms => {
    const owner = await shockSelected();
    await owner.hold(key, ms);
    await owner.wait(5000);
    expect(owner.felt).toMatchObject([{ atMs: 1000, shock: 2 }]);
    expect(owner.told()).toEqual(['sent', 'acknowledged']);
    expect(owner.buzzes).toEqual(['holdStarted', 'sent']);
  });
});

test('the ring shows from the press until the shock', async () => {
  const owner = await openTrainer();
  owner.train.press('shock');
  await owner.wait(999);
  expect(owner.training().confirmation).toBe('holding');
  await owner.wait(1);
  expect(owner.training().confirmation).toBeNull();
});

test('short holds do not add up', async () => {
  const owner = await openTrainer();
  for (let i = 0; i < 4; i++) {
    await owner.hold('shock', 700);
  }
  await owner.wait(2000);
  expect(owner.radioTap.frames).toEqual([]);
});

const INTERRUPTIONS = [
  ['sliding off or leaving the screen', ({ train }) => train.cancel()],
  ['another selection', ({ train }) => train.press('sound')],
  [
    'another selection by screen reader',
    ({ train }) => train.activate('light'),
  ],
  ['a new shock intensity', ({ train }) => train.setIntensity('shock', 5)],
  [
    'a new vibration intensity',
    ({ train }) => train.setIntensity('vibration', 5),
  ],
  ['a lost link', owner => owner.leaveRange()],
  ['a switch of collars', owner => owner.switchToSpareCollar()],
  [
    'a moment without Bluetooth',
    ({ radio }) => ['off', 'on'].forEach(radio.setState),
  ],
  [
    'a moment in the background',
    ({ phone }) => [false, true].forEach(phone.setForeground),
  ],
];

describe('a hold', () => {
  test.each([
    ...INTERRUPTIONS,
    ['a second finger on Shock', ({ train }) => train.press('shock')],
    ['a second finger on Send', ({ train }) => train.press('send')],
  ])('is cancelled by %s', async (_, interrupt) => {
    const owner = await openTrainer();
    owner.train.press('shock');
    await owner.wait(990);
    await interrupt(owner);
    expect(owner.training().confirmation).toBeNull();
    await owner.wait(5000);
    owner.train.release();
    expect([owner.radioTap.frames, owner.told()]).toEqual([[], []]);
  });

  test.each([
    ['a fix', owner => owner.fix(0)],
    ['the collar falling asleep', owner => owner.setAsleep(true)],
    ['the clock being set forward', ({ phone }) => (phone.wallShiftMs = 9e6)],
    ['the clock being set back', ({ phone }) => (phone.wallShiftMs = -9e6)],
    ['the same intensity', ({ train }) => train.setIntensity('shock', 1)],
    ['a confirmation nobody asked for', ({ train }) => train.confirmShock()],
  ])('is neither ended nor hurried by %s', async (_, event) => {
    const owner = await openTrainer();
    owner.train.press('shock');
    await owner.wait(400);
    await event(owner);
    await owner.wait(2000);
    expect(owner.shockedAt()).toEqual([1]);
  });

  test.each([
    [250, [1.25], ['sent', 'acknowledged']],
    [251, [], ['holdInterrupted']],
  ])('whose timer is %d ms late shocks at %j', async (lateMs, times, told) => {
    const owner = await openTrainer();
    owner.train.press('shock');
    owner.process.freeze(1000 + lateMs);
    await owner.wait(3000);
    expect([owner.shockedAt(), owner.told()]).toEqual([times, told]);
    expect(owner.training().confirmation).toBeNull();
  });

  test('whose timer is early waits for the clock', async () => {
    const owner = await openTrainer();
    const { clock } = owner.process;
    const { setTimer } = clock;
    jest
      .spyOn(clock, 'setTimer')
      .mockImplementationOnce((ms, run) => setTimer(ms - 300, run));
    await owner.hold('shock', 2000);
    expect(owner.shockedAt()).toEqual([1]);
  });
});

describe('a screen reader', () => {
  async function asked() {
    const owner = await openTrainer();
    owner.train.activate('shock');
    return owner;
  }

  test.each([
    [0, 'askedWaiting', []],
    [999, 'askedWaiting', []],
    [1000, 'askedReady', [1]],
    [9999, 'askedReady', [9.999]],
    [10_000, null, []],
  ])('confirming after %d ms finds %s', async (ms, stage, times) => {
    const owner = await asked();
    await owner.wait(ms);
    expect(owner.training().confirmation).toBe(stage);
    owner.train.confirmShock();
    await owner.wait(20_000);
    expect(owner.shockedAt()).toEqual(times);
  });

  test.each([
    [9999, 1],
    [10_000, 0],
  ])('with no timer, confirming after %d ms sends %d', async (ms, count) => {
    const owner = await asked();
    await owner.wait(1000);
    owner.process.stallTimers();
    await owner.until(ms);
    owner.train.confirmShock();
    expect(owner.radioTap.frames).toHaveLength(count);
    expect(owner.training().confirmation).toBeNull();
  });

  test('gets one shock for one question', async () => {
    const owner = await asked();
    for (let i = 0; i < 3; i++) {
      await owner.wait(1500);
      owner.train.confirmShock();
    }
    expect(owner.shockedAt()).toEqual([1.5]);
  });

  test('never confirms by activating again', async () => {
    const owner = await asked();
    for (const key of ['shock', 'send', 'send']) {
      await owner.wait(1500);
      owner.train.activate(key);
    }
    expect(owner.training().confirmation).toBe('askedWaiting');
    expect(owner.radioTap.frames).toEqual([]);
  });

  test('keeps the question through a stray release', async () => {
    const owner = await asked();
    owner.train.release();
    expect(owner.training().confirmation).toBe('askedWaiting');
  });

  test.each(INTERRUPTIONS)('loses the question on %s', async (_, interrupt) => {
    const owner = await asked();
    await owner.wait(2000);
    await interrupt(owner);
    await owner.wait(500);
    owner.train.confirmShock();
    expect(owner.radioTap.frames).toEqual([]);
  });

  test('sends the other kinds at once', async () => {
    const owner = await openTrainer();
    owner.train.activate('light');
    owner.train.activate('send');
    expect(owner.felt).toMatchObject([{ atMs: 0, light: true }]);
    expect(owner.training().confirmation).toBeNull();
  });
});
