import { Injectable } from '@nestjs/common';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  HOUR_MS,
  isChannelEnabled,
  isReminderBatch,
} from '@sidetowel/shared';
import { Any, IsNull, MoreThan, Not, type EntityManager } from 'typeorm';
import { SessionEntity } from '../auth/entities/session.entity';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessions.service';
import { Clock } from '../common/clock';
import { Settings } from '../config/settings';
import { OutboxService } from '../messaging/outbox.service';
import type { Recipient } from './find-recipients';
import { loadEvents, type LoadedEvent } from './load-events.sql';
import { buildMail, buildPush } from './reminder-messages';

/** An older push would no longer describe the present. The inbox still has its reminders. */
const PUSH_TTL_MS = 2 * HOUR_MS;

/** One batch for each recipient whose preferences enable `channel` for any of their events. */
function selectBatches(
  recipients: Recipient[],
  eventsById: Map<string, LoadedEvent>,
  channel: 'push' | 'email',
) {
  return recipients.flatMap(({ user, eventIds }) => {
    const preferences = { ...DEFAULT_NOTIFICATION_PREFERENCES, ...user.notificationPreferences };
    const enabledEvents = eventIds
      .flatMap(id => eventsById.get(id) ?? [])
      .filter(({ event }) => isChannelEnabled(preferences, channel, event.kind));
    const events = enabledEvents.map(({ event }) => event);
    const namedUserIds = [...new Set(enabledEvents.flatMap(({ personId }) => personId ?? []))];
    return isReminderBatch(events) ? { user, events, namedUserIds } : [];
  });
}

type UserBatch = ReturnType<typeof selectBatches>[number];

@Injectable()
export class ReminderDispatchService {
  constructor(
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly outbox: OutboxService,
  ) {}

  /** Enqueues at most one mail per recipient and one push per device. */
  async enqueueMessages(transaction: EntityManager, recipients: Recipient[]): Promise<void> {
    const eventIds = new Set(recipients.flatMap(recipient => recipient.eventIds));
    const eventsById = await loadEvents(transaction, [...eventIds]);
    await this.enqueueMail(transaction, selectBatches(recipients, eventsById, 'email'));
    if (this.outbox.hasSender('push'))
      await this.enqueuePushes(transaction, selectBatches(recipients, eventsById, 'push'));
  }

  private async enqueueMail(transaction: EntityManager, batches: UserBatch[]): Promise<void> {
    const inboxUrl = `${this.settings.publicUrl}/reminders/open`;
    const messages = batches.map(({ user, events, namedUserIds }) => ({
      orgId: user.orgId,
      recipient: user.email,
      content: buildMail(events, user.tempUnit, inboxUrl),
      namedUserIds,
    }));
    await this.outbox.enqueueMessages(transaction, 'mail', messages);
  }

  private async enqueuePushes(transaction: EntityManager, batches: UserBatch[]): Promise<void> {
    const nowMs = this.clock.now().getTime();
    const batchesByUserId = new Map(batches.map(batch => [batch.user.id, batch]));
    const sessions = await transaction.findBy(SessionEntity, {
      userId: Any([...batchesByUserId.keys()]),
      pushToken: Not(IsNull()),
      lastUsedAt: MoreThan(new Date(nowMs - SESSION_IDLE_TIMEOUT_MS)),
    });
    const messages = sessions.flatMap(session => {
      const batch = batchesByUserId.get(session.userId);
      if (!batch) return [];
      return {
        orgId: batch.user.orgId,
        recipient: session.id,
        content: buildPush(batch.events, batch.user.tempUnit),
        namedUserIds: batch.namedUserIds,
        expiresAt: new Date(nowMs + PUSH_TTL_MS),
      };
    });
    await this.outbox.enqueueMessages(transaction, 'push', messages);
  }
}
