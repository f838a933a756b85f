import {
  chromium,
  type Browser,
  type BrowserContextOptions,
} from '@playwright/test';
import { driveDemo } from './demoDriver';
import { launchOptions } from './findChromium';
import { serveDemo } from './serveDemo';
import { tour } from './tour';

const FOLDER = 'docs/screenshots';
const PHONE = { width: 390, height: 780 };
const SHOWN = { light: ['map', 'train', 'editor'], dark: ['train-alarm'] };

async function open(
  browser: Browser,
  url: string,
  options: BrowserContextOptions,
) {
  const page = await browser.newPage(options);
  await page.clock.install();
  await page.goto(url);
  return driveDemo(page);
}

async function takeScreenshots() {
  const server = await serveDemo();
  const browser = await chromium.launch(launchOptions());

  const desktop = await open(browser, server.url, {
    viewport: { width: 1280, height: 830 },
  });
  await desktop.loadSampleYard();
  await desktop.armFirstTime();
  await desktop.simulate('Open the gate');
  await desktop.page.clock.runFor(21_000);
  await desktop.page.waitForTimeout(1500);
  await desktop.page.screenshot({ path: `${FOLDER}/demo.png` });

  for (const colorScheme of ['light', 'dark'] as const) {
    const demo = await open(browser, server.url, {
      viewport: PHONE,
      colorScheme,
      deviceScaleFactor: 1.5,
    });
    const look = async (screen: string) => {
      if (SHOWN[colorScheme].includes(screen)) {
        await demo.page.waitForTimeout(500);
        await demo.page.screenshot({ path: `${FOLDER}/${screen}.png` });
      }
    };
    await tour(demo, look, { dog: 'Biscuit', fence: 'Back garden' });
  }
  await browser.close();
  server.close();
}

void takeScreenshots();
