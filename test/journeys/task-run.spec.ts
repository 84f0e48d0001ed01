import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@sidetowel/shared';
import {
  createImage,
  createLocation,
  createOrganization,
  createTask,
  createTemplate,
  getTask,
  PDF_BYTES,
  submitRun,
  uploadFile,
} from '../support/factories';
import { expect, test } from '../support/journey';

const TITLE = 'Walk-in cooler temp';

let owner, manager, staff, location;

test.beforeEach(async ({ server }) => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

async function openTask(app, account, rowText = TITLE) {
  await app.open(account);
  await app.openTab('Tasks');
  await app.openRow(rowText);
}

async function getStoredRun(app, task) {
  await expect(app.getRow('Synced')).toBeVisible();
  return (await owner.get(`/task-runs/${(await getTask(owner, task.id)).runId}`)).body;
}

test('acceptance check 3, normal reading: four taps from the list', async ({ app }) => {
  await createTask(owner, location);
  await openTask(app, staff);
  await app.pressKeys('38');
  await app.press('Submit');

  await expect(app.getByRole('heading', 'Done')).toBeVisible();
  await expect(app.getRow('Synced')).toHaveText(/Sam Staff\s· 9:00\sAM.*38\s°F/);
});

test('a blocked Submit says why and leads to the item', async ({ app }) => {
  const checks = Array.from({ length: 30 }, (_, index) => ({
    label: `Step ${index}`,
    type: 'check',
    required: false,
  }));
  await createTask(owner, location, {
    items: [...checks, { label: 'Closing notes', type: 'text' }],
  });
  await openTask(app, staff);
  await expect(app.getText('Finish “Closing notes” to submit')).toBeVisible();
  await app.press('Submit');

  await expect(app.getField('Closing notes')).toBeInViewport();
});

test('all four item types and an extra file are stored', async ({ app }) => {
  const task = await createTask(owner, location, {
    items: [
      { label: 'Probe sanitized', type: 'check' },
      { label: 'Freezer', type: 'temp', maxTemp: 0 },
      { label: 'Soup of the day', type: 'text' },
      { label: 'Display', type: 'photo' },
    ],
  });
  await openTask(app, staff);
  await app.getByRole('checkbox', 'Probe sanitized').click();
  await app.pressKeys('-4');
  await app.press('Next');
  await app.getField('Soup of the day').fill('Pozole');
  await app.press('Next');
  await app.pickFile('Take photo', {
    name: 'display.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().toBuffer(),
  });
  await app.press('Add a photo, video or file');
  await app.pickFile('Choose a file', {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: PDF_BYTES,
  });
  await expect(app.getButton('Open invoice.pdf')).toBeVisible();
  await app.expectAccessible();
  await app.press('Submit');

  expect(await getStoredRun(app, task)).toMatchObject({
    answers: [
      { value: true },
      { value: -4 },
      { value: 'Pozole' },
      { attachmentId: expect.any(String) },
    ],
    attachments: [{ received: true }, { received: true }],
  });
});

test('a hardware keyboard enters a reading with a decimal comma', async ({ app, page }) => {
  const task = await createTask(owner, location);
  await openTask(app, staff);
  await expect(app.getField('Walk-in cooler, °F')).toBeFocused();
  await page.keyboard.type('5,5');
  await page.keyboard.press('Enter');

  expect((await getStoredRun(app, task)).answers).toMatchObject([{ value: 5.5 }]);
});

test('an out-of-range reading stays in view when the list gets shorter', async ({ app, page }) => {
  await createTask(owner, location, { instructions: 'Wait for the probe to settle.\n'.repeat(6) });
  await openTask(app, staff);
  await app.pressKeys('45');
  await expect(app.getField('Corrective action')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });

  await expect(app.getText('Wait for the probe')).not.toBeInViewport();
  await expect(app.getField('Walk-in cooler, °F')).toBeInViewport({ ratio: 1 });
});

test('a pasted range gets a message that names the cause', async ({ app }) => {
  await createTask(owner, location);
  await openTask(app, staff);
  await app.getField('Walk-in cooler, °F').fill('51.1-52.1');
  await app.press('Submit');

  await expect(app.getText('Enter one reading, not a range')).toBeVisible();
});

test("a broken cooler is answered with Couldn't do this", async ({ app }) => {
  const task = await createTask(owner, location);
  await openTask(app, staff);
  await app.press("Couldn't do this");
  await app.press('Equipment is broken');
  await app.press('Submit');

  expect(await getStoredRun(app, task)).toMatchObject({
    skipped: true,
    answers: [{ skipReason: 'Equipment is broken' }],
  });
});

test('a task that is not open yet says when it opens and cannot be submitted', async ({ app }) => {
  await createTask(owner, location, { dueTime: '15:00', opensHoursBefore: 2 });
  await openTask(app, staff);

  await expect(app.getText('Opens today at 1:00 PM')).toBeVisible();
  await expect(app.getButton('Submit')).toBeHidden();
});

