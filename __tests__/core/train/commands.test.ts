import { openTrainer, withTrainer } from '../../support/trainer';
import { alarmingYard, OUT } from '../../support/yard';

const NOTHING = { sound: false, light: false, vibration: null, shock: null };

describe('Send', () => {
  test.each([
    ['sound', { sound: true }, null],
    ['light', { light: true }, null],
    ['vibration', { vibration: 2 }, 2],
    ['shock', { shock: 5 }, 5],
  ])('gives %s alone, and logs it', async (kind, pulse, intensity) => {
    const owner = await openTrainer();
    owner.train.setIntensity('vibration', 2);
    owner.train.setIntensity('shock', 5);
    owner.tap(kind);
    expect(owner.training().selected).toBe(kind);
    expect(owner.radioTap.frames).toEqual([]);

    const pressedAt = owner.services.clock.wallMs();
    const atMs = kind === 'shock' ? 1000 : 0;
    await owner.hold('send', 3000);
    expect(owner.felt).toEqual([{ atMs, ...NOTHING, ...pulse }]);
    expect(owner.feedback.at(-1)).toEqual({
      what: 'acknowledged',
      kind,
      intensity,
    });
    expect(owner.state().commands).toEqual([
      {
        id: expect.any(String),
        collarId: owner.state().collars[0].id,
        kind,
        intensity,
        sentAt: pressedAt + atMs,
        acked: true,
      },
    ]);
  });

  test('held by a key that repeats sends once', async () => {
    const owner = await openTrainer();
    for (let i = 0; i < 10; i++) {
      owner.train.press('send');
      await owner.wait(400);
    }
    expect(owner.feltAt()).toEqual([0]);
  });

  test.each([
    [
      'comes back to the front',
      ({ phone }) => [false, true].forEach(phone.setForeground),
    ],
    ['reconnects', owner => owner.dropLink()],
  ])(
    'works at once when the app %s after a release was lost',
    async (_, interrupt) => {
      const owner = await openTrainer();
      owner.train.press('light');
      await interrupt(owner);
      owner.tap('send');
      expect(owner.felt).toMatchObject([{ light: true }]);
    },
  );

  test('reaches a sleeping collar', async () => {
    const owner = await openTrainer();
    await owner.setAsleep(true);
    await owner.send('sound');
    expect(owner.acked()).toEqual([true]);
  });

  test('does nothing from the background', async () => {
    const owner = await openTrainer();
    owner.phone.setForeground(false);
    await owner.send('sound');
    await owner.hold('shock', 1500);
    expect(owner.radioTap.frames).toEqual([]);
  });

  test('while disconnected is not kept for the reconnection', async () => {
    const owner = await openTrainer();
    await owner.leaveRange();
    await owner.send('sound');
    owner.commands.issue('shock', 2);
    owner.collar.setInRange(true);
    await owner.wait(9500);
    await owner.hold('shock', 3000);
    expect(owner.state().collars[0].state).toBe('awake');
    expect([owner.felt, owner.acked()]).toEqual([[], []]);
    expect(owner.told()).toEqual(['disconnected']);
  });

  test('with no collar says so', async () => {
    const owner = await openTrainer();
    owner.services.ownerData.forgetCollar(owner.state().collars[0].id);
    owner.commands.issue('sound', 1);
    expect(owner.told()).toEqual(['disconnected']);
  });
});

