import { test as base, expect } from '@playwright/test';
import { driveDemo } from '../../scripts/demoDriver';
import { serveDemo } from '../../scripts/serveDemo';

export { expect };

export const test = base.extend({
  demoUrl: [
    async ({}, provide) => {
      const server = await serveDemo();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Console errors that a test provokes on purpose. */
  expectedErrors: [null, { option: true }],

  /** A fresh install. The test fails on a console error, or a request to anything but the demo's server. */
  demo: async ({ page, context, demoUrl, expectedErrors }, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !expectedErrors?.test(message.text())) {
        faults.push(message.text());
      }
    });
    await context.route(
      url => !url.href.startsWith(demoUrl),
      route => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.clock.install();
    await page.goto(demoUrl);
    const demo = driveDemo(page);
    await provide({
      ...demo,
      pass: seconds => page.clock.runFor(Math.round(seconds * 1000)),
      /** From here on, time passes only through `pass`. */
      async stopTime() {
        await page.clock.pauseAt(
          (await page.evaluate(() => Date.now())) + 2000,
        );
      },
    });
    expect(faults).toEqual([]);
  },

  /** A fresh install, taken through onboarding and pairing by its screens. */
  paired: async ({ demo }, provide) => {
    await demo.onboard();
    await demo.carryDog(0);
    await demo.pair('Rex');
    await expect(demo.chip).toHaveText('No active fence');
    await provide(demo);
  },

  /** The sample yard, with the dog resting in its middle. */
  yard: async ({ demo }, provide) => {
    await demo.carryDog(0);
    await demo.loadSampleYard();
    await provide(demo);
  },
});

/** Draws a 100 ft circle round the dog, and ends on the Fences tab. */
export async function drawCircle(demo, { name = 'Home', level = 2 } = {}) {
  await demo.tap('Create fence');
  // The editor puts the dog in the middle of what the search box leaves clear.
  await demo.longPressMap(0, 28);
  await demo.field('Name').fill(name);
  await demo.choose(`Level ${level}`);
  await demo.tap('Save');
  await expect(demo.button(`Actions for ${name}`)).toBeVisible();
}

export async function raiseAlarm(demo) {
  await demo.carryDog(50);
  await demo.pass(2);
  await expect(demo.app.getByTestId('alarm-bar')).toBeVisible();
}

export async function openHistory(demo) {
  await demo.openTab('Settings');
  await demo.tap(/^History/);
  return demo.app.getByRole('listitem');
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
