import { countRendersByFixes } from '../../bench/renders';
import { centreOf, expect, openHistory, raiseAlarm, test } from './fixtures';

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('a newcomer sees an alarm within half a minute', async ({ demo }) => {
    await demo.loadSampleYard();
    await demo.tap('Arm');
    await expect(demo.dialog).toContainText(
      'only while this phone is within Bluetooth range',
    );
    await demo.answer('OK');
    await demo.stopTime();
    await demo.simulate('Open the gate');
    await demo.pass(12);
    await expect(demo.chip).toContainText('Alarm running');
  });

  test('the dog can be dragged out of the yard', async ({ yard: demo }) => {
    const { x, y } = await centreOf(
      demo.panel.getByRole('img', { name: /Drag the dog/ }),
    );
    await demo.page.mouse.move(x, y);
    await demo.page.mouse.down();
    await demo.page.mouse.move(x + 120, y);
    await demo.page.mouse.up();
    await expect(demo.chip).toHaveText('Outside');
  });
});

test('a lost link ends the alarm, says so, and is retried', async ({
  yard: demo,
}) => {
  await demo.armFirstTime();
  await demo.stopTime();
  await raiseAlarm(demo);
  await demo.simulate('Out of range');
  await demo.pass(25);
  await expect(demo.chip).toHaveText('Disconnected');
  await expect(demo.text('Collar disconnected')).toBeVisible();
  await expect(
    demo.text('Not watching: the collar is disconnected'),
  ).toBeVisible();
  await expect(
    demo.notifications.filter({ hasText: 'Collar out of range' }),
  ).toHaveCount(1);

  await demo.simulate('Out of range');
  await demo.pass(7);
  await expect(demo.chip).toHaveText('Outside');
  await expect(demo.text('Paused until the dog is back inside')).toBeVisible();
  await expect(demo.felt).toHaveCount(1);
  await demo.page.clock.resume();
  await expect(await openHistory(demo)).toHaveText([/Disconnected after/]);
});

test('arming says why it is refused, and warns of a dog already outside', async ({
  yard: demo,
}) => {
  await demo.simulate('No GPS');
  await demo.pass(32);
  await expect(demo.chip).toHaveText('No fix');
  await demo.tap('Arm');
  await expect(demo.dialog).toContainText('Press the collar button');
  await demo.answer('OK');
  await expect(demo.text('Monitoring is off')).toBeVisible();

  await demo.carryDog(50);
  await demo.simulate('No GPS');
  await expect(demo.chip).toHaveText('Outside');
  await demo.tap('Arm');
  await expect(demo.dialog).toContainText('Dog is already outside the zone');
  await demo.pass(20);
  await expect(demo.felt).toHaveCount(0);
});

test('arming with notifications denied says so until they are allowed', async ({
  yard: demo,
}) => {
  await demo.simulate('Deny notifications');
  await demo.armFirstTime();
  await expect(demo.text('Notifications are off')).toBeVisible();
  await demo.simulate('Deny notifications');
  await expect(demo.text('Notifications are off')).toBeHidden();
});

test('the alarm bar says why a shock is withheld', async ({ yard: demo }) => {
  await demo.openTab('Fences');
  await demo.tap(/^Back garden/);
  await demo.choose('Level 3');
  await expect(
    demo.text('a shock every 5 s for up to 3 minutes'),
  ).toBeVisible();
  await demo.tap('Save');
  await demo.openTab('Map');
  await demo.armFirstTime();
  await demo.stopTime();
  await raiseAlarm(demo);
  await demo.simulate('No GPS');
  await demo.pass(5);
  await expect(demo.text('Shock withheld: no fresh position')).toBeVisible();
  await expect(demo.felt).toHaveText([
    'SoundVibration 2',
    'SoundVibration 2Shock 1',
  ]);
});

test('weak GPS and a low battery are shown', async ({ yard: demo }) => {
  await demo.simulate('Weak GPS');
  await demo.simulate('Low battery');
  await expect(demo.text('Weak GPS signal')).toBeVisible();
  await expect(
    demo.app.getByRole('img', { name: 'Collar battery 9%' }),
  ).toBeVisible();
  await expect(demo.notifications).toHaveText([/battery almost empty/]);
});

test('the map keeps an escaping dog in view without reloading, and Centre on dog undoes a pan', async ({
  yard: demo,
}) => {
  await demo.map
    .locator('body')
    .evaluate(body => (body.dataset.mark = 'first load'));
  await demo.carryDog(200);
  await expect(demo.chip).toHaveText('Outside');
  await expect(demo.map.locator('.dog')).toBeInViewport();

  await demo.page.mouse.move(300, 300);
  await demo.page.mouse.down();
  await demo.page.mouse.move(60, 450, { steps: 5 });
  await demo.pass(1);
  await demo.page.mouse.up();
  await demo.pass(1);
  await demo.tap('Centre on dog');
  await demo.stopTime();
  expect(
    Math.abs((await centreOf(demo.map.locator('.dog'))).x - 195),
  ).toBeLessThan(10);
  await demo.tap('Switch to the China map');
  await expect(demo.map.locator('img[src*="/gcj02/"]').first()).toBeAttached();
  await expect(demo.map.locator('body')).toHaveAttribute(
    'data-mark',
    'first load',
  );
});

test.describe('the map page', () => {
  test.use({ expectedErrors: /Content Security Policy|Refused to|violates/ });

  test('draws markup as text, and can reach nothing but its tiles', async ({
    yard: demo,
    demoUrl,
  }) => {
    await demo.mapPoint({ x: 0, y: 0 });
    await demo.stopTime();
    const label = '<img src=x>';
    const dog = {
      at: (await demo.state()).monitor.fix,
      headingDeg: null,
      accuracyM: 1,
      label,
      colour: 'red',
    };
    const message = JSON.stringify({
      type: 'scene',
      scene: { fence: null, owner: null, handles: [], dog },
    });
    await demo.app
      .locator('iframe')
      .evaluate(
        (frame, text) => frame.contentWindow.postMessage(text, '*'),
        message,
      );
    await expect(demo.map.locator('.label')).toHaveText(label);

    // The same server under another name is not the tile host.
    const tile = `${demoUrl}tiles/wgs84/1/0/0.svg`;
    const reached = await demo.map.locator('body').evaluate(
      (_, [allowed, other]) => {
        const attempt = work =>
          work.then(
            () => true,
            () => false,
          );
        const image = src =>
          attempt(Object.assign(new Image(), { src }).decode());
        return Promise.all([
          image(allowed),
          image(other),
          attempt(fetch(allowed, { mode: 'no-cors' })),
        ]);
      },
      [tile, tile.replace('127.0.0.1', 'localhost')],
    );
    expect(reached).toEqual([true, false, false]);
  });
});

test('a fix renders nothing outside the Map tab', async ({ demo }) => {
  const { inMapTab, ...rest } = await countRendersByFixes(demo);
  expect(inMapTab).toBeGreaterThan(20);
  expect(rest).toEqual({ elsewhere: 0, pageLoads: 0 });
});
