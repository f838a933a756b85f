import { expect } from '@playwright/test';
import type { DemoDriver } from './demoDriver';

const LONG_NAMES = {
  dog: 'Sir Wigglebottom von Schnuffel',
  fence: 'The long meadow behind the old water mil',
};

/** Visits every screen and state from a fresh install, and calls `look` at each. Needs Playwright's clock installed. */
export async function tour(
  demo: DemoDriver,
  look: (screen: string) => Promise<void>,
  names = LONG_NAMES,
) {
  const { page, tap, openTab, simulate } = demo;
  const pass = (seconds: number) => page.clock.runFor(seconds * 1000);
  async function see(screen: string, waitS = 3) {
    await pass(waitS);
    await look(screen);
  }

  await demo.carryDog(0);
  await see('welcome');
  await tap('Next');
  await see('safety');
  await tap('Next');
  await simulate('Deny Bluetooth');
  await tap('Allow Bluetooth');
  await see('bluetooth-denied');
  await simulate('Deny Bluetooth');
  await tap('Allow Bluetooth');
  await tap('Allow location');
  await see('pairing');
  await simulate('Press the button');
  await tap(/Simulated collar A/);
  await demo.field('Nickname').fill(names.dog);
  await see('nickname');
  await tap('Save collar');
  await demo.map.locator('img.leaflet-tile-loaded').first().waitFor();
  await see('map-empty');
  await openTab('Fences');
  await see('fences-empty');

  await tap('Create fence');
  await demo.choose('Polygon');
  for (const [x, y] of [
    [-70, -20],
    [50, 55],
    [60, -20],
    [-60, 40],
  ] as const) {
    await demo.tapMap(x, y);
  }
  await see('editor-polygon');
  await demo.choose('Circle');
  await demo.longPressMap(0, 28);
  await see('editor');
  await demo.field('Name').fill(names.fence);
  await demo.choose('Level 3');
  await tap('Raise vibration intensity');
  await see('editor-level');
  await tap('Save');
  await see('fences');
  await tap(/^Actions for/);
  await see('fences-actions');

  await openTab('Map');
  await simulate('Roam');
  await tap('Arm');
  await see('first-arm');
  await tap('OK');
  await see('map');

  await openTab('Train');
  await tap('Raise vibration intensity');
  await tap('Send Sound');
  await pass(1.1);
  await tap('Vibration 2');
  await tap('Send Vibration 2');
  await see('train', 4);
  await demo.button('Shock 1').dispatchEvent('click');
  await see('train-question', 1.5);
  await tap('Cancel');

  await demo.carryDog(55);
  await pass(3);
  await simulate('Weak GPS');
  await see('train-alarm', 2);
  await openTab('Map');
  await see('map-alarm-weak');
  await simulate('Out of range');
  await see('map-disconnected');
  await openTab('Train');
  await see('train-disconnected');

  await openTab('Settings');
  await see('settings');
  await tap(/In use/);
  await see('collar');
  await tap('Back');
  await tap(/^History/);
  await expect(demo.text('Alarm, level 3')).toBeVisible();
  await see('history');
  await tap('Back');
  await demo.button('Delete all data').scrollIntoViewIfNeeded();
  await see('privacy');
  await tap('Delete all data');
  await see('delete-all');
}
