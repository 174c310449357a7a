import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/chromium.js';
import { FAKE_CAMERA_ARGUMENTS } from './test/e2e/support/fake-camera.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/fake-camera.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: FAKE_CAMERA_ARGUMENTS },
  },
});
