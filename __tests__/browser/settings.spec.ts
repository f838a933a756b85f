import { readFileSync } from 'node:fs';
import { fullHistory } from '../../harness/fullHistory';
import { storedDataOpened } from '../../src/store/store';
import { expect, openHistory, raiseAlarm, test } from './fixtures';

async function sendSound(demo) {
  await demo.openTab('Train');
  await demo.tap('Send Sound');
  await expect(demo.toast).toContainText('Acknowledged');
}

test('collars are added, switched with confirmation, renamed and forgotten', async ({
  yard: demo,
}) => {
  await demo.armFirstTime();
  await sendSound(demo);
  await demo.tap('Raise shock intensity');
  await demo.openTab('Settings');
  await demo.tap('Add a collar');
  await demo.panel.getByLabel('Collar to drive').selectOption('1');
  await demo.pair('Luna', /Simulated collar B/);
  await expect(demo.text('Biscuit · Back garden')).toBeVisible();
  await expect(demo.text('Monitoring is on')).toBeVisible();

  await demo.openTab('Settings');
  await demo.tap(/^Luna/);
  await demo.field('Nickname').fill(' 旺财 ');
  await demo.tap('Rename');
  await demo.tap('Use this collar');
  await expect(demo.dialog).toContainText('Monitoring will be disarmed');
  await demo.answer('Switch');
  await expect(demo.button(/^旺财 ?In use, awake/)).toBeVisible();
  await demo.openTab('Train');
  await expect(demo.button('Shock 1')).toBeEnabled();

  await demo.openTab('Settings');
  await demo.tap(/^Biscuit/);
  await demo.tap('Forget collar');
  await demo.answer('Forget');
  await expect(demo.button(/^Biscuit/)).toBeHidden();
  const { collars, fixes, commands, monitor } = await demo.state();
  expect([
    Object.keys(fixes).filter(id => id !== collars[0].id),
    commands,
    monitor.armed,
  ]).toEqual([[], [], false]);
});

test('the owner’s dot follows its setting', async ({ yard: demo }) => {
  await expect(demo.map.locator('.owner')).toBeVisible();
  await demo.openTab('Settings');
  await demo.app.getByRole('switch', { name: 'Show my position' }).click();
  await demo.openTab('Map');
  await expect(demo.map.locator('.dog')).toBeVisible();
  await expect(demo.map.locator('.owner')).toHaveCount(0);
});

test.describe('in Shanghai’s time zone', () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('history is listed newest first, exported and cleared', async ({
    yard: demo,
  }) => {
    await demo.openTab('Fences');
    await demo.tap(/^Back garden/);
    await demo.field('Name').fill('=1+1');
    await demo.tap('Save');
    await demo.openTab('Map');
    await demo.armFirstTime();
    await raiseAlarm(demo);
    await demo.tap('Stop alarm');
    await sendSound(demo);

    await demo.openTab('Settings');
    const download = demo.page.waitForEvent('download');
    await demo.tap(/^Export history/);
    const lines = readFileSync(await (await download).path(), 'utf8').split(
      '\r\n',
    );
    expect(lines).toEqual([
      expect.stringMatching(/^\ufefftime,type,/),
      expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:]{8}\+08:00,sound,Biscuit,/),
      expect.stringMatching(/,alarm,Biscuit,"'=1\+1",2,,[\d.]+,user_stopped$/),
    ]);

    await expect(await openHistory(demo)).toHaveText([
      /SoundAcknowledged/,
      /Stopped by you/,
    ]);
    await demo.tap('Clear all');
    await demo.answer('Clear');
    await expect(demo.text('No history yet')).toBeVisible();
  });
});

test('a full history draws only the rows in view, and says what it keeps', async ({
  yard: demo,
}) => {
  const payload = fullHistory(await demo.state());
  await demo.page.evaluate(
    action => window.demo.app.store.dispatch(action),
    storedDataOpened(payload),
  );
  const rows = await openHistory(demo);
  await expect(
    demo.text('The newest 5,000 alarms and 5,000 commands are kept.'),
  ).toBeVisible();
  await demo.pass(3);
  expect(await rows.count()).toBeGreaterThan(5);
  expect(await rows.count()).toBeLessThan(100);
});
