import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAY_MS, REMINDER_RETENTION_DAYS } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { claimDeadlineEvents } from './claim-deadline-events.sql';
import { claimRunEvents } from './claim-run-events.sql';
import { findRecipients } from './find-recipients';
import { findTaskEvents } from './find-task-events.sql';
import { ReminderDispatchService } from './reminder-dispatch.service';
import { lockReminders } from './reminder-lock';
import { deleteRemindersBefore, insertEvents, insertReminders } from './write-reminders.sql';

@Injectable()
export class ReminderJobsService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly dispatch: ReminderDispatchService,
  ) {}

  /** One transaction records the events, fills the inboxes and enqueues the messages. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async createReminders(): Promise<void> {
    await this.database.transaction(async transaction => {
      await lockReminders(transaction);
      const now = this.clock.now();
      const foundEvents = [
        ...(await findTaskEvents(transaction, now)),
        ...(await claimRunEvents(transaction)),
        ...(await claimDeadlineEvents(transaction, now)),
      ];
      const events = await insertEvents(transaction, foundEvents, now);
      if (events.length === 0) return;

      const recipients = await findRecipients(transaction, events);
      const reminders = recipients.flatMap(({ user, eventIds }) =>
        eventIds.map(eventId => ({ eventId, userId: user.id })),
      );
      await insertReminders(transaction, reminders);
      await this.dispatch.enqueueMessages(transaction, recipients);
    });
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async deleteOldReminders(): Promise<void> {
    const cutoff = new Date(this.clock.now().getTime() - REMINDER_RETENTION_DAYS * DAY_MS);
    await this.database.transaction(async transaction => {
      await lockReminders(transaction);
      await deleteRemindersBefore(transaction, cutoff);
    });
  }
}
