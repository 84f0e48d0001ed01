import { Injectable } from '@nestjs/common';
import { canAccessLocation } from '@sidetowel/shared';
import { DataSource, type EntityManager, type ObjectType, type SelectQueryBuilder } from 'typeorm';
import { NotAllowedException, RecordNotFoundException } from '../common/exceptions';
import { LocationEntity } from '../locations/entities/location.entity';
import { UserEntity } from '../users/entities/user.entity';
import type { Actor } from './actor';

/** A record at one location, at several, or (with neither property) of the whole organization. */
interface ScopedRecord {
  orgId: string;
  locationId?: string;
  locationIds?: string[];
}

/**
 * Applies organization and location scope. Every request reaches its records through this service:
 * another organization's record is a 404, and another location's is a 403.
 */
@Injectable()
export class ScopeService {
  constructor(private readonly dataSource: DataSource) {}

  /** Starts a query over the records that `actor` can see. Extend it with `andWhere` only. */
  async createQuery<Entity extends ScopedRecord>(
    actor: Actor,
    entity: ObjectType<Entity>,
    alias: string,
    locationId?: string,
  ): Promise<SelectQueryBuilder<Entity>> {
    const query = this.dataSource
      .createQueryBuilder(entity, alias)
      .where(`${alias}.orgId = :scopeOrgId`, { scopeOrgId: actor.orgId });
    if (locationId) await this.getRecord(actor, LocationEntity, locationId);
    else if (actor.role === 'owner') return query;
    return query.andWhere(this.getLocationCondition(entity, alias), {
      scopeLocationIds: locationId ? [locationId] : actor.locationIds,
    });
  }

  /** Loads a record by id. Passing a `transaction` also locks the row until that ends. */
  async getRecord<Entity extends ScopedRecord>(
    actor: Actor,
    entity: ObjectType<Entity>,
    id: string,
    transaction?: EntityManager,
  ): Promise<Entity> {
    const query = (transaction ?? this.dataSource.manager)
      .createQueryBuilder(entity, 'record')
      .where('record.id = :id', { id });
    if (transaction) query.setLock('for_no_key_update');
    return this.requireAccess(actor, await query.getOne());
  }

  /** Loads the records that a request names, in the order of `ids`. */
  async getRecords<Entity extends ScopedRecord & { id: string }>(
    actor: Actor,
    entity: ObjectType<Entity>,
    ids: string[],
    database = this.dataSource.manager,
  ): Promise<Entity[]> {
    if (ids.length === 0) return [];
    const records = await database
      .createQueryBuilder(entity, 'record')
      .where('record.id = ANY(:ids)', { ids })
      .getMany();
    const recordsById = new Map(records.map(record => [record.id, record]));
    return ids.map(id => this.requireAccess(actor, recordsById.get(id)));
  }

  /** Returns `record` if `actor` can see it. For records that a custom query loaded. */
  requireAccess<Row extends ScopedRecord>(actor: Actor, record: Row | null | undefined): Row {
    if (record?.orgId !== actor.orgId) throw new RecordNotFoundException();
    const locationId = record instanceof LocationEntity ? record.id : record.locationId;
    const locationIds = locationId ? [locationId] : record.locationIds;
    if (actor.role === 'owner' || !locationIds) return record;
    if (!locationIds.some(id => canAccessLocation(actor, id))) throw new NotAllowedException();
    return record;
  }

  /** The location with `locationId`, or without one, every active location that `actor` can see. */
  async listLocations(actor: Actor, locationId?: string): Promise<LocationEntity[]> {
    if (locationId) return [await this.getRecord(actor, LocationEntity, locationId)];
    const query = await this.createQuery(actor, LocationEntity, 'location');
    return query.andWhere('NOT location.archived').getMany();
  }

  private getLocationCondition(entity: ObjectType<ScopedRecord>, alias: string): string {
    if (entity === LocationEntity) return `${alias}.id = ANY(:scopeLocationIds)`;
    if (entity === UserEntity)
      return `(${alias}.role = 'owner' OR ${alias}.locationIds && :scopeLocationIds)`;
    const metadata = this.dataSource.getMetadata(entity);
    if (metadata.hasColumnWithPropertyPath('locationId'))
      return `${alias}.locationId = ANY(:scopeLocationIds)`;
    if (metadata.hasColumnWithPropertyPath('locationIds'))
      return `${alias}.locationIds && :scopeLocationIds`;
    return 'TRUE';
  }
}