describe('the frame reaches the radio first', () => {
  /** What had happened by the time of the write, and by the end of the task that `act` is. */
  function observeTask(owner, act) {
    const happened = [];
    const note = what => () => happened.push(what);
    owner.store.subscribe(note('store'));
    owner.train.onFeedback(note('feedback'));
    owner.phone.events.on('buzzed', note('buzz'));
    jest.spyOn(owner.phone.storage, 'setItem').mockImplementation(async () => {
      happened.push('storage');
    });
    owner.radioTap.nextWrite = write => {
      happened.push('radio');
      return write();
    };
    act();
    return [...happened];
  }

  test('in the task of the press', async () => {
    const owner = await openTrainer();
    const happened = observeTask(owner, () => owner.train.press('send'));
    expect(happened[0]).toBe('radio');
    expect(happened).toContain('feedback');
  });

  test('in the task that ends the hold', async () => {
    const owner = await openTrainer();
    const setTimer = jest.spyOn(owner.process.clock, 'setTimer');
    owner.train.press('shock');
    const [, endHold] = setTimer.mock.calls.find(([ms]) => ms === 1000);
    owner.process.stallTimers();
    await owner.wait(1000);
    expect(observeTask(owner, endHold)[0]).toBe('radio');
  });

  test("in the task of a screen reader's confirmation", async () => {
    const owner = await openTrainer();
    owner.train.activate('shock');
    await owner.wait(1000);
    expect(observeTask(owner, owner.train.confirmShock)[0]).toBe('radio');
  });
});

describe('one command a second', () => {
  test.each([
    [999, [0], 'tooSoon'],
    [1000, [0, 1], 'acknowledged'],
  ])('another kind %d ms later is felt at %j', async (ms, times, told) => {
    const owner = await openTrainer();
    await owner.send('vibration');
    await owner.wait(ms);
    expect(owner.training().isResting).toBe(ms < 1000);
    await owner.send('light');
    await owner.wait(5000);
    expect([owner.feltAt(), owner.told().at(-1)]).toEqual([times, told]);
    expect(owner.state().commands).toHaveLength(times.length);
  });

  test('however Send is mashed and the clock is set', async () => {
    const owner = await openTrainer();
    for (let i = 0; i < 25; i++) {
      owner.phone.wallShiftMs += 60_000;
      await owner.hold('send', 125);
    }
    expect(owner.feltAt()).toEqual([0, 1, 2, 3]);
  });
});

describe('intensity', () => {
  test.each([0, 6, 2.5, -1, 257, NaN, Infinity, '3', undefined])(
    '%p is neither taken nor sent',
    async level => {
      const owner = await openTrainer();
      owner.train.setIntensity('shock', level);
      owner.train.setIntensity('vibration', level);
      expect(owner.state().intensities).toEqual({ vibration: 1, shock: 1 });

      owner.commands.issue('shock', level);
      owner.commands.issue('vibration', level);
      expect(owner.told()).toEqual(['badIntensity', 'badIntensity']);
      expect([owner.radioTap.frames, owner.acked()]).toEqual([[], []]);
    },
  );

  test('goes back to 1 for another collar', async () => {
    const owner = await openTrainer();
    owner.train.setIntensity('shock', 5);
    owner.train.setIntensity('vibration', 3);
    owner.switchToSpareCollar();
    expect(owner.state().intensities).toEqual({ vibration: 1, shock: 1 });
  });
});

describe('a manual shock during an alarm', () => {
  /** The alarm's frames are due at 2 s and 7 s, each with fresh evidence. */
  async function shockAt(atMs) {
    const owner = withTrainer(await alarmingYard());
    owner.time.after(3000, () => owner.fix(OUT));
    await owner.until(atMs - 1000);
    await owner.hold('shock', 1000);
    await owner.until(9000);
    return owner;
  }

  test.each([
    [6000, [2, 6, 7]],
    [6001, [2, 6.001]],
  ])('at %d ms leaves shocks at %j, and every frame', async (atMs, times) => {
    const owner = await shockAt(atMs);
    expect(owner.shockedAt()).toEqual(times);
    expect(owner.felt[2]).toMatchObject({
      atMs: 7000,
      sound: true,
      vibration: 4,
    });
  });

  test.each([
    [7999, [2, 7], 'shockTooSoon'],
    [8000, [2, 7, 8], 'acknowledged'],
  ])('at %d ms leaves shocks at %j', async (atMs, times, told) => {
    const owner = await shockAt(atMs);
    expect([owner.shockedAt(), owner.told().at(-1)]).toEqual([times, told]);
  });
});
