import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { Actor } from '../scope/actor';
import { OrganizationEntity } from './entities/organization.entity';

@Injectable()
export class OrganizationsService {
  constructor(private readonly database: EntityManager) {}

  async renameOrganization(actor: Actor, name: string): Promise<void> {
    await this.database.update(OrganizationEntity, actor.orgId, { name });
  }
}
