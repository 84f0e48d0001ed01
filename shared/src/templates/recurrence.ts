import type { Location } from '../locations';
import { addDays, countDaysBetween, getWeekday, type CalendarDate, type TimeOfDay } from '../time';

/** Tasks exist for today and the 13 days after it. */
export const GENERATION_WINDOW_DAYS = 14;

export const MAX_INTERVAL_DAYS = 730;

const SHORTEST_MONTH_DAYS = 28;

/** A task due before this time belongs to the previous night's service. */
const BUSINESS_DAY_START: TimeOfDay = '04:00';

export type RecurrencePattern =
  | { type: 'daily' }
  | { type: 'weekly'; weekdays: number[] }
  | { type: 'monthly'; monthDay: number }
  | { type: 'every_n_days'; interval: number }
  | { type: 'once' };

/** `startDate` is the date of a one-off and the anchor of `every_n_days`. */
export type Recurrence = RecurrencePattern & { startDate: CalendarDate };

export interface Schedule {
  recurrence: Recurrence;
  dueTime: TimeOfDay;
}

export type Closures = Pick<Location, 'closedWeekdays' | 'closedDates'>;

export function getWindowEndDate(today: CalendarDate): CalendarDate {
  return addDays(today, GENERATION_WINDOW_DAYS - 1);
}

/** `monthDay` in the month of `date`, or that month's last day when it is shorter. */
export function getMonthlyDate(date: CalendarDate, monthDay: number): CalendarDate {
  const monthEnd = new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)), 0));
  const day = Math.min(monthDay, monthEnd.getUTCDate());
  return `${date.slice(0, 8)}${String(day).padStart(2, '0')}`;
}

export function isOccurrence(recurrence: Recurrence, date: CalendarDate): boolean {
  if (date < recurrence.startDate) return false;
  switch (recurrence.type) {
    case 'daily':
      return true;
    case 'weekly':
      return recurrence.weekdays.includes(getWeekday(date));
    case 'monthly':
      return date === getMonthlyDate(date, recurrence.monthDay);
    case 'every_n_days':
      return countDaysBetween(recurrence.startDate, date) % recurrence.interval === 0;
    case 'once':
      return date === recurrence.startDate;
  }
}

/** Whether `schedule` makes a task on `date`. Closures affect daily templates only. */
export function isScheduledOn(
  { recurrence, dueTime }: Schedule,
  closures: Closures,
  date: CalendarDate,
): boolean {
  if (!isOccurrence(recurrence, date)) return false;
  if (recurrence.type !== 'daily') return true;
  const businessDate = dueTime < BUSINESS_DAY_START ? addDays(date, -1) : date;
  return (
    !closures.closedWeekdays.includes(getWeekday(businessDate)) &&
    !closures.closedDates.includes(businessDate)
  );
}

/** The fewest days between two consecutive tasks. Infinite for a one-off. */
export function getShortestGapDays(pattern: RecurrencePattern): number {
  switch (pattern.type) {
    case 'daily':
      return 1;
    case 'weekly': {
      const gaps = pattern.weekdays.flatMap(from =>
        pattern.weekdays.map(to => (to - from + 7) % 7 || 7),
      );
      return Math.min(...gaps);
    }
    case 'monthly':
      return SHORTEST_MONTH_DAYS;
    case 'every_n_days':
      return pattern.interval;
    case 'once':
      return Infinity;
  }
}
