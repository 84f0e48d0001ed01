import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { LogsService } from '@sidetowel/server/logs/logs.service';
import { DAY_MS } from '@sidetowel/shared';
import { createOrganization, createTask, submitRun } from '../support/factories';
import { expect, test } from '../support/journey';
import { parseCsv } from '../support/parse-csv';
import { getTaskOnDate, submitReading } from '../support/reading-factories';

const TITLE = 'Walk-in cooler temp';
const FREEZER = {
  title: 'Congélateur',
  items: [{ label: 'Crème brûlée', type: 'temp', maxTemp: -10 }],
};

let owner, staff, location, task;

test.beforeEach(async ({ server }) => {
  ({ owner, staff, location } = await createOrganization(server));
  task = await createTask(owner, location);
});

async function openLogs(app) {
  await app.open(staff);
  await app.openTab('Logs');
}

/** The browser's stand-in for the share sheet saves the file as a download. */
function collectSharedFiles(page) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  return downloads;
}

test('acceptance check 4, out-of-range reading', async ({ app }) => {
  await app.open(staff);
  await app.openRow(TITLE);
  await app.pressKeys('45');
  await app.press('Submit');
  await expect(app.getText('Add a corrective action to submit')).toBeVisible();
  await app.press('Submit');
  expect((await owner.get('/logs')).body.items).toEqual([]);

  await app.press('Discarded food');
  await app.press('Submit');
  await app.openTab('Logs');

  await expect(app.getRow(`${TITLE} Sam Staff`)).toContainText('Out of range');
  await app.expectAccessible();
  await app.openRow(TITLE);
  await expect(app.getText('Discarded food')).toBeVisible();
});

test('a temperature opens its 30-day chart', async ({ app, server }) => {
  await submitReading(staff, task, 37);
  server.clock.advance(DAY_MS);
  await submitReading(staff, await getTaskOnDate(staff, task, '2027-03-02'), 45);
  await openLogs(app);
  await app.press('45 °F, open chart');

  await expect(app.getByRole('img', 'Chart of 30 days')).toContainText('41°');
  await expect(app.getText('1 out of range')).toBeVisible();
  await expect(app.getRow('Sam Staff')).toHaveText([/Mar 2.*45\s°F/, /Mar 1.*37\s°F/]);
});

test('the template and date filters narrow the list', async ({ app, server }) => {
  await submitRun(staff, task);
  await submitReading(staff, await createTask(owner, location, FREEZER), -12);
  server.clock.advance(DAY_MS);
  await submitRun(owner, await getTaskOnDate(owner, task, '2027-03-02'));
  await openLogs(app);
  const rows = app.getRow('9:00 AM');
  await expect(rows).toHaveCount(3);

  await app.chooseOption('Template', TITLE);
  await expect(rows).toHaveCount(2);
  await app.chooseOption('Dates', 'Custom dates');
  await app.pickDateTime('To', '2027-03-01');
  await expect(rows).toHaveText([/Walk-in cooler temp.*Sam Staff/]);
});

test('a run queued offline shows in Logs, and once after it syncs', async ({ app, context }) => {
  await app.open(staff);
  await app.openRow(TITLE);
  await app.pressKeys('38');
  await context.setOffline(true);
  await app.press('Submit');
  await app.openTab('Logs');
  await expect(app.getRow(TITLE)).toHaveText([/Pending sync/]);

  await context.setOffline(false);
  await expect(app.getRow(TITLE)).toHaveText([/Sam Staff/]);
});

test('the export holds what the filters show, with its text intact', async ({
  app,
  page,
  server,
}) => {
  const note = 'José said "déjà vu", then\nmoved the food';
  await submitRun(staff, task);
  await submitReading(staff, await createTask(owner, location, FREEZER), -4, note);
  server.clock.advance(1000);
  await submitReading(owner, task, 45, '=SUM(A1:A9)');
  await openLogs(app);
  await app.getByRole('checkbox', 'Flagged only').click();
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export CSV')]);

  expect(download.suggestedFilename()).toBe('sidetowel-logs-2027-03-01.csv');
  expect(parseCsv(await readFile(await download.path()))).toMatchObject([
    { Location: 'Downtown', Value: '45', Note: "'=SUM(A1:A9)" },
    { Task: 'Congélateur', Item: 'Crème brûlée', Value: '-4', Maximum: '-10', Note: note },
  ]);
});

test('an export shows no size before its first byte', async ({ app, page }) => {
  await submitRun(staff, task);
  await page.route('**/logs/export*', () => {});
  await openLogs(app);
  await app.press('Export CSV');

  await expect(app.getText('Preparing your file')).toHaveText('Preparing your file…');
});

test('an export that breaks midway is reported and not shared', async ({ app, page, server }) => {
  await submitRun(staff, task);
  const sharedFiles = collectSharedFiles(page);
  await openLogs(app);
  await expect(app.getRow('Sam Staff')).toBeVisible();
  // The export then stalls after its header row.
  server.app.get(LogsService).fetchLogPage = () => new Promise(() => {});
  await app.press('Export CSV');
  await expect(app.getText('Preparing your file: 1 KB so far')).toBeVisible();
  server.app.getHttpServer().closeAllConnections();

  await expect(app.getText('The export did not finish, so nothing was shared.')).toBeVisible();
  expect(sharedFiles).toEqual([]);
});

test('a Wi-Fi login page is not shared as the export', async ({ app, page, server }) => {
  await submitRun(staff, task);
  const sharedFiles = collectSharedFiles(page);
  await openLogs(app);
  await expect(app.getRow('Sam Staff')).toBeVisible();
  await page.route(`${server.url}/**`, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await app.press('Export CSV');

  await expect(app.getButton('Export again')).toBeVisible();
  expect(sharedFiles).toEqual([]);
});

test('a pending attachment of unknown type is not labeled as a photo', async ({ app }) => {
  await submitRun(staff, task, { attachmentIds: [randomUUID()] });
  await openLogs(app);
  await app.openRow('Sam Staff');

  await expect(app.getText('not received yet')).toHaveText('File not received yet');
});
