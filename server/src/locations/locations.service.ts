import { Injectable } from '@nestjs/common';
import type {
  CreateLocationInput,
  Location,
  Page,
  PageQuery,
  UpdateLocationInput,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { NotAllowedException } from '../common/exceptions';
import { fetchPage } from '../common/pagination';
import { GenerationService } from '../generation/generation.service';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { LocationEntity } from './entities/location.entity';

@Injectable()
export class LocationsService {
  constructor(
    private readonly database: EntityManager,
    private readonly scope: ScopeService,
    private readonly generation: GenerationService,
  ) {}

  async listLocations(actor: Actor, pageQuery: PageQuery): Promise<Page<Location>> {
    const query = await this.scope.createQuery(actor, LocationEntity, 'location');
    return fetchPage(query, pageQuery, { by: ['name'] });
  }

  getLocation(actor: Actor, id: string): Promise<Location> {
    return this.scope.getRecord(actor, LocationEntity, id);
  }

  createLocation(actor: Actor, input: CreateLocationInput): Promise<Location> {
    return this.database.save(LocationEntity, { ...input, orgId: actor.orgId });
  }

  updateLocation(actor: Actor, id: string, input: UpdateLocationInput): Promise<Location> {
    return this.generation.applyChange(actor.orgId, { locationId: id }, async transaction => {
      const location = await this.scope.getRecord(actor, LocationEntity, id, transaction);
      const changesArchived = input.archived !== undefined && input.archived !== location.archived;
      if (changesArchived && actor.role !== 'owner') throw new NotAllowedException();
      return transaction.save(LocationEntity, { ...location, ...input });
    });
  }
}
