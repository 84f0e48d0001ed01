import type { Page } from '@playwright/test';
import which from 'which';
import { CHROMIUM_PATH } from './dev-settings';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_PAGE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath };
}

export async function signIn(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}
