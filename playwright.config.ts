import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/findChromium';

export default defineConfig({
  testDir: '__tests__/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
