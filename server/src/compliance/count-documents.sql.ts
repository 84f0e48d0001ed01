import type { Dashboard } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import {
  createDocumentQuery,
  DOCUMENT_STATUS_CONDITIONS,
} from '../documents/document-conditions.sql';
import type { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';

type DocumentCounts = Pick<Dashboard, 'expiringDocuments' | 'expiredDocuments'>;

export async function countDocuments(
  database: EntityManager,
  actor: Actor,
  locations: LocationEntity[],
  now: Date,
): Promise<DocumentCounts> {
  const query = createDocumentQuery(database, actor, locations, now).select([
    `COUNT(*) FILTER (WHERE ${DOCUMENT_STATUS_CONDITIONS.expiring}) AS "expiringDocuments"`,
    `COUNT(*) FILTER (WHERE ${DOCUMENT_STATUS_CONDITIONS.expired}) AS "expiredDocuments"`,
  ]);
  // An aggregate without GROUP BY always returns one row.
  return (await query.getRawOne()) as DocumentCounts;
}
