import { addDays, getLocalDate, getReferenceDate } from '@sidetowel/shared';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import type { LocationEntity } from '../locations/entities/location.entity';
import { TaskRunEntity } from '../runs/entities/task-run.entity';

export type RunQuery = SelectQueryBuilder<TaskRunEntity>;

/** Starts a query, aliased `run`, over `locations`, which must come from `ScopeService`. */
export function createRunQuery(database: EntityManager, locations: LocationEntity[]): RunQuery {
  const locationIds = locations.map(location => location.id);
  const query = database.createQueryBuilder(TaskRunEntity, 'run');
  // PostgreSQL reads an index in order for `=`, but sorts the whole history for `= ANY`.
  return locationIds.length === 1
    ? query.where('run.locationId = :locationId', { locationId: locationIds[0] })
    : query.where('run.locationId = ANY(:locationIds)', { locationIds });
}

/** Keeps the runs of `dayCount` local dates, ending with each location's own today. */
export function restrictToLastDays(
  query: RunQuery,
  locations: LocationEntity[],
  now: Date,
  dayCount: number,
): RunQuery {
  const getStartDate = (today: string) => addDays(today, 1 - dayCount);
  // The first condition is implied by the second, but only a constant can bound an index scan.
  return query
    .andWhere('run.submittedDate >= :earliestStartDate', {
      earliestStartDate: getStartDate(getReferenceDate(locations, now)),
    })
    .andWhere(
      `run.submittedDate >= (CAST(:startDates AS date[]))[
        array_position(CAST(:startLocationIds AS uuid[]), run.location_id)
      ]`,
      {
        startDates: locations.map(({ timeZone }) => getStartDate(getLocalDate(now, timeZone))),
        startLocationIds: locations.map(location => location.id),
      },
    );
}
