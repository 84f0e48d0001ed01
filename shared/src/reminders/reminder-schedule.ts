import { addDays, countDaysBetween, type CalendarDate, type TimeOfDay } from '../time';

/** The location's time at which document and service reminders go. */
export const DEADLINE_REMINDER_TIME: TimeOfDay = '09:00';

export const MAX_STANDARD_LEAD_DAYS = 30;

/** Days before a deadline. −1 is the day after it, when it has lapsed. */
const STANDARD_LEAD_DAYS = [MAX_STANDARD_LEAD_DAYS, 7, 1, -1];

export interface Deadline {
  dueDate: CalendarDate;
  /** A document's own lead, which adds a reminder to the standard ones. */
  remindDaysBefore?: number | null;
  /** A service's latest visit. */
  lastDoneAt?: CalendarDate | null;
}

/** The lead of the latest reminder whose day has come, or null when there is none yet. */
export function getCurrentLeadDays(deadline: Deadline, today: CalendarDate): number | null {
  const { dueDate, remindDaysBefore, lastDoneAt } = deadline;
  const remainingDays = countDaysBetween(today, dueDate);
  const reachedLeads = STANDARD_LEAD_DAYS.concat(remindDaysBefore ?? [])
    .filter(leadDays => leadDays >= remainingDays)
    // Otherwise a 30-day service would get its 30-day reminder as soon as it was done.
    .filter(leadDays => !lastDoneAt || addDays(dueDate, -leadDays) > lastDoneAt);
  return reachedLeads.length > 0 ? Math.min(...reachedLeads) : null;
}
