import { Injectable } from '@nestjs/common';
import {
  canManage,
  MAX_UNREAD_COUNT,
  type MarkRemindersReadInput,
  type Page,
  type Reminder,
  type ReminderListQuery,
  type ReminderSummary,
} from '@sidetowel/shared';
import { EntityManager, IsNull, type SelectQueryBuilder } from 'typeorm';
import { Clock } from '../common/clock';
import { fetchPage } from '../common/pagination';
import { OutboxService } from '../messaging/outbox.service';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { ReminderEventEntity } from './entities/reminder-event.entity';
import { ReminderEntity } from './entities/reminder.entity';
import { loadEvents } from './load-events.sql';

/** What staff can be sent. It hides the rest from a demoted manager and a card's former holder. */
const STAFF_EVENT_CONDITION = `(
  event.kind IN ('taskDue', 'taskOverdue')
  OR event.document_id IN (SELECT id FROM documents WHERE holder_id = :userId)
)`;

@Injectable()
export class InboxService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly outbox: OutboxService,
  ) {}

  async listReminders(actor: Actor, listQuery: ReminderListQuery): Promise<Page<Reminder>> {
    const { kind, unread } = listQuery;
    const query = await this.createInboxQuery(actor);
    if (kind) query.andWhere('event.kind = :kind', { kind });
    if (unread !== undefined) query.andWhere(`reminder.readAt IS ${unread ? 'NULL' : 'NOT NULL'}`);
    const page = await fetchPage(query, listQuery, { by: ['createdAt'], direction: 'DESC' });
    return { ...page, items: await this.loadReminders(page.items) };
  }

  async getSummary(actor: Actor): Promise<ReminderSummary> {
    const query = await this.createInboxQuery(actor);
    const unreadRows = await query
      .andWhere('reminder.readAt IS NULL')
      .orderBy('reminder.createdAt', 'DESC')
      .limit(MAX_UNREAD_COUNT)
      .getMany();
    const newestMs = unreadRows[0]?.createdAt.getTime();
    const latestRows = unreadRows.filter(row => row.createdAt.getTime() === newestMs);
    return {
      unreadCount: unreadRows.length,
      latest: await this.loadReminders(latestRows),
      canSendPush: this.outbox.hasSender('push'),
    };
  }

  async markRead(actor: Actor, { ids, from, through }: MarkRemindersReadInput): Promise<void> {
    const update = this.database
      .createQueryBuilder()
      .update(ReminderEntity, { readAt: this.clock.now() })
      .where({ userId: actor.id, readAt: IsNull() });
    if (ids) update.andWhere('id = ANY(:ids)', { ids });
    if (from) update.andWhere('created_at >= :from', { from });
    if (through) update.andWhere('created_at <= :through', { through });
    await update.execute();
  }

  /** Applies the actor's present role and locations, not those at the time of sending. */
  private async createInboxQuery(actor: Actor): Promise<SelectQueryBuilder<ReminderEntity>> {
    const query = await this.scope.createQuery(actor, ReminderEntity, 'reminder');
    // PostgreSQL skips a left join on a primary key when no condition reads from it.
    query
      .leftJoin(ReminderEventEntity, 'event', 'event.id = reminder.eventId')
      .andWhere('reminder.userId = :userId', { userId: actor.id });
    return canManage(actor) ? query : query.andWhere(STAFF_EVENT_CONDITION);
  }

  private async loadReminders(rows: ReminderEntity[]): Promise<Reminder[]> {
    const eventIds = rows.map(row => row.eventId);
    const eventsById = await loadEvents(this.database, eventIds);
    return rows.flatMap(({ id, eventId, readAt }) => {
      const event = eventsById.get(eventId)?.event;
      return event ? { ...event, id, readAt: readAt?.toISOString() ?? null } : [];
    });
  }
}
