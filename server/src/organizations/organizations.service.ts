import { Injectable } from '@nestjs/common';
import { findNameMismatch } from '@sidetowel/shared';
import { EntityManager, In } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { InvalidFieldsException } from '../common/exceptions';
import { LocationEntity } from '../locations/entities/location.entity';
import { lockReminders } from '../reminders/reminder-lock';
import type { Actor } from '../scope/actor';
import { TaskEntity } from '../tasks/entities/task.entity';
import { TemplateEntity } from '../templates/entities/template.entity';
import { lockTeamAs } from '../users/team-lock';
import { OrganizationEntity } from './entities/organization.entity';

@Injectable()
export class OrganizationsService {
  constructor(
    private readonly database: EntityManager,
    private readonly attachments: AttachmentsService,
  ) {}

  async renameOrganization(actor: Actor, name: string): Promise<void> {
    await this.database.update(OrganizationEntity, actor.orgId, { name });
  }

  deleteOrganization(actor: Actor, typedName: string): Promise<void> {
    const { orgId } = actor;
    return this.database.transaction(async transaction => {
      await lockTeamAs(transaction, actor);
      const { name } = await transaction.findOneByOrFail(OrganizationEntity, { id: orgId });
      const errors = findNameMismatch(typedName, name);
      if (errors) throw new InvalidFieldsException(errors);

      // Generation locks a template, and a run locks its task, before the location. Deleting in
      // the same order avoids a deadlock.
      const locations = await transaction.findBy(LocationEntity, { orgId });
      await transaction.delete(TemplateEntity, { orgId });
      await transaction.delete(TaskEntity, { locationId: In(locations.map(({ id }) => id)) });

      await lockReminders(transaction);
      // Foreign keys delete every other record except the attachments.
      await transaction.delete(OrganizationEntity, orgId);
      await this.attachments.markDeleted(transaction, { orgId });
    });
  }
}
