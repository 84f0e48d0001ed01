import { MINUTE_MS } from '@sidetowel/shared';
import { createImage, createOrganization, createTask, getTask } from '../support/factories';
import { expect, test } from '../support/journey';

const CHECKLIST = {
  title: 'Opening checklist',
  category: 'opening_closing',
  items: [
    { label: 'Sanitizer buckets filled', type: 'check' },
    { label: 'Prep line', type: 'photo', required: false },
  ],
};

let owner, staff, checklistTask, coolerTask;

test.beforeEach(async ({ app, server }) => {
  const organization = await createOrganization(server);
  ({ owner, staff } = organization);
  checklistTask = await createTask(owner, organization.location, CHECKLIST);
  coolerTask = await createTask(owner, organization.location);
  await app.open(staff);
  await app.openTab('Tasks');
  await expect(app.getByRole('heading', 'Upcoming 7 days')).toBeVisible();
});

async function getStoredRun(task) {
  const { runId } = await getTask(owner, task.id);
  return runId && (await owner.get(`/task-runs/${runId}`)).body;
}

async function submitChecklist(app, { hasPhoto = false } = {}) {
  await app.openRow(CHECKLIST.title);
  await app.getByRole('checkbox', 'Sanitizer buckets filled').click();
  if (hasPhoto) {
    await app.openRow('Prep line');
    const buffer = await createImage().toBuffer();
    await app.pickFile('Take photo', { name: 'line.jpg', mimeType: 'image/jpeg', buffer });
    await expect(app.getButton('Retake')).toBeVisible();
  }
  await app.press('Submit');
  await expect(app.getRow('Pending sync')).toBeVisible();
}

/** A page cannot reload while the browser is offline, so a restart blocks only the API. */
const blockApi = (page, server) => page.route(`${server.url}/**`, route => route.abort());

async function restartApp(app) {
  await app.page.reload();
  await app.openTab('Tasks');
}

test('acceptance check 6, offline sync', async ({ app, context }) => {
  await context.setOffline(true);
  await submitChecklist(app);
  await expect(app.getText('Offline. 1 run is saved on this phone.')).toBeVisible();
  await app.expectAccessible();
  expect(await getStoredRun(checklistTask)).toBeNull();
  await context.setOffline(false);

  await expect(app.getRow('Synced')).toBeVisible();
  expect(await getStoredRun(checklistTask)).toMatchObject({
    authorName: 'Sam Staff',
    otherRuns: [],
  });
});

test('a run and its photo are sent on reconnect while every timer is paused', async ({
  app,
  context,
  page,
}) => {
  await context.setOffline(true);
  await submitChecklist(app, { hasPhoto: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  await context.setOffline(false);

  await expect
    .poll(() => getStoredRun(checklistTask))
    .toMatchObject({ attachments: [{ received: true }] });
  await page.clock.resume();
  await expect(app.getRow('Synced')).toBeVisible();
});

test('a queued run and its photo survive a restart while cut off', async ({
  app,
  page,
  server,
}) => {
  await blockApi(page, server);
  await submitChecklist(app, { hasPhoto: true });
  await restartApp(app);
  await expect(app.getRow('Pending sync')).toBeVisible();
  await page.unrouteAll();
  await app.advanceClocks(MINUTE_MS);

  await expect(app.getRow('Synced')).toBeVisible();
  expect(await getStoredRun(checklistTask)).toMatchObject({
    attachments: [{ received: true }],
    otherRuns: [],
  });
});

test('a task never opened before can be run after a restart while cut off', async ({
  app,
  page,
  server,
}) => {
  await blockApi(page, server);
  await restartApp(app);
  await app.openRow(coolerTask.title);
  await app.pressKeys('38');
  await app.press('Submit');

  await expect(app.getRow('Pending sync')).toContainText('38 °F');
});

test('a draft survives a restart while cut off', async ({ app, page, server }) => {
  await blockApi(page, server);
  await app.openRow(coolerTask.title);
  await app.pressKeys('45');
  await app.getField('Corrective action').fill('Moved the dairy');
  await restartApp(app);
  await app.openRow(coolerTask.title);

  await expect(app.getRow('Moved the dairy')).toContainText('45 °F');
});
