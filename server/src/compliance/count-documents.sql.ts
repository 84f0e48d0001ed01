import type { Dashboard } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import { countRows } from '../database/count-rows.sql';
import {
  createDocumentQuery,
  DOCUMENT_STATUS_CONDITIONS,
} from '../documents/document-conditions.sql';
import type { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';

type DocumentCounts = Pick<Dashboard, 'expiringDocuments' | 'expiredDocuments'>;

export function countDocuments(
  database: EntityManager,
  actor: Actor,
  locations: LocationEntity[],
  now: Date,
): Promise<DocumentCounts> {
  return countRows(createDocumentQuery(database, actor, locations, now), {
    expiringDocuments: DOCUMENT_STATUS_CONDITIONS.expiring,
    expiredDocuments: DOCUMENT_STATUS_CONDITIONS.expired,
  });
}
