import { distanceM } from '../../src/domain/geo/sphere';
import { centreOf, drawCircle, expect, raiseAlarm, test } from './fixtures';

async function drag(page, from, dx, dy) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 8 });
  await page.clock.runFor(200);
  await page.mouse.up();
}

test('a polygon is drawn by tap, drag and undo', async ({ paired: demo }) => {
  await demo.tap('Create fence');
  await demo.choose('Polygon');
  await expect(demo.text('at least 3 corners')).toBeVisible();
  for (const [x, y] of [
    [-80, -50],
    [80, -50],
    [80, 80],
    [-80, 80],
    [0, -100],
  ]) {
    await demo.tapMap(x, y);
  }
  await expect(demo.text('Edges cross')).toBeVisible();
  await demo.tap('Undo last corner');
  const handles = demo.map.locator('.handle');
  await expect(handles).toHaveCount(4);
  await expect(demo.button('Save')).toBeEnabled();

  await drag(demo.page, await centreOf(handles.first()), 220, 60);
  await expect(demo.text('Edges cross')).toBeVisible();
  await drag(demo.page, await centreOf(handles.first()), -220, -60);
  await demo.tap('Save');
  await expect(demo.text(/Polygon, 4 corners, [\d,]+ ft²/)).toBeVisible();
  await expect(demo.text('Level 1: sound')).toBeVisible();
  await demo.openTab('Map');
  await expect(demo.chip).toHaveText('Inside');
});

test('a press on the China map saves the WGS-84 point within 1 m', async ({
  paired: demo,
}) => {
  await demo.panel.getByLabel('Town').selectOption({ label: '上海 Shanghai' });
  await expect(demo.text('Drawn demo map, GCJ-02')).toBeVisible();
  await demo.pass(3);
  await demo.tap('Create fence');
  const [x, y] = await demo.mapPoint({ x: 0, y: 0 });
  const owner = await centreOf(demo.map.locator('.owner'));
  await demo.longPressMap(owner.x - x, owner.y - y);
  await demo.tap('Save');
  const { fences, device } = await demo.state();
  expect(
    distanceM(
      { lat: fences[0].centerLat, lon: fences[0].centerLon },
      device.owner,
    ),
  ).toBeLessThan(1);
});

test('the radius is typed or slid in metres, and saving unchanged keeps it', async ({
  yard: demo,
}) => {
  await demo.openTab('Settings');
  await demo.choose('Metres');
  await demo.openTab('Fences');
  await demo.tap(/^Back garden/);
  await expect(demo.field('Radius (m)')).toHaveValue('30.5');
  await demo.tap('Save');
  expect((await demo.state()).fences[0].radiusFt).toBe(100);

  await demo.tap(/^Back garden/);
  await demo.field('Radius (m)').fill('30');
  await expect(demo.text('Radius must be 30.48–914.4 m')).toBeVisible();
  await expect(demo.field('Radius (m)')).toHaveValue('30');
  await drag(demo.page, await centreOf(demo.app.getByRole('slider')), 190, 0);
  await expect(demo.field('Radius (m)')).toHaveValue('914.4');
  await demo.field('Radius (m)').fill(' ６０,５ ');
  await demo.tap('Save');
  expect((await demo.state()).fences[0].radiusFt).toBe(198);
});

test('leaving with unsaved changes asks first', async ({ yard: demo }) => {
  await demo.openTab('Fences');
  await demo.tap(/^Back garden/);
  await demo.field('Name').fill('x'.repeat(41));
  await expect(demo.text('Name must be 1–40 characters')).toBeVisible();
  await expect(demo.button('Save')).toBeDisabled();
  await demo.tap('Back');
  await demo.answer('Keep editing');
  await expect(demo.field('Name')).toHaveValue('x'.repeat(41));
  await demo.tap('Back');
  await demo.answer('Discard');
  await expect(demo.button(/^Back garden/)).toBeVisible();
});

test('address search sends only the typed text, on submit, and centres the map', async ({
  paired: demo,
}) => {
  const searches = [];
  demo.page.on(
    'request',
    request =>
      request.url().includes('/places') &&
      searches.push(new URL(request.url()).search),
  );
  await demo.tap('Create fence');
  await demo.field('Address').pressSequentially('Atlantis');
  await demo.field('Address').press('Enter');
  await expect(demo.text('No place found')).toBeVisible();
  await demo.field('Address').fill(' London ');
  await demo.tap('Search');
  await expect(demo.map.locator('.dog')).not.toBeInViewport();
  await demo.longPressMap(0, 28);
  await demo.tap('Save');
  expect(searches).toEqual(['?q=Atlantis', '?q=London']);
  expect((await demo.state()).fences[0].centerLat).toBeCloseTo(51.51, 1);
});

test('a swipe or a button offers Set active and Delete; deleting the active fence disarms', async ({
  yard: demo,
}) => {
  const name = '<img src=x>';
  await demo.armFirstTime();
  await demo.openTab('Fences');
  await drawCircle(demo, { name });
  await expect(demo.button(/^Back garden ?Active/)).toBeVisible();

  await drag(demo.page, await centreOf(demo.button(/^<img/)), -150, 0);
  await demo.tap('Set active');
  await expect(demo.button(/^<img src=x> ?Active/)).toBeVisible();
  await demo.pass(2);
  await raiseAlarm(demo);

  await demo.tap(`Actions for ${name}`);
  await demo.tap('Delete');
  await expect(demo.dialog).toContainText('Monitoring will be disarmed');
  await demo.answer('Delete');
  await expect(demo.app.getByTestId('alarm-bar')).toBeHidden();
  await demo.openTab('Map');
  await demo.tap('Arm');
  await expect(demo.dialog).toContainText('No fence is active');
});
