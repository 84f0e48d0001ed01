import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { findNameMismatch } from '@sidetowel/shared';
import { EntityManager, IsNull } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import { InviteEntity } from '../invites/entities/invite.entity';
import { LocationEntity } from '../locations/entities/location.entity';
import { LocationDeletionService } from '../locations/location-deletion.service';
import { OutboxMessageEntity } from '../messaging/entities/outbox-message.entity';
import { lockReminders } from '../reminders/reminder-lock';
import type { Actor } from '../scope/actor';
import { TemplateEntity } from '../templates/entities/template.entity';
import { UserEntity } from '../users/entities/user.entity';
import { OrganizationEntity } from './entities/organization.entity';
import { lockOrganization, lockOrganizationAs } from './organization-lock';

@Injectable()
export class OrganizationDeletionService implements OnModuleDestroy {
  private isShuttingDown = false;

  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly locationDeletion: LocationDeletionService,
    private readonly attachments: AttachmentsService,
  ) {}

  /** Shutdown waits for running jobs, so the erasure must stop after its current location. */
  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  /** Ends access, generation and messages at once, and leaves the history to the erasure job. */
  requestDeletion(actor: Actor, typedName: string): Promise<void> {
    const { orgId } = actor;
    return this.database.transaction(async transaction => {
      await lockOrganizationAs(transaction, actor);
      const { name } = await transaction.findOneByOrFail(OrganizationEntity, { id: orgId });
      const errors = findNameMismatch(typedName, name);
      if (errors) throw new InvalidFieldsException(errors);

      await transaction.update(OrganizationEntity, orgId, { deletionPending: true });
      // A removed user has no valid session, cannot sign in, gets no reminder and frees the email.
      await transaction.update(
        UserEntity,
        { orgId, removedAt: IsNull() },
        { removedAt: this.clock.now(), passwordHash: '' },
      );
      await transaction.delete(InviteEntity, { orgId });
      await transaction.delete(TemplateEntity, { orgId });
      // A running reminder job can have read the users without having committed its messages.
      await lockReminders(transaction);
      await transaction.delete(OutboxMessageEntity, { orgId });
    });
  }

  /** Uses one transaction per location, so that no lock is held for a whole chain's history. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async erasePendingOrganizations(): Promise<void> {
    while (!this.isShuttingDown) {
      const pending = await this.database.findOneBy(OrganizationEntity, { deletionPending: true });
      if (!pending) return;
      await this.database.transaction(transaction => this.eraseBatch(transaction, pending.id));
    }
  }

  /** Erases one location, or the organization itself once it has none. */
  private async eraseBatch(transaction: EntityManager, orgId: string): Promise<void> {
    await lockOrganization(transaction, orgId);
    const location = await transaction.findOneBy(LocationEntity, { orgId });
    if (location) return this.locationDeletion.eraseLocation(transaction, location);

    // Foreign keys delete every other record except the attachments.
    await transaction.delete(OrganizationEntity, orgId);
    await this.attachments.markDeleted(transaction, { orgId });
  }
}
