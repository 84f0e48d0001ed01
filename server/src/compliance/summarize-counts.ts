import {
  rankLocations,
  sumComplianceCounts,
  type ComplianceCounts,
  type DayRange,
  type LocationCompliance,
} from '@sidetowel/shared';
import type { LocationEntity } from '../locations/entities/location.entity';
import type { PeriodCounts } from './count-tasks.sql';

/** A period without rows gets counts of 0. */
export function sumCountsByPeriod(rows: PeriodCounts[], periods: DayRange[]): ComplianceCounts[] {
  return periods.map((_, index) =>
    sumComplianceCounts(rows.filter(row => row.periodIndex === index)),
  );
}

/** Every location with its own rows and their sum, worst first. */
export function sumCountsByLocation(
  rows: PeriodCounts[],
  locations: LocationEntity[],
): (LocationCompliance & { locationRows: PeriodCounts[] })[] {
  const rowsByLocationId = new Map<string, PeriodCounts[]>(locations.map(({ id }) => [id, []]));
  for (const row of rows) rowsByLocationId.get(row.locationId)?.push(row);

  return rankLocations(
    locations.map(({ id, name }) => {
      const locationRows = rowsByLocationId.get(id) ?? [];
      return { id, name, counts: sumComplianceCounts(locationRows), locationRows };
    }),
  );
}
