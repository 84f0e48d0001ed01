import {
  countDaysBetween,
  formatDate,
  getLocalDate,
  type Instant,
  type Reminder,
} from '@sidetowel/shared';
import { groupByTitle } from '../../components/lists/group-by-title';

function getDayTitle({ createdAt, timeZone }: Reminder, now: Instant): string {
  const date = getLocalDate(createdAt, timeZone);
  const ageInDays = countDaysBetween(date, getLocalDate(now, timeZone));
  if (ageInDays <= 0) return 'Today';
  return ageInDays === 1 ? 'Yesterday' : formatDate(date, 'long');
}

/** Groups reminders, which are newest first, by the day at each one's own location. */
export function groupByDay(reminders: Reminder[], now: Instant) {
  return groupByTitle(reminders, reminder => getDayTitle(reminder, now));
}
