import { formatInTimeZone } from 'date-fns-tz';
import { DAY_MS, toEpochMs, type CalendarDate, type Instant, type TimeOfDay } from './calendar';

// Only the offset is taken from date-fns-tz: its wall-clock fields are an hour out inside the
// process zone's own DST gap.
function lookUpUtcOffsetMs(epochMs: number, timeZone: string): number {
  const offset = formatInTimeZone(epochMs, timeZone, 'xxx');
  return -Date.parse(`1970-01-01T00:00:00${offset}`);
}

/** For each time zone, the offset at the start of each UTC day, keyed by days since the epoch. */
const dayStartOffsetsByZone = new Map<string, Map<number, number>>();

function getDayStartOffsetMs(utcDayIndex: number, timeZone: string): number {
  const offsetsByDay = dayStartOffsetsByZone.get(timeZone) ?? new Map<number, number>();
  const cachedOffset = offsetsByDay.get(utcDayIndex);
  if (cachedOffset !== undefined) return cachedOffset;

  const offset = lookUpUtcOffsetMs(utcDayIndex * DAY_MS, timeZone);
  offsetsByDay.set(utcDayIndex, offset);
  dayStartOffsetsByZone.set(timeZone, offsetsByDay);
  return offset;
}

/** Intl lookups are slow, so only a day with a clock change needs one per instant. */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const epochMs = toEpochMs(instant);
  const utcDayIndex = Math.floor(epochMs / DAY_MS);
  const offset = getDayStartOffsetMs(utcDayIndex, timeZone);
  const isConstantAllDay = offset === getDayStartOffsetMs(utcDayIndex + 1, timeZone);
  return isConstantAllDay ? offset : lookUpUtcOffsetMs(epochMs, timeZone);
}

function toWallClockIso(instant: Instant, timeZone: string): string {
  return new Date(toEpochMs(instant) + getUtcOffsetMs(instant, timeZone)).toISOString();
}

export function getLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return toWallClockIso(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: Instant, timeZone: string): TimeOfDay {
  return toWallClockIso(instant, timeZone).slice(11, 16);
}

/**
 * Resolves a local date and time as RFC 5545 does: a repeated time is its first occurrence, and a
 * skipped time uses the offset from before the gap, which moves it forward.
 */
export function toInstant(date: CalendarDate, time: TimeOfDay, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return new Date(wallClockMs - (validOffset ?? offsetBefore));
}

export function isTimeZone(name: string): boolean {
  // Newer runtimes also accept fixed offsets such as "+01:00", which have no DST rules.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
