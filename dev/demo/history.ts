import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
import { ReminderJobsService } from '@sidetowel/server/reminders/reminder-jobs.service';
import { TaskRunEntity } from '@sidetowel/server/runs/entities/task-run.entity';
import {
  countDaysBetween,
  DAY_MS,
  getLocalDate,
  MINUTE_MS,
  type Task,
  type Template,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import type { AdjustableClock } from '../server/adjustable-clock';
import type { DemoOrganization } from './organization';
import { planRun, type PlannedRun } from './planned-runs';

const REMINDER_HISTORY_MS = DAY_MS;
const REMINDER_INTERVAL_MS = 30 * MINUTE_MS;

/** The runs that were received before `endMs`, oldest first. */
export async function planHistory(
  { owner, locations }: DemoOrganization,
  templates: Template[],
  endMs: number,
): Promise<PlannedRun[]> {
  const runs: PlannedRun[] = [];
  for (const location of locations) {
    for (const task of await owner.listAll<Task>('/tasks', { locationId: location.id })) {
      const items = templates.find(({ id }) => id === task.templateId)?.items ?? [];
      const ageDays = countDaysBetween(task.dueDate, getLocalDate(endMs, location.timeZone));
      const run = planRun(task, items, location, `${location.name} ${task.title} ${ageDays}`);
      if (run && run.receivedAtMs < endMs) runs.push(run);
    }
  }
  return runs.sort((a, b) => a.receivedAtMs - b.receivedAtMs);
}

/** Submits each run at its time. The reminder job runs through the last day only. */
export async function replayHistory(
  app: INestApplication,
  clock: AdjustableClock,
  runs: PlannedRun[],
  endMs: number,
): Promise<void> {
  async function submitRunsBetween(fromMs: number, toMs: number): Promise<void> {
    for (const { task, author, answers, submittedAtMs, receivedAtMs } of runs) {
      if (receivedAtMs < fromMs || receivedAtMs >= toMs) continue;
      clock.set(receivedAtMs);
      await author.client.post('/task-runs', {
        id: randomUUID(),
        taskId: task.id,
        templateVersion: task.templateVersion,
        submittedAt: new Date(submittedAtMs),
        answers,
      });
    }
  }

  const reminderStartMs = endMs - (endMs % REMINDER_INTERVAL_MS) - REMINDER_HISTORY_MS;
  await submitRunsBetween(0, reminderStartMs);
  await app
    .get(EntityManager)
    .update(TaskRunEntity, { alertPending: true }, { alertPending: false });

  for (let timeMs = reminderStartMs; timeMs <= endMs; timeMs += REMINDER_INTERVAL_MS) {
    clock.set(timeMs);
    await app.get(ReminderJobsService).createReminders();
    await submitRunsBetween(timeMs, timeMs + REMINDER_INTERVAL_MS);
  }
}
