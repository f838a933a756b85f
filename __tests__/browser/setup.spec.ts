import { expect, test } from './fixtures';

test('onboarding gives the safety note, and both denials have a way on', async ({
  demo,
}) => {
  await demo.simulate('Deny Bluetooth');
  await demo.simulate('Deny location');
  await demo.tap('Next');
  for (const words of [
    'lowest intensity',
    'restricted in some countries',
    'within Bluetooth range',
  ]) {
    await expect(demo.text(words)).toBeVisible();
  }
  await demo.tap('Next');
  await demo.tap('Allow Bluetooth');
  await expect(demo.text('Bluetooth is not allowed')).toBeVisible();
  await demo.tap('Open settings');
  await expect(demo.notifications).toHaveText([/System settings/]);
  await demo.simulate('Deny Bluetooth');
  await demo.tap('Allow Bluetooth');

  await demo.tap('Allow location');
  await expect(demo.text('The map will not show you')).toBeVisible();
  await demo.tap('Continue without it');
  await demo.pair('Rex');
  await expect(demo.map.locator('.dog')).toBeVisible();
  await expect(demo.map.locator('.owner')).toHaveCount(0);
});

test('pairing needs Bluetooth, a collar in range, its button and a nickname', async ({
  demo,
}) => {
  await demo.simulate('Bluetooth off');
  await demo.page.evaluate(() =>
    window.demo.pets.forEach(pet => pet.collar.setInRange(false)),
  );
  await demo.onboard();
  await expect(demo.text('Bluetooth is off')).toBeVisible();
  await demo.tap('Open settings');
  await expect(demo.notifications).toHaveText([/Bluetooth settings/]);

  await demo.simulate('Bluetooth off');
  await expect(
    demo.app.getByRole('progressbar', { name: 'Searching for collars' }),
  ).toBeVisible();
  await demo.pass(20);
  await expect(
    demo.text('No collar found. Press the collar button to wake it'),
  ).toBeVisible();
  await demo.simulate('Out of range');
  await demo.tap('Retry');
  await demo.tap(/Simulated collar A ?Signal -58 dBm/);
  await expect(
    demo.text('only just after its button is pressed'),
  ).toBeVisible();

  await demo.simulate('Press the button');
  await demo.tap(/Simulated collar A/);
  await expect(demo.text('Firmware 1.0.0 · Battery 86%')).toBeVisible();
  await demo.field('Nickname').fill('R'.repeat(31));
  await expect(demo.text('Nickname must be 1–30 characters')).toBeVisible();
  await expect(demo.button('Save collar')).toBeDisabled();
});

test('pairing can be put off, and reached again from Settings', async ({
  demo,
}) => {
  await demo.onboard();
  await demo.tap('Pair later');
  await demo.openTab('Train');
  await expect(demo.text('No collar paired')).toBeVisible();
  await expect(demo.button('Send Sound')).toBeDisabled();
  await demo.openTab('Settings');
  await demo.tap('Add a collar');
  await demo.pair('Rex');
  await expect(demo.app.getByRole('tab', { name: 'Map' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(demo.chip).toHaveText('No active fence');
});

test.describe('stored data that cannot be read', () => {
  test('is left alone until the owner gives it up, and the rest is kept', async ({
    yard: demo,
  }) => {
    const stored = () =>
      demo.page.evaluate(() => localStorage['persist:alarms']);
    await demo.page.evaluate(
      () => (localStorage['persist:alarms'] = '{"alarms":'),
    );
    await demo.page.reload();
    await expect(demo.text('Unreadable: alarm history')).toBeVisible();
    await demo.tap('Try again');
    await demo.pass(120);
    expect(await stored()).toBe('{"alarms":');
    await demo.tap('Continue without it');
    await demo.answer('Delete');
    await expect(demo.text('Biscuit · Back garden')).toBeVisible();
  });
});

test('a failed write is shown, and Retry saves the change', async ({
  yard: demo,
}) => {
  await demo.page.evaluate(() => {
    window.workingSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await demo.openTab('Settings');
  await demo.choose('Metres');
  await expect(demo.text('Changes are not saved')).toBeVisible();
  await demo.stopTime();
  await demo.page.evaluate(
    () => void (Storage.prototype.setItem = window.workingSetItem),
  );
  await demo.tap('Retry');
  await expect(demo.text('Changes are not saved')).toBeHidden();
  await demo.page.clock.resume();
  await demo.page.reload();
  await demo.openTab('Fences');
  await expect(demo.text('Circle, 30.5 m radius')).toBeVisible();
});
