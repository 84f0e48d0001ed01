import { getLocalDate, type CalendarDate, type Instant, type Location } from '@sidetowel/shared';

/** The earliest local date of `locations`, so that a start date loses none of them today's task. */
export function getEarliestToday(locations: Location[], now: Instant): CalendarDate {
  const [earliestDate] = locations.map(({ timeZone }) => getLocalDate(now, timeZone)).sort();
  return earliestDate ?? getLocalDate(now, 'UTC');
}

export function filterByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const idSet = new Set(ids);
  return items.filter(item => idSet.has(item.id));
}
