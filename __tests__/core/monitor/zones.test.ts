import { fenceActivated, fenceDeleted } from '../../../src/store/slices/fences';
import { circle, HOME, place, polygon } from '../../support/places';
import { alarmingYard, armedYard, IN, openYard, OUT } from '../../support/yard';

const WEAK = { accuracyM: 40 };
const activeFenceId = yard => yard.state().fences[0].id;

const yardThatIs = {
  async unknown() {
    const yard = await armedYard();
    yard.editFence({ shockIntensity: 1 });
    return yard;
  },
  inside: armedYard,
  async outside() {
    const yard = await armedYard();
    await yard.walk([OUT]);
    return yard;
  },
  alarming: alarmingYard,
  async cooldown() {
    const yard = await openYard();
    await yard.fix(OUT);
    yard.arm();
    return yard;
  },
};

describe('arming', () => {
  test.each([
    [IN, {}, 'inside', []],
    [OUT, {}, 'cooldown', ['Dog is already outside the zone']],
    [OUT, WEAK, 'unknown', []],
  ])('at %d m with %j gives %s', async (beyondM, reported, zone, titles) => {
    const yard = await openYard();
    await yard.fix(beyondM, reported);
    expect(yard.arm()).toBeNull();
    expect(yard.zone()).toBe(zone);
    expect(yard.notices.map(({ title }) => title)).toEqual(titles);
  });

  test.each([
    [30_000, null, 'inside'],
    [30_001, 'noFreshFix', 'disarmed'],
  ])('with a fix %d ms old answers %s', async (ageMs, refusal, zone) => {
    const yard = await openYard();
    await yard.fix(IN);
    await yard.wait(ageMs);
    expect([yard.arm(), yard.zone()]).toEqual([refusal, zone]);
  });

  test('is refused before the first fix, and is not remembered', async () => {
    const yard = await openYard();
    expect(yard.arm()).toBe('noFreshFix');
    await yard.walk([IN, OUT, OUT, OUT]);
    expect([yard.zone(), yard.felt]).toEqual(['disarmed', []]);
  });

  test('is refused without a fence', async () => {
    const yard = await openYard();
    await yard.fix(IN);
    yard.store.dispatch(fenceDeleted(activeFenceId(yard)));
    expect([yard.arm(), yard.zone()]).toEqual(['noFence', 'disarmed']);
  });

  test('is refused while disconnected', async () => {
    const yard = await openYard();
    await yard.fix(IN);
    await yard.leaveRange();
    expect([yard.arm(), yard.zone()]).toEqual(['disconnected', 'disarmed']);
  });

  test('works while the collar sleeps, if its fix is fresh', async () => {
    const yard = await openYard();
    await yard.fix(IN);
    await yard.setAsleep(true);
    expect([yard.arm(), yard.zone()]).toEqual([null, 'inside']);
  });

  test('does not count the fixes before it towards an alarm', async () => {
    const yard = await openYard();
    await yard.walk([IN, OUT]);
    yard.arm();
    await yard.stay(OUT, 8);
    expect([yard.zone(), yard.felt]).toEqual(['cooldown', []]);
  });
});

describe('fixes move the zone', () => {
  test.each([
    ['unknown', [IN], 'inside', []],
    ['unknown', [OUT, OUT, OUT], 'cooldown', []],
    ['inside', [IN], 'inside', []],
    ['inside', [OUT], 'outside', []],
    ['inside', [OUT, IN, OUT, IN], 'inside', []],
    ['outside', [IN], 'inside', []],
    ['outside', [OUT], 'alarming', [null]],
    ['alarming', [IN], 'alarming', [null]],
    ['alarming', [IN, OUT, IN], 'alarming', [null]],
    ['alarming', [IN, IN], 'inside', ['returned']],
    ['alarming', [IN, IN, OUT, OUT], 'alarming', ['returned', null]],
    ['cooldown', [OUT, OUT, OUT], 'cooldown', []],
    ['cooldown', [IN], 'inside', []],
    ['cooldown', [IN, OUT, OUT], 'alarming', [null]],
  ])('from %s by %j to %s', async (from, fixes, to, endReasons) => {
    const yard = await yardThatIs[from]();
    expect(yard.zone()).toBe(from);
    await yard.walk(fixes);
    expect([yard.zone(), yard.endReasons()]).toEqual([to, endReasons]);
  });

  test('in a polygon across the antimeridian', async () => {
    const taveuni = { lat: -16.85, lon: 179.9999 };
    const triangle = [
      [-80, -30],
      [80, -30],
      [0, 90],
    ];
    const yard = await openYard(polygon(1, triangle, taveuni));
    await yard.fix(0, taveuni);
    yard.arm();
    await yard.stay(0, 2, place(-45, 0, taveuni));
    await yard.stay(0, 2, place(45, 0, taveuni));
    expect(yard.zone()).toBe('inside');
    await yard.stay(0, 2, place(75, 0, taveuni));
    expect(yard.feltAt()).toEqual([6]);
  });
});

