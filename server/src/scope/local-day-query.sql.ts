import { getLocalDate, toInstant } from '@sidetowel/shared';
import type { EntityManager, ObjectType, SelectQueryBuilder } from 'typeorm';
import type { LocationEntity } from '../locations/entities/location.entity';
import type { LocationRecord } from './location-record';

const LOCAL_DAYS_SUBQUERY = `(
  SELECT * FROM unnest(
    CAST(:localDayLocationIds AS uuid[]), CAST(:localDayDates AS date[]), CAST(:localDayStarts AS timestamptz[])
  ) AS local_days (location_id, today, starts_at)
)`;

/**
 * Starts a query over the records of `locations`, which must come from `ScopeService`. Its alias
 * `local_day` has each location's `today` and the instant that day `starts_at`.
 */
export function createLocalDayQuery<Entity extends LocationRecord>(
  database: EntityManager,
  entity: ObjectType<Entity>,
  alias: string,
  locations: LocationEntity[],
  now: Date,
): SelectQueryBuilder<Entity> {
  const localDays = locations.map(({ id, timeZone }) => {
    const today = getLocalDate(now, timeZone);
    return { id, today, startsAt: toInstant(today, '00:00', timeZone) };
  });
  return database
    .createQueryBuilder(entity, alias)
    .innerJoin(LOCAL_DAYS_SUBQUERY, 'local_day', `local_day.location_id = ${alias}.location_id`)
    .setParameters({
      localDayLocationIds: localDays.map(day => day.id),
      localDayDates: localDays.map(day => day.today),
      localDayStarts: localDays.map(day => day.startsAt),
    });
}
