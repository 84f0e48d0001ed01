import { Injectable } from '@nestjs/common';
import { findNameMismatch } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { InvalidFieldsException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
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

  /** Foreign keys delete every record of the organization except its attachments. */
  deleteOrganization(actor: Actor, typedName: string): Promise<void> {
    const { orgId } = actor;
    return this.database.transaction(async transaction => {
      await lockTeamAs(transaction, actor);
      const { name } = await transaction.findOneByOrFail(OrganizationEntity, { id: orgId });
      const errors = findNameMismatch(typedName, name);
      if (errors) throw new InvalidFieldsException(errors);
      await transaction.delete(OrganizationEntity, orgId);
      await this.attachments.markDeleted(transaction, { orgId });
    });
  }
}
