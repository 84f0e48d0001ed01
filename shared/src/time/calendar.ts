export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `YYYY-MM-DD`, with no time zone. Sorts and compares as a string. */
export type CalendarDate = string;

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

/** A `Date`, epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

// Calendar arithmetic runs in UTC, where every day has 24 hours, so the process zone has no effect.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Every date from `from` through `to`, inclusive. */
export function listDates(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
