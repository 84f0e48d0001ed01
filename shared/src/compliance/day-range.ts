import { getLocalDate, type CalendarDate, type Instant } from '../time';

const WEEK_DAYS = 7;

/** Inclusive bounds on the due date, in days from each location's own today. */
export interface DayRange {
  fromDayOffset: number;
  toDayOffset: number;
}

/** Today and the `dayCount - 1` days before it. */
export function getWindowRange(dayCount: number): DayRange {
  return { fromDayOffset: 1 - dayCount, toDayOffset: 0 };
}

export function getPreviousWindowRange(dayCount: number): DayRange {
  return { fromDayOffset: 1 - 2 * dayCount, toDayOffset: -dayCount };
}

/**
 * Splits a window into days, or into weeks when it is longer than one, oldest first. The last week
 * ends today, so the first may be partial.
 */
export function listWindowPeriods(dayCount: number): DayRange[] {
  const periodDays = dayCount > WEEK_DAYS ? WEEK_DAYS : 1;
  const firstDayOffset = getWindowRange(dayCount).fromDayOffset;
  const periods: DayRange[] = [];
  for (let toDayOffset = 0; toDayOffset >= firstDayOffset; toDayOffset -= periodDays) {
    const fromDayOffset = Math.max(firstDayOffset, toDayOffset - periodDays + 1);
    periods.unshift({ fromDayOffset, toDayOffset });
  }
  return periods;
}

/** The date that labels day offset 0. Where the locations' dates differ, it is the earliest. */
export function getReferenceDate(locations: { timeZone: string }[], now: Instant): CalendarDate {
  const [earliestDate] = locations.map(({ timeZone }) => getLocalDate(now, timeZone)).sort();
  return earliestDate ?? getLocalDate(now, 'UTC');
}
