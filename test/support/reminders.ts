import { randomUUID } from 'node:crypto';
import { ReminderJobsService } from '@sidetowel/server/reminders/reminder-jobs.service';
import { toInstant } from '@sidetowel/shared';
import { requireBody } from './api-client';
import { listAll, submitRun } from './factories';
import { deliverMessages } from './messaging';

/** Runs the reminder job and then the delivery jobs on `server` or on one of its instances. */
export async function sendReminders(server) {
  await server.app.get(ReminderJobsService).createReminders();
  await deliverMessages(server);
}

/** Sets the clock to a New York time, by default on the tests' first day, and sends reminders. */
export function sendRemindersAt(server, time, date = '2027-03-01') {
  server.clock.set(toInstant(date, time, 'America/New_York'));
  return sendReminders(server);
}

export const listReminders = (account, query) => listAll(account, '/reminders', query);

/** Newest first. */
export async function listReminderKinds(account) {
  return (await listReminders(account)).map(reminder => reminder.kind);
}

export async function registerPushToken(account, token = randomUUID()) {
  await requireBody(account.sendRequest('PUT', '/me/push-token', { token }));
  return token;
}

export function submitOutOfRangeRun(account, task, correctiveNote = 'Moved food') {
  const answers = [{ itemId: task.items[0].id, value: 45, correctiveNote }];
  return submitRun(account, task, { answers });
}
