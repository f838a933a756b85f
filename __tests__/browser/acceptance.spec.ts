import { BLOCK } from '../../web/tiles/townPlan';
import {
  centreOf,
  drawCircle,
  expect,
  openHistory,
  raiseAlarm,
  test,
} from './fixtures';

async function armInCircle(demo) {
  await drawCircle(demo);
  await demo.openTab('Map');
  await demo.armFirstTime();
  await expect(demo.text('Monitoring is on')).toBeVisible();
  await demo.stopTime();
}

async function reload(demo) {
  await demo.page.clock.resume();
  await demo.page.reload();
}

test('Empty start', async ({ paired: demo }) => {
  await expect(demo.button('Create fence')).toBeVisible();
  await demo.openTab('Fences');
  await expect(demo.text('No safe zones yet')).toBeVisible();
});

test('Radius limits', async ({ paired: demo }) => {
  await demo.tap('Create fence');
  await demo.longPressMap(0, 28);
  for (const radius of ['90', '3,500']) {
    await demo.field('Radius (ft)').fill(radius);
    await expect(demo.text('Radius must be 100–3,000 ft')).toBeVisible();
    await expect(demo.button('Save')).toBeDisabled();
  }
  await demo.field('Radius (ft)').fill('3,000');
  await demo.tap('Save');
  await expect(demo.text('Circle, 3,000 ft radius')).toBeVisible();

  await reload(demo);
  await demo.openTab('Fences');
  await expect(demo.text('Circle, 3,000 ft radius')).toBeVisible();
});

test('Invalid polygon', async ({ paired: demo }) => {
  await demo.tap('Create fence');
  await demo.choose('Polygon');
  for (const [x, y] of [
    [-80, -50],
    [80, 80],
    [80, -50],
    [-80, 80],
  ]) {
    await demo.tapMap(x, y);
  }
  await expect(demo.text('Edges cross')).toBeVisible();
  await expect(demo.button('Save')).toBeDisabled();
});

test('Escape alarm', async ({ paired: demo }) => {
  await armInCircle(demo);
  await raiseAlarm(demo);
  await expect(demo.chip).toHaveText(/Alarm running 0(3:00|2:59|2:58)/);
  await expect(demo.felt).toHaveText(['SoundVibration 1']);
  await demo.pass(10);
  await expect(demo.chip).toHaveText(/Alarm running 02:(50|49|48)/);
  await expect(demo.felt).toHaveText(Array(3).fill('SoundVibration 1'));
  await expect(demo.notifications).toHaveText([/Rex left Home/]);

  await reload(demo);
  await expect(demo.text('Monitoring stopped')).toBeVisible();
  await expect(demo.text('Monitoring is off')).toBeVisible();
  await expect(await openHistory(demo)).toHaveText([
    /Alarm, level 2Disconnected after 00:1[01]/,
  ]);
});

test('Jitter filter', async ({ paired: demo }) => {
  await armInCircle(demo);
  await demo.carryDog(50);
  await demo.pass(1);
  await expect(demo.chip).toHaveText('Outside');
  await demo.carryDog(0);
  await demo.pass(10);
  await expect(demo.chip).toHaveText('Inside');
  await expect(demo.felt).toHaveCount(0);
});

test('Timeout', async ({ paired: demo }) => {
  await armInCircle(demo);
  await raiseAlarm(demo);
  for (const metres of [51, 52, 53]) {
    await demo.carryDog(metres);
    await demo.pass(70);
  }
  await expect(demo.chip).toHaveText('Outside');
  await expect(demo.text('Paused until the dog is back inside')).toBeVisible();
  await expect(demo.felt).toHaveCount(36);
  await expect(demo.notifications.first()).toContainText('Alarm timed out');

  await demo.carryDog(0);
  await demo.pass(1);
  await raiseAlarm(demo);
  await demo.page.clock.resume();
  await expect(await openHistory(demo)).toHaveText([
    /Running/,
    /Timed out after 03:00/,
  ]);
});

test('Return', async ({ paired: demo }) => {
  await armInCircle(demo);
  await raiseAlarm(demo);
  await demo.carryDog(0);
  await demo.pass(2);
  await expect(demo.chip).toHaveText('Inside');
  await expect(demo.app.getByTestId('alarm-bar')).toBeHidden();
  await reload(demo);
  await expect(await openHistory(demo)).toHaveText([/Dog returned/]);
});

test('Manual shock', async ({ paired: demo }) => {
  await demo.openTab('Train');
  for (let i = 0; i < 3; i++) {
    await demo.tap('Raise shock intensity');
  }
  await demo.stopTime();
  await demo.tap('Shock 4');
  await demo.pass(3);
  await expect(demo.toast).toContainText('Hold to shock');
  await expect(demo.felt).toHaveCount(0);

  await demo.page.mouse.down();
  await demo.pass(1.01);
  await expect(demo.felt).toHaveText(['Shock 4']);
  await expect(demo.toast).toContainText('Acknowledged');
  await demo.page.mouse.up();

  await reload(demo);
  await expect(await openHistory(demo)).toHaveText([/Shock 4Acknowledged/]);
});

