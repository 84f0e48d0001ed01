import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_PAGE_OPTIONS } from './dev/chromium';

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
    ...PHONE_PAGE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
