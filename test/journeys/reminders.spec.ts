import { HOUR_MS, MINUTE_MS } from '@sidetowel/shared';
import { createDocument } from '../support/facility-factories';
import { createOrganization, createTask } from '../support/factories';
import { expect, test } from '../support/journey';
import { listMessagesTo } from '../support/messaging';
import { sendReminders, sendRemindersAt, submitOutOfRangeRun } from '../support/reminders';

const OVERDUE_TITLE = 'Overdue: Walk-in cooler temp';

let owner, manager, staff, location, task;

test.beforeEach(async ({ server }) => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  task = await createTask(owner, location);
});

/** Opens the app and returns the push token that it registers. */
async function openAndRegister(app, account, params) {
  const [registration] = await Promise.all([
    app.page.waitForResponse('**/me/push-token'),
    app.page.waitForResponse('**/reminders/summary'),
    app.open(account, params),
  ]);
  return registration.request().postDataJSON().token;
}

/** The job runs before the phone's timers fire, so that the app's next poll finds its reminders. */
async function advanceAndSendReminders(app, server, durationMs) {
  server.clock.advance(durationMs);
  await sendReminders(server);
  await app.page.clock.fastForward(durationMs);
}

/** Lets the task go overdue with the app in the background, and taps the system notification. */
async function openOverdueNotification(app, server) {
  const { page } = app;
  // Headless Chromium has no notification tray, and its pages are never hidden.
  await page.evaluate(() => {
    window.Notification = class extends EventTarget {
      static async requestPermission() {
        return 'granted';
      }
      constructor(title) {
        super();
        window.shownNotification = Object.assign(this, { title });
      }
    };
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  });

  await advanceAndSendReminders(app, server, 3 * HOUR_MS);
  await expect.poll(() => page.evaluate(() => window.shownNotification?.title)).toBe(OVERDUE_TITLE);
  await page.evaluate(() => window.shownNotification.dispatchEvent(new Event('click')));
}

async function openPreferences(app, account, params) {
  await app.open(account, params);
  await app.openRow('Inbox');
  await app.press('Notification settings');
}

test('acceptance check 5, overdue: the manager receives a push', async ({ app, server }) => {
  const pushToken = await openAndRegister(app, manager);
  await app.openTab('Tasks');
  await expect(app.getByRole('heading', 'Due today')).toBeVisible();

  await advanceAndSendReminders(app, server, 3 * HOUR_MS);

  await expect(app.getRow(OVERDUE_TITLE)).toBeVisible();
  await expect(app.getByRole('heading', 'Overdue')).toBeVisible();
  await expect(app.getButton('Inbox, 1 unread')).toBeVisible();
  expect(listMessagesTo(server, pushToken)).toMatchObject([{ title: OVERDUE_TITLE }]);
});

test('a push in the background shows a notification that opens its task', async ({
  app,
  server,
}) => {
  await openAndRegister(app, manager);

  await openOverdueNotification(app, server);

  await expect(app.getByRole('heading', 'Walk-in cooler temp')).toBeVisible();
});

test('a run submitted from a notification replaces the form that was open beneath it', async ({
  app,
  server,
}) => {
  await openAndRegister(app, staff);
  await app.openRow('Walk-in cooler temp');
  await app.pressKeys('38');

  await openOverdueNotification(app, server);
  await expect(app.getRow('38 °F')).toBeVisible();
  await app.press('Submit');

  await expect(app.getByRole('heading', 'Answers')).toBeVisible();
  await expect(app.getButton('Submit')).toBeHidden();
});

test('without push, one banner announces two tasks and opens their list', async ({
  app,
  server,
}) => {
  await createTask(owner, location, { title: 'Freezer temp' });
  await openAndRegister(app, staff, { push: 'refused' });

  await advanceAndSendReminders(app, server, HOUR_MS);
  await app.openRow('2 tasks due');

  await expect(app.getByRole('heading', 'Due today').first()).toBeVisible();
  await app.press('Back');
  await expect(app.getButton('Inbox')).toBeVisible();
});

test('the banner waits until a run is submitted, and leaves that task out', async ({
  app,
  page,
  server,
}) => {
  await createTask(owner, location, { title: 'Freezer temp' });
  await openAndRegister(app, staff);
  await app.openTab('Tasks');
  await app.openRow('Walk-in cooler temp');

  await advanceAndSendReminders(app, server, HOUR_MS);
  await expect(page.getByLabel('Inbox, 2 unread').first()).toBeAttached();
  expect(await app.getButton('Dismiss').count()).toBe(0);
  await app.pressKeys('38');
  await app.press('Submit');

  await expect(app.getRow('Due: Freezer temp')).toBeVisible();
});

test('an inbox row opens its record and becomes read', async ({ app, server }) => {
  await submitOutOfRangeRun(staff, task);
  await createDocument(owner, location, { expiresAt: '2027-03-08' });
  await sendReminders(server);
  await app.open(manager);
  await app.press('Inbox, 2 unread');

  await app.openRow('Walk-in cooler, 45 °F');
  await expect(app.getByRole('heading', 'Walk-in cooler temp')).toBeVisible();
  await app.press('Back');

  await expect(app.getText('1 unread')).toBeVisible();
  await expect(app.getRow('Expires in 7 days').getByLabel('Unread')).toBeVisible();
});

test('"Mark all read" empties the unread list', async ({ app, server }) => {
  await sendRemindersAt(server, '10:00');
  await sendRemindersAt(server, '12:00');
  await app.open(manager);
  await app.press('Inbox, 2 unread');
  await app.getByRole('radio', 'Unread').click();

  await app.press('Mark all read');

  await expect(app.getText("You're all caught up")).toBeVisible();
});

test("a reminder mail's link opens the inbox", async ({ app }) => {
  await app.open(manager, { link: 'inbox' });

  await expect(app.getText('No reminders yet')).toBeVisible();
});

test('switching email off stops reminder mail', async ({ app, page, server }) => {
  await openPreferences(app, manager);

  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH'),
    app.getByRole('switch', /^Email/).click(),
  ]);
  await sendRemindersAt(server, '12:00');

  expect(listMessagesTo(server, manager.user.email)).toEqual([]);
  expect(listMessagesTo(server, staff.user.email)).toHaveLength(1);
});

test('a switch moves back when it cannot be saved', async ({ app, context }) => {
  await openPreferences(app, manager);
  await context.setOffline(true);

  await app.getByRole('switch', 'Overdue tasks').click();

  await expect(app.getByRole('status')).toContainText(/connection/i);
  await expect(app.getByRole('switch', 'Overdue tasks')).toBeChecked();
});

test('a failed push registration is retried', async ({ app, page }) => {
  await page.route('**/me/push-token', route => route.abort(), { times: 1 });
  await openPreferences(app, manager);
  await expect(app.getText('Push could not be set up')).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse('**/me/push-token'),
    app.advanceClocks(MINUTE_MS),
  ]);

  expect(response.status()).toBe(204);
});

for (const [push, expectedText] of [
  ['none', 'Push notifications are not available'],
  ['refused', 'Notifications are turned off for Sidetowel'],
]) {
  test(`the preferences say "${expectedText}"`, async ({ app }) => {
    await openPreferences(app, staff, { push });

    await expect(app.getText(expectedText)).toBeVisible();
  });
}
