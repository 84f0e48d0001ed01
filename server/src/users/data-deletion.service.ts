import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { FORMER_MEMBER_NAME } from '@sidetowel/shared';
import { EntityManager, In, IsNull, Not } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { requirePassword } from '../auth/require-password';
import { DocumentErasureService } from '../documents/document-erasure.service';
import { InviteEntity } from '../invites/entities/invite.entity';
import { OutboxService } from '../messaging/outbox.service';
import { lockOrganization, lockOrganizationAs } from '../organizations/organization-lock';
import { ReminderEntity } from '../reminders/entities/reminder.entity';
import { lockReminders } from '../reminders/reminder-lock';
import type { Actor } from '../scope/actor';
import { ThrottleCountersService } from '../throttling/throttle-counters.service';
import { UserEntity } from './entities/user.entity';
import { MembersService } from './members.service';

// Typed so that a new column of `UserEntity` does not compile until it has an erased value.
const ERASED_PROFILE: Omit<UserEntity, 'id' | 'orgId' | 'removedAt'> = {
  name: FORMER_MEMBER_NAME,
  email: '',
  phone: null,
  passwordHash: '',
  role: 'staff',
  locationIds: [],
  tempUnit: 'F',
  dashboardLayout: null,
  notificationPreferences: {},
  deletionPending: false,
};

@Injectable()
export class DataDeletionService {
  private readonly logger = new Logger(DataDeletionService.name);

  constructor(
    private readonly database: EntityManager,
    private readonly members: MembersService,
    private readonly attachments: AttachmentsService,
    private readonly documentErasure: DocumentErasureService,
    private readonly outbox: OutboxService,
    private readonly throttleCounters: ThrottleCountersService,
  ) {}

  /** Ends access at once, and leaves the erasure to `erasePendingUsers`. */
  async requestDeletion(actor: Actor, password: string): Promise<void> {
    await requirePassword(this.database, actor.id, password);
    await this.database.transaction(async transaction => {
      const user = await lockOrganizationAs(transaction, actor);
      await this.members.endMembership(transaction, user);
      // A member who was removed and invited again has one row for each membership.
      await transaction.update(
        UserEntity,
        { orgId: user.orgId, email: user.email, removedAt: Not(IsNull()) },
        { deletionPending: true },
      );
    });
  }

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async erasePendingUsers(): Promise<void> {
    for (const user of await this.database.findBy(UserEntity, { deletionPending: true })) {
      try {
        await this.throttleCounters.resetCounters(user.email);
        await this.throttleCounters.resetCounters(user.id);
        await this.database.transaction(transaction => this.eraseUser(transaction, user));
      } catch (error) {
        this.logger.error(`Erasure failed for user ${user.id}: ${String(error)}`);
      }
    }
  }

  private async eraseUser(transaction: EntityManager, user: UserEntity): Promise<void> {
    const { id, orgId } = user;
    await lockOrganization(transaction, orgId);
    // A running reminder job can have read the name without having committed its messages.
    await lockReminders(transaction);
    await this.deleteInvitesAndMessages(transaction, user);
    await transaction.delete(ReminderEntity, { userId: id });
    await this.documentErasure.eraseMemberDocuments(transaction, id);
    await this.attachments.markDeleted(transaction, { orgId, uploaderId: id, ownerId: IsNull() });
    // Runs and tasks read the name from this row.
    await transaction.update(UserEntity, id, ERASED_PROFILE);
  }

  private async deleteInvitesAndMessages(
    transaction: EntityManager,
    { id, orgId, email, phone }: UserEntity,
  ): Promise<void> {
    const contacts = phone ? [email, phone] : [email];
    await transaction.delete(InviteEntity, { orgId, acceptedUserId: id });
    await transaction.delete(InviteEntity, { orgId, contact: In(contacts) });
    await this.outbox.cancelMessagesTo(transaction, orgId, contacts);
    await this.outbox.cancelMessagesNaming(transaction, id);
  }
}
