import { createLocation, createOwner, createTask } from '../../../test/support/factories';
import { runOverlapping } from '../../../test/support/lock-contention';
import { submitOutOfRangeRun } from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { ReminderJobsService } from './reminder-jobs.service';

const server = setUpTestServer();
let owner, location;

beforeEach(async () => {
  owner = await createOwner(server);
  location = await createLocation(owner);
  await submitOutOfRangeRun(owner, await createTask(owner, location));
});

/** The job reads `deadline_scans` after it has claimed the runs and before it inserts events. */
async function deleteDuringJob(path, name) {
  const [, response] = await runOverlapping(
    server,
    'deadline_scans',
    () => server.app.get(ReminderJobsService).createReminders(),
    () => owner.delete(path, { name }),
  );
  return response;
}

test('deleting a location does not deadlock with the reminder job', async () => {
  expect((await deleteDuringJob(`/locations/${location.id}`, location.name)).status).toBe(204);
});

test('deleting an organization does not deadlock with the reminder job', async () => {
  expect((await deleteDuringJob('/organization', owner.user.organizationName)).status).toBe(204);
});
