import { canManage, type DocumentStatus } from '@sidetowel/shared';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import type { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';
import { createLocalDayQuery } from '../scope/local-day-query.sql';
import { DocumentEntity } from './entities/document.entity';

const REMAINING_DAYS = 'document.expires_at - local_day.today';

/** The SQL form of getDocumentStatus, for a query that createDocumentQuery started. */
export const DOCUMENT_STATUS_CONDITIONS: Record<DocumentStatus, string> = {
  valid: `${REMAINING_DAYS} > document.remind_days_before`,
  expiring: `${REMAINING_DAYS} BETWEEN 0 AND document.remind_days_before`,
  expired: `${REMAINING_DAYS} < 0`,
};

const STAFF_VISIBILITY_CONDITION = "(document.kind = 'license' OR document.holder_id = :actorId)";

/**
 * Starts a query over the documents that `actor` can see at `locations`, which must come from
 * `ScopeService`. It provides the aliases `document` and `local_day` (each location's today).
 */
export function createDocumentQuery(
  database: EntityManager,
  actor: Actor,
  locations: LocationEntity[],
  now: Date,
): SelectQueryBuilder<DocumentEntity> {
  return createLocalDayQuery(database, DocumentEntity, 'document', locations, now)
    .where(canManage(actor) ? 'TRUE' : STAFF_VISIBILITY_CONDITION)
    .setParameters({ actorId: actor.id });
}
