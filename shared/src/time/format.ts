import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  countDaysBetween,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type CalendarDate,
  type Instant,
  type TimeOfDay,
} from './calendar';
import { getLocalDate, getLocalTime, getUtcOffsetMs } from './time-zone';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const DATE_PATTERNS = {
  short: 'MMM d',
  withWeekday: 'EEE MMM d',
  withYear: 'MMM d, yyyy',
  long: 'EEEE, MMMM d',
  weekdayInitial: 'EEEEE',
} as const;

// Not read from Intl: Hermes on iOS is reported to return wrong zone names.
const TIME_ZONE_ABBREVIATIONS: Record<string, string> = {
  'America/New_York': 'ET',
  'America/Chicago': 'CT',
  'America/Denver': 'MT',
  'America/Los_Angeles': 'PT',
  UTC: 'UTC',
};

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  // Noon exists in every process zone; midnight can fall in a DST gap.
  return format(parseISO(`${date}T12:00`), DATE_PATTERNS[style]);
}

/** "today", "tomorrow", "yesterday", "Fri Jan 8", or "Jan 8, 2028" when far from `today`. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return formatDate(date, Math.abs(dayCount) > 180 ? 'withYear' : 'withWeekday');
}

/** "15:00" becomes "3:00 PM". */
export function formatTimeOfDay(time: TimeOfDay): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "America/New_York" becomes "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** The time in `timeZone`, followed by the zone when the device's clock reads differently. */
export function formatTime(instant: Instant, timeZone: string): string {
  const time = formatTimeOfDay(getLocalTime(instant, timeZone));
  const deviceOffsetMs = -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  if (getUtcOffsetMs(instant, timeZone) === deviceOffsetMs) return time;
  return `${time} ${TIME_ZONE_ABBREVIATIONS[timeZone] ?? `${getTimeZoneCity(timeZone)} time`}`;
}

/** "3:00 PM" on the zone's today, otherwise "yesterday, 3:00 PM" or "Fri Jan 8, 3:00 PM". */
export function formatDateTime(instant: Instant, timeZone: string, now: Instant): string {
  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  const time = formatTime(instant, timeZone);
  return date === today ? time : `${formatRelativeDate(date, today)}, ${time}`;
}

/** Rounds down to one unit: "5 min", "3 h", "2 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.floor(durationMs / DAY_MS)} days`;
}
