import { expect, type Page } from '@playwright/test';
import type { FlatPoint } from '../src/domain/geo/sphere';
import type { Demo } from '../web/createDemo';

declare global {
  interface Window {
    demo: Demo;
  }
}

export type DemoDriver = ReturnType<typeof driveDemo>;

/** Uses the demo as a visitor does. Shared by the browser tests, the screenshots and the benchmarks. */
export function driveDemo(page: Page) {
  const app = page.locator('#phone');
  const panel = page.locator('#panel');
  const button = (name: string | RegExp) =>
    app.getByRole('button', { name, exact: true });
  const text = (words: string | RegExp) =>
    app.getByText(words).filter({ visible: true });
  const field = (name: string) => app.getByRole('textbox', { name });
  const tap = (name: string | RegExp) => button(name).click();
  const mapFrame = app.locator('iframe').filter({ visible: true }).last();
  const chip = app.getByTestId('chip');

  /** Works the panel without scrolling to it or moving the mouse, which may be busy on the phone. */
  const simulate = (name: string) =>
    panel.getByRole('button', { name, exact: true }).dispatchEvent('click');

  async function mapPoint({ x, y }: FlatPoint) {
    await mapFrame
      .contentFrame()
      .locator('.owner, .dog')
      .first()
      .waitFor({ state: 'attached' });
    const box = await mapFrame.boundingBox();
    if (!box) {
      throw new Error('No map is showing');
    }
    return [box.x + box.width / 2 + x, box.y + box.height / 2 + y] as const;
  }

  return {
    page,
    app,
    panel,
    button,
    text,
    field,
    tap,
    simulate,
    chip,
    map: mapFrame.contentFrame(),
    /** Page coordinates of an offset from the map's centre. */
    mapPoint,
    toast: app.getByTestId('toast'),
    dialog: app.getByRole('alertdialog'),
    felt: panel
      .getByRole('region', { name: 'What the dog feels' })
      .locator('.stimuli'),
    notifications: panel
      .getByRole('region', { name: 'Notifications' })
      .getByRole('listitem'),
    openTab: (name: string) => app.getByRole('tab', { name }).click(),
    choose: (name: string) => app.getByRole('radio', { name }).click(),
    answer: (name: string) =>
      app.getByRole('alertdialog').getByRole('button', { name }).click(),
    state: () => page.evaluate(() => window.demo.app.store.getState()),
    /** Metres east of home. */
    carryDog: (x: number) =>
      page.evaluate(
        east => window.demo.pets[0].dog.carryTo({ x: east, y: 0 }),
        x,
      ),

    async tapMap(x: number, y: number) {
      await page.mouse.click(...(await mapPoint({ x, y })));
    },
    async longPressMap(x: number, y: number) {
      await page.mouse.move(...(await mapPoint({ x, y })));
      await page.mouse.down();
      await mapFrame.contentFrame().locator('.handle').waitFor();
      await page.mouse.up();
    },

    async onboard() {
      for (const name of [
        'Next',
        'Next',
        'Allow Bluetooth',
        'Allow location',
      ]) {
        await tap(name);
      }
    },
    async pair(nickname: string, collar = /Simulated collar A/) {
      await simulate('Press the button');
      await tap(collar);
      await field('Nickname').fill(nickname);
      await tap('Save collar');
    },
    async loadSampleYard() {
      await simulate('Load a sample yard');
      await expect(chip).toHaveText('Inside');
    },
    async armFirstTime() {
      await tap('Arm');
      await tap('OK');
    },
  };
}
