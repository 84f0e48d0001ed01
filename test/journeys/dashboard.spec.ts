import { DAY_MS, HOUR_MS } from '@sidetowel/shared';
import {
  createEmail,
  createLocation,
  createOrganization,
  createTask,
  PASSWORD,
  submitRun,
} from '../support/factories';
import { expect, test } from '../support/journey';

const TITLE = 'Walk-in cooler temp';
const COUNTER_NAME_PATTERN = /^(Overdue|Due today|Upcoming 7 days|Expiring documents): /;

test('acceptance check 1, new account', async ({ app }) => {
  await app.open();
  await app.press('Set up your restaurant');
  await app.getField('Your name').fill('Olivia Owner');
  await app.getField('Restaurant or company').fill('Harbor Group');
  await app.getField('Email').fill(createEmail());
  await app.getField('Password').fill(PASSWORD);
  await app.press('Create account');
  await app.getField('Name').fill('Downtown');
  await app.getField('City').fill('New York');
  await app.press('Save location');

  await expect(app.getText('No tasks yet – create from a template')).toBeInViewport();
  await expect(app.getByRole('button', COUNTER_NAME_PATTERN)).toHaveText([
    '0Overdue',
    '0Due today',
    '0Upcoming 7 days',
    '0Expiring documents',
  ]);
});

test.describe('with a daily task', () => {
  let owner, staff, location, task;

  test.beforeEach(async ({ server }) => {
    ({ owner, staff, location } = await createOrganization(server));
    task = await createTask(owner, location);
  });

  test('the worst location leads to its missed task in two taps', async ({ app, server }) => {
    await submitRun(staff, task);
    await createTask(owner, await createLocation(owner, { name: 'Riverside' }), {
      title: 'Floor drains',
    });
    server.clock.advance(2 * DAY_MS);
    await app.open(owner);
    const locationRows = app.getByRole('button', /^(Riverside|Downtown)/);
    await expect(locationRows).toHaveText([/Riverside.*1\smissed0%/, /Downtown.*50%/]);
    await app.expectAccessible();

    await locationRows.first().click();
    await app.openRow(/Floor drains.*Missed/);

    await expect(app.getByRole('heading', 'Floor drains')).toBeVisible();
  });

  test('a layout survives signing in on another device', async ({ app, page }) => {
    await app.open(owner);
    await app.press('Customize dashboard');
    await app.getByRole('checkbox', 'Upcoming 7 days').click();
    await app.press('Move Due today up');
    const dragHandles = page.getByTestId('drag-handle');
    await dragHandles.nth(4).dragTo(dragHandles.first(), { steps: 20, force: true });
    await expect(page.getByRole('checkbox').first()).toHaveText('Expiring documents');
    await app.expectAccessible();
    await app.press('Save layout');
    await expect(app.getText('Dashboard saved')).toBeVisible();

    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await app.getField('Email').fill(owner.user.email);
    await app.getField('Password').fill(PASSWORD);
    await app.press('Sign in');

    await expect(app.getByRole('button', COUNTER_NAME_PATTERN)).toHaveText([
      /Expiring documents/,
      /Due today/,
      /Overdue/,
    ]);
  });

  test('staff run their next task from the dashboard', async ({ app }) => {
    await app.open(staff);
    await app.openRow(TITLE);
    await app.pressKeys('38');
    await app.press('Submit');

    await expect(app.getText('All caught up')).toBeVisible();
    await expect(app.getRow('Compliance')).toContainText('100%');
  });

  test('offline, the cached dashboard shows its age and its counters follow the clock', async ({
    app,
    context,
  }) => {
    await app.open(staff);
    await expect(app.getRow(TITLE)).toBeVisible();
    await expect(app.getButton('Due today: 1')).toBeVisible();
    await context.setOffline(true);
    await app.advanceClocks(3.5 * HOUR_MS);

    await expect(app.getText('Offline. Updated 3 h ago.')).toBeVisible();
    await app.press('Overdue: 1');
    await expect(app.getButton('Back')).toBeVisible();
    await expect(app.getRow(TITLE)).toHaveCount(1);
  });

  test('under All locations, a run queued offline leaves its counter', async ({ app, context }) => {
    await createTask(owner, await createLocation(owner, { name: 'Airport' }));
    await app.open(owner);
    await app.press('Due today: 2');
    await app.openRow(TITLE);
    await app.pressKeys('38');
    await context.setOffline(true);
    await app.press('Submit');
    await expect(app.getRow(TITLE)).toHaveCount(1);
    await app.press('Back');

    await expect(app.getButton('Due today: 1')).toBeVisible();
  });

  test('a dashboard left open moves on at midnight', async ({ app }) => {
    await createLocation(owner, { name: 'Airport' });
    await app.open(owner);
    await expect(app.getButton('Overdue: 0')).toBeVisible();
    await app.advanceClocks(15 * HOUR_MS);

    await expect(app.getText('Tuesday, March 2')).toBeVisible();
    await expect(app.getButton('Overdue: 1')).toBeVisible();
  });
});
