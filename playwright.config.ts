import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/serve-preview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // The server is already compiled, and Playwright's Babel would only slow it down.
  build: { external: ['**/dist/**'] },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