describe.each(Object.keys(yardThatIs))('while %s', from => {
  const isAlarming = from === 'alarming';
  const stopped = isAlarming ? ['user_stopped'] : [];

  async function after(action) {
    const yard = await yardThatIs[from]();
    await action(yard);
    const framesSoFar = yard.radioTap.frames.length;
    await yard.wait(6000);
    const goesOn = yard.radioTap.frames.length > framesSoFar;
    return { zone: yard.zone(), endReasons: yard.endReasons(), goesOn };
  }

  test.each([
    ['Disarm', yard => yard.disarm()],
    [
      'deleting the fence',
      yard => yard.store.dispatch(fenceDeleted(activeFenceId(yard))),
    ],
  ])('%s disarms', async (_, action) => {
    expect(await after(action)).toEqual({
      zone: 'disarmed',
      endReasons: stopped,
      goesOn: false,
    });
  });

  test.each([
    ['forgetting the collar', (data, id) => data.forgetCollar(id)],
    ['Delete all data', data => data.deleteAll()],
  ])('%s disarms and leaves no log', async (_, action) => {
    expect(
      await after(({ services, state }) =>
        action(services.ownerData, state().collars[0].id),
      ),
    ).toEqual({ zone: 'disarmed', endReasons: [], goesOn: false });
  });

  test('switching collars disarms', async () => {
    expect(await after(yard => yard.switchToSpareCollar())).toEqual({
      zone: 'disarmed',
      endReasons: stopped,
      goesOn: false,
    });
  });

  test.each([
    ['changing the fence', yard => yard.editFence({ radiusFt: 101 })],
    [
      'switching to a fence with the same rules',
      ({ services, store, state }) => {
        services.ownerData.saveFence(state().fences[0], 'twin');
        store.dispatch(fenceActivated('twin'));
      },
    ],
  ])('%s starts again from unknown', async (_, action) => {
    expect(await after(action)).toEqual({
      zone: 'unknown',
      endReasons: stopped,
      goesOn: false,
    });
  });

  test.each([
    ['renaming the fence', yard => yard.editFence({ name: 'Paddock' })],
    ['arming again', yard => yard.arm()],
  ])('%s changes nothing', async (_, action) => {
    expect(await after(action)).toEqual({
      zone: from,
      endReasons: isAlarming ? [null] : [],
      goesOn: isAlarming,
    });
  });

  test('Stop ends an alarm and nothing else', async () => {
    expect(await after(yard => yard.stop())).toEqual({
      zone: isAlarming ? 'cooldown' : from,
      endReasons: stopped,
      goesOn: false,
    });
  });

  test('a lost link ends an alarm and keeps the app armed', async () => {
    expect(await after(yard => yard.leaveRange())).toEqual({
      zone: { alarming: 'cooldown', outside: 'inside' }[from] ?? from,
      endReasons: isAlarming ? ['disconnected'] : [],
      goesOn: false,
    });
  });
});

describe('an edit', () => {
  test.each([
    { centerLat: HOME.lat + 1e-5 },
    { centerLon: HOME.lon + 1e-5 },
    { alarmLevel: 2 },
    { vibrationIntensity: 5 },
    { shockIntensity: 5 },
  ])('of %j ends the alarm and starts none', async changes => {
    const yard = await alarmingYard();
    yard.editFence(changes);
    await yard.stay(OUT, 8);
    expect([yard.zone(), yard.feltAt()]).toEqual(['cooldown', [2]]);
  });

  test('that leaves a resting dog outside corrects nobody', async () => {
    const yard = await armedYard(circle(3, 500));
    await yard.stay(OUT, 3);
    yard.editFence({ radiusFt: 100 });
    expect(yard.chip()).toBe('Outside');
    await yard.stay(OUT, 8);
    expect([yard.felt, yard.tray()]).toEqual([[], ['startedOutside']]);
  });

  test('does not arm a disarmed app', async () => {
    const yard = await openYard();
    await yard.fix(IN);
    yard.editFence({ radiusFt: 200 });
    expect(yard.zone()).toBe('disarmed');
  });
});

describe('an alarm that has ended stays ended while the dog is out', () => {
  test.each([
    ['Stop', yard => yard.stop()],
    ['Disarm and Arm', yard => [yard.disarm(), yard.arm()]],
    ['a reconnection', yard => yard.dropLink()],
  ])('after %s', async (_, end) => {
    const yard = await alarmingYard();
    await end(yard);
    await yard.stay(OUT, 12);
    expect([yard.zone(), yard.feltAt()]).toEqual(['cooldown', [2]]);
  });
});

describe('an escape is still noticed', () => {
  test.each([
    ['a reconnection', yard => yard.dropLink()],
    ['a collar reboot', yard => yard.collar.reboot()],
    ['sleep', yard => yard.setAsleep(true)],
  ])('after %s', async (_, interruption) => {
    const yard = await armedYard();
    await interruption(yard);
    await yard.until(10_000);
    await yard.stay(OUT, 2);
    expect(yard.feltAt()).toEqual([12]);
  });
});

test('a switch of collars keeps the fence, but no position and no allowance', async () => {
  const yard = await armedYard();
  const [{ id }] = yard.state().collars;
  yard.switchToSpareCollar();
  yard.services.ownerData.switchCollar(id);
  await yard.wait(0);
  expect([yard.status().fix, yard.arm()]).toEqual([null, 'noFreshFix']);

  await yard.walk([IN]);
  yard.arm();
  await yard.stay(OUT, 2);
  expect([yard.feltAt(), yard.shockedAt()]).toEqual([[3], []]);
});
