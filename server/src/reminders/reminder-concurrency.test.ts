import { listTablesContaining } from '../../../test/support/accounts';
import { createDocument, createService } from '../../../test/support/facility-factories';
import {
  createLocation,
  createMember,
  createOwner,
  createTask,
  PASSWORD,
} from '../../../test/support/factories';
import { runOverlapping } from '../../../test/support/lock-contention';
import { listReminderKinds, submitOutOfRangeRun } from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { DataDeletionService } from '../users/data-deletion.service';
import { ReminderJobsService } from './reminder-jobs.service';

const server = setUpTestServer();
let owner, location;

beforeEach(async () => {
  owner = await createOwner(server);
  location = await createLocation(owner);
  await submitOutOfRangeRun(owner, await createTask(owner, location));
});

const createReminders = () => server.app.get(ReminderJobsService).createReminders();

/** The job reads `deadline_scans` after it has claimed the runs and before it inserts events. */
async function deleteDuringJob(path, name) {
  const [, response] = await runOverlapping(server, 'deadline_scans', createReminders, () =>
    owner.delete(path, { name }),
  );
  return response;
}

test('deleting a location does not deadlock with the reminder job', async () => {
  expect((await deleteDuringJob(`/locations/${location.id}`, location.name)).status).toBe(204);
});

test('deleting an organization does not deadlock with the reminder job', async () => {
  expect((await deleteDuringJob('/organization', owner.user.organizationName)).status).toBe(204);
});

test.each([
  ['documents', () => createDocument(owner, location, { expiresAt: '2027-03-02' })],
  ['services', () => createService(owner, location, { nextDueAt: '2027-03-02' })],
])(
  'a row of %s that is deleted during the job delays no other reminder',
  async (tableName, createRecord) => {
    const { id } = await createRecord();
    const deleteRecord = () =>
      server.database.transaction(async transaction => {
        await transaction.delete(tableName, id);
        // Delays the commit until the job has reached the row.
        await transaction.query('SELECT FROM vendors');
      });
    await runOverlapping(server, 'vendors', deleteRecord, createReminders);
    expect(await listReminderKinds(owner)).toEqual(['outOfRange']);
  },
);

test('an erasure during the job leaves the name in no message', async () => {
  const staff = await createMember(owner, 'staff', [location.id], { name: 'Erin Erased' });
  await submitOutOfRangeRun(staff, await createTask(owner, location));
  await staff.post('/me/delete-request', { password: PASSWORD });
  await runOverlapping(server, 'outbox_messages', createReminders, () =>
    server.app.get(DataDeletionService).erasePendingUsers(),
  );
  expect(await listTablesContaining(server, 'Erin Erased')).toEqual([]);
});
