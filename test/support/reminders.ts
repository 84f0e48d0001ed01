import { randomUUID } from 'node:crypto';
import { ReminderJobsService } from '@sidetowel/server/reminders/reminder-jobs.service';
import { requireBody } from './api-client';
import { listAll } from './factories';
import { setNewYorkTime } from './generation';
import { deliverMessages } from './messaging';
import { submitReading } from './reading-factories';

/** Runs the reminder job and then the delivery jobs on `server` or on one of its instances. */
export async function sendReminders(server) {
  await server.app.get(ReminderJobsService).createReminders();
  await deliverMessages(server);
}

/** Sets the clock to a New York time, by default on the tests' first day, and sends reminders. */
export function sendRemindersAt(server, time, date = '2027-03-01') {
  setNewYorkTime(server, date, time);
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
  return submitReading(account, task, 45, correctiveNote);
}