test('Sleep', async ({ paired: demo }) => {
  await drawCircle(demo);
  await demo.openTab('Map');
  await demo.stopTime();
  await demo.pass(150);
  await expect(demo.chip).toHaveText('Collar asleep');
  await expect(demo.map.locator('.dog')).toHaveText(/^(\d\d s|1 minute) ago$/);
  await demo.simulate('Press the button');
  await demo.pass(1);
  await expect(demo.chip).toHaveText('Inside');
  await expect(demo.map.locator('.dog')).toHaveText(/^[01] s ago$/);
});

test('Engine switch', async ({ paired: demo }) => {
  await demo.panel.getByLabel('Town').selectOption({ label: '北京 Beijing' });
  await demo.pass(3);
  await expect(demo.text('Drawn demo map, GCJ-02')).toBeVisible();
  await drawCircle(demo);
  await demo.openTab('Map');
  const { fences } = await demo.state();

  // Where the fence's centre falls on the drawn town, read from the tile that lies under it.
  async function streetsUnderFence(datum) {
    await expect(
      demo.map.locator(`img[src*="/${datum}/"]`).first(),
    ).toBeVisible();
    await demo.pass(1);
    const centre = await centreOf(demo.map.locator('path.fence'));
    for (const tile of await demo.map.locator('img.leaflet-tile').all()) {
      const box = await tile.boundingBox();
      const share = {
        x: (centre.x - box.x) / box.width,
        y: (centre.y - box.y) / box.height,
      };
      if (Object.values(share).every(n => n >= 0 && n < 1)) {
        const svg = await (await fetch(await tile.getAttribute('src'))).text();
        const side = Number(/viewBox="0 0 (\S+)/.exec(svg)[1]);
        const [, left, top] = /translate\((\S+) (\S+)\)/.exec(svg).map(Number);
        return [
          (share.x * side - left) % BLOCK.width,
          (share.y * side - top) % BLOCK.height,
        ];
      }
    }
  }

  await demo.tap('Switch to the global map');
  const onGlobal = await streetsUnderFence('wgs84');
  await demo.tap('Switch to the China map');
  const onChina = await streetsUnderFence('gcj02');
  expect(
    Math.hypot(onGlobal[0] - onChina[0], onGlobal[1] - onChina[1]),
  ).toBeLessThan(1);

  await reload(demo);
  await expect(demo.button('Switch to the global map')).toBeVisible();
  expect((await demo.state()).fences).toEqual(fences);
});

test.describe('in airplane mode', () => {
  test.use({ expectedErrors: /ERR_INTERNET_DISCONNECTED/ });

  test('Offline', async ({ paired: demo, context }) => {
    await context.setOffline(true);
    await demo.panel.getByLabel('Town').selectOption({ label: 'Sydney' });
    await demo.pass(3);
    await expect(demo.text('Map tiles are unavailable')).toBeVisible();
    await armInCircle(demo);
    await raiseAlarm(demo);
    await expect(demo.felt).toHaveText(['SoundVibration 1']);
    await expect(demo.map.locator('path.fence')).toBeVisible();
    await expect(demo.map.locator('.dog')).toBeVisible();
    await expect(
      demo.map.locator('.grid .leaflet-tile').first(),
    ).toBeAttached();

    await demo.page.clock.resume();
    await demo.openTab('Fences');
    await demo.tap(/^Home/);
    await demo.mapPoint({ x: 0, y: 0 });
    const before = await centreOf(demo.map.locator('.handle'));
    await demo.field('Address').fill('London');
    await demo.tap('Search');
    await expect(demo.text('Search unavailable offline')).toBeVisible();
    expect(await centreOf(demo.map.locator('.handle'))).toEqual(before);
  });
});

test('Delete all data', async ({ paired: demo }) => {
  await armInCircle(demo);
  await raiseAlarm(demo);
  await demo.page.clock.resume();
  await demo.openTab('Settings');
  await demo.tap('Delete all data');
  await demo.answer('Delete all');
  await expect(
    demo.app.getByRole('heading', { name: 'Dog Virtual Fence' }),
  ).toBeVisible();
  const feltSoFar = await demo.felt.count();
  await demo.pass(90);
  await expect(demo.felt).toHaveCount(feltSoFar);
  expect(await demo.page.evaluate(() => localStorage.length)).toBe(0);

  await reload(demo);
  await expect(demo.button('Next')).toBeVisible();
  expect(await demo.state()).toMatchObject({
    collars: [],
    fences: [],
    alarms: [],
    commands: [],
  });
});
