// Generates the README's screenshots from the demo, in a temporary database.

import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import { readSettings } from '@sidetowel/server/config/settings';
import sharp from 'sharp';
import { LIGHT_COLORS } from '../theme/tokens';
import { startBuiltPreview } from './built-preview';
import { getChromiumLaunchOptions, PHONE_PAGE_OPTIONS, signIn } from './chromium';
import { DEMO_OWNER, DEMO_PASSWORD } from './demo/logins';
import { seedDemoIfEmpty } from './demo/seed-demo';
import { buildOptionsWithoutJobs } from './server/options-without-jobs';
import { startDevServer } from './server/start-dev-server';
import { createTemporaryDeployment } from './server/temporary-deployment';

const OUTPUT_DIRECTORY = 'docs/images';

/** A Friday at 16:20 in New York. */
const NOW = new Date('2027-01-08T21:20:00Z');

/** Longer than every animation, and than the debounce before a reading is validated. */
const SETTLE_MS = 1500;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function pressButtons(page: Page, names: string[]): Promise<void> {
  for (const name of names) await pressButton(page, new RegExp(`^${name}$`));
}

/** Runs each step, captures the screen after it, and saves the captures side by side. */
async function saveScreenshots(
  page: Page,
  fileName: string,
  steps: (() => Promise<void>)[],
): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const runStep of steps) {
    await runStep();
    await page.waitForTimeout(SETTLE_MS);
    screenshots.push(await page.screenshot());
  }
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 32, background: LIGHT_COLORS.seam },
  })
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

async function saveAllScreenshots(page: Page): Promise<void> {
  await saveScreenshots(page, 'managing.png', [
    () => pressButton(page, 'Compare'),
    () => pressButton(page, 'Back').then(() => openTab(page, 'Logs')),
    () => openTab(page, 'Templates').then(() => pressButton(page, 'Cooler and freezer temps')),
    async () => {
      await pressButton(page, 'Back');
      await openTab(page, 'More');
      await pressButton(page, /^Documents/);
    },
  ]);
  await saveScreenshots(page, 'daily-work.png', [
    () => pressButton(page, 'Back').then(() => openTab(page, 'Dashboard')),
    async () => {
      await openTab(page, 'Tasks');
      await pressButton(page, 'Location:');
      await page.getByRole('radio', { name: 'Airport' }).click();
    },
    () =>
      pressButton(page, 'Hot and cold line check').then(() => pressButtons(page, ['1', '4', '8'])),
    () => pressButtons(page, ['Next', '1', '2', '8', 'Next']),
  ]);
}

async function generateScreenshots(): Promise<void> {
  const deployment = await createTemporaryDeployment();
  const settings = readSettings({ ...deployment.environment, LOG_LEVEL: 'error' });
  await seedDemoIfEmpty(settings, NOW.getTime());
  const options = buildOptionsWithoutJobs(settings, { now: () => NOW });
  const server = await startDevServer(options, deployment.messages);
  const preview = await startBuiltPreview();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ ...PHONE_PAGE_OPTIONS, deviceScaleFactor: 1.5 });
    await page.clock.install({ time: NOW });
    await page.goto(`${preview.url}?api=${await server.getUrl()}`);
    await signIn(page, DEMO_OWNER.email, DEMO_PASSWORD);
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await saveAllScreenshots(page);
  } finally {
    await browser.close();
    await Promise.all([preview.close(), server.close()]);
    await deployment.remove();
  }
}

void generateScreenshots();
