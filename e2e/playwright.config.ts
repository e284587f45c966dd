import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';
import { PHONE_VIEWPORT } from './support/captureScreen';

// Playwright empties `outputDir`, so each run has its own. The worker processes inherit the id.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `./results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: './tests', timeout: 120_000 },
    {
      name: 'screenshots',
      testDir: './screens',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
