import { setTimeout } from 'node:timers/promises';
import { createOrganization, createTask } from '../../../test/support/factories';
import { submitOutOfRangeRun } from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { ReminderJobsService } from './reminder-jobs.service';

const COUNT_BLOCKED_QUERIES_SQL = `
  SELECT count(*) FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

const server = setUpTestServer();

async function waitForBlockedQueries(expectedCount) {
  while ((await server.database.query(COUNT_BLOCKED_QUERIES_SQL))[0].count < expectedCount) {
    await setTimeout(10);
  }
}

/** Calls `sendRequest` when the job has claimed the runs but has not inserted their events. */
async function sendDuringJob(sendRequest) {
  const pendingResults = await server.database.transaction(async transaction => {
    await transaction.query('LOCK TABLE deadline_scans');
    const pendingJob = server.app.get(ReminderJobsService).createReminders();
    await waitForBlockedQueries(1);
    const pendingResponse = sendRequest();
    await waitForBlockedQueries(2);
    return [pendingResponse, pendingJob];
  });
  const [response] = await Promise.all(pendingResults);
  return response;
}

let owner, location;

beforeEach(async () => {
  ({ owner, location } = await createOrganization(server));
  await submitOutOfRangeRun(owner, await createTask(owner, location));
});

test('deleting a location does not deadlock with the reminder job', async () => {
  const { status } = await sendDuringJob(() =>
    owner.delete(`/locations/${location.id}`, { name: location.name }),
  );
  expect(status).toBe(204);
});

test('deleting an organization does not deadlock with the reminder job', async () => {
  const { status } = await sendDuringJob(() =>
    owner.delete('/organization', { name: owner.user.organizationName }),
  );
  expect(status).toBe(204);
});