test('a missed task can be recorded and stays missed', async ({ app, server }) => {
  await createTask(owner, location, { recurrence: { type: 'once' } });
  server.clock.advance(2 * DAY_MS);
  await openTask(app, staff);
  await expect(app.getText('it stays missed')).toBeVisible();
  await app.pressKeys('38');
  await app.press('Submit');

  await expect(app.getRow('Synced')).toContainText('Missed');
});

test('staff see the record of a done task and cannot reopen it', async ({ app }) => {
  await submitRun(manager, await createTask(owner, location));
  await openTask(app, staff, 'Maria Manager');

  await expect(app.getRow('41 °F or below')).toContainText('38 °F');
  await expect(app.getButton('Reopen to correct')).toBeHidden();
});

test('a manager reopens a done task into a correcting run', async ({ app }) => {
  await submitRun(staff, await createTask(owner, location));
  await openTask(app, manager, 'Sam Staff');
  await app.press('Reopen to correct');
  await expect(app.getText('Recorded as 38 °F')).toBeVisible();
  await expect(app.getField('Walk-in cooler, °F')).toHaveValue('');
  await app.getField('Reason for the correction').fill('Misread the probe');
  await app.openRow('Walk-in cooler');
  await app.pressKeys('36');
  await app.press('Submit');

  await expect(app.getText('Reason for the correction: Misread the probe')).toBeVisible();
  await expect(app.getRow('Sam Staff')).toContainText('Corrected');
  await expect(app.getRow('41 °F or below')).toContainText('36 °F');
});

test('a corrected record leads to its correction while that is unsent', async ({
  app,
  context,
}) => {
  await submitRun(staff, await createTask(owner, location));
  await app.open(manager);
  await app.openTab('Logs');
  await app.openRow('Sam Staff');
  await app.press('Reopen to correct');
  await app.pressKeys('36');
  await app.getField('Reason for the correction').fill('Misread the probe');
  await context.setOffline(true);
  await app.press('Submit');
  await expect(app.getButton('See the correction')).toBeVisible();
  await expect(app.getButton('Reopen to correct')).toBeHidden();
  await app.press('See the correction');

  await expect(app.getText('36 °F')).toBeVisible();
});

test('a manager reassigns a task, and the assignee filter finds it', async ({ app }) => {
  await createTask(owner, location);
  await openTask(app, manager);
  await app.press('Reassign');
  await app.getByRole('radio', 'Sam Staff').click();
  await app.press('Back');
  await app.chooseOption('Assignee', 'Sam Staff');

  await expect(app.getRow(TITLE)).toHaveText([/Due 10:00\sAM\s· Sam Staff/]);
});

test("a coworker's completion shows without a manual refresh", async ({ app }) => {
  const task = await createTask(owner, location);
  await app.open(staff);
  await app.openTab('Tasks');
  await expect(app.getByRole('heading', 'Due today')).toBeVisible();
  await submitRun(manager, task);
  await app.advanceClocks(10_000);

  await expect(app.getRow('Maria Manager')).toBeVisible();
});

test('an open list moves a task to Overdue by itself', async ({ app, context }) => {
  await createTask(owner, location);
  await app.open(staff);
  await app.openTab('Tasks');
  await expect(app.getByRole('heading', 'Due today')).toBeVisible();
  await context.setOffline(true);
  await app.advanceClocks(4 * HOUR_MS);

  await expect(app.getRow('3 h late')).toBeVisible();
});

test('an open record shows a photo once it is received', async ({ app }) => {
  const id = randomUUID();
  const task = await createTask(owner, location, { items: [{ label: 'Display', type: 'photo' }] });
  await submitRun(staff, task, { answers: [{ itemId: task.items[0].id, attachmentId: id }] });
  await openTask(app, manager, 'Sam Staff');
  await expect(app.getText('Photo not received yet')).toBeVisible();
  await uploadFile(staff, await createImage().toBuffer(), { id });
  await app.advanceClocks(15_000);

  await expect(app.getButton('Open Display')).toBeVisible();
});

test('"All locations" pages through every group when there are many locations', async ({
  app,
  page,
}) => {
  const locationIds = [location.id];
  while (locationIds.length < 8)
    locationIds.push((await createLocation(owner, { name: `Store ${locationIds.length}` })).id);
  await createTemplate(owner, locationIds);
  await app.open(owner);
  await app.openTab('Tasks');
  const getSectionTitle = name => app.getByRole('heading', name).locator('..');
  await expect(getSectionTitle('Due today')).toHaveText('Due today8');
  await expect(getSectionTitle('Upcoming 7 days')).toHaveText('Upcoming 7 days56');

  await app.getRow(TITLE).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await app.getRow('Mar 14').count()).toBe(8);
  }).toPass();
});
