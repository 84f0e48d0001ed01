import { HOUR_MS } from '@sidetowel/shared';
import { createDocument } from '../support/facility-factories';
import { createOrganization, createTask, createTemplate, submitRun } from '../support/factories';
import { expect, test } from '../support/journey';

let owner, manager, staff, location;

test.beforeEach(async ({ server }) => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

/** Runs `action` and waits for the whole response to the request that it causes to `pathname`. */
async function waitForPrefetch({ page }, pathname, action) {
  const [response] = await Promise.all([
    page.waitForResponse(candidate => new URL(candidate.url()).pathname === pathname),
    action(),
  ]);
  await response.finished();
}

async function openDocumentsOffline(app) {
  await app.page.context().setOffline(true);
  await app.openTab('More');
  await app.openRow(/^Documents/);
}

test('Documents opens offline without an earlier visit', async ({ app }) => {
  await createDocument(owner, location, { kind: 'license', name: 'Health permit' });
  await waitForPrefetch(app, '/documents', () => app.open(staff));
  await openDocumentsOffline(app);

  await expect(app.getRow('Health permit')).toBeVisible();
});

test('Templates opens offline without an earlier visit', async ({ app, context }) => {
  await createTemplate(owner, [location.id]);
  await waitForPrefetch(app, '/templates', () => app.open(manager));
  await context.setOffline(true);
  await app.openTab('Templates');

  await expect(app.getButton('Actions for Walk-in cooler temp')).toBeVisible();
});

test('Logs opens offline without an earlier visit', async ({ app, context }) => {
  await submitRun(manager, await createTask(owner, location));
  await waitForPrefetch(app, '/logs', () => app.open(staff));
  await context.setOffline(true);
  await app.openTab('Logs');

  await expect(app.getRow('Maria Manager')).toBeVisible();
});

test('an unvisited list is refreshed after an hour', async ({ app }) => {
  await waitForPrefetch(app, '/documents', () => app.open(staff));
  await createDocument(owner, location, { kind: 'license', name: 'Liquor license' });
  await waitForPrefetch(app, '/documents', () => app.advanceClocks(2 * HOUR_MS));
  await openDocumentsOffline(app);

  await expect(app.getRow('Liquor license')).toBeVisible();
});
