import {
  formatDate,
  formatRelativeDate,
  getLocalDate,
  type CalendarDate,
  type LogEntry,
} from '@sidetowel/shared';
import { groupByTitle } from '../../components/lists/group-by-title';

function formatSectionTitle(date: CalendarDate, today: CalendarDate): string {
  // A location in a later zone can already be on the next date, which is not "tomorrow" there.
  if (date > today) return formatDate(date, 'withWeekday');
  const text = formatRelativeDate(date, today);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** One section per local date of submission, in the order of `entries`. */
export function groupEntriesByDate(entries: LogEntry[], today: CalendarDate) {
  const sections = groupByTitle(entries, entry => getLocalDate(entry.submittedAt, entry.timeZone));
  return sections.map(({ title: date, items }) => ({
    title: formatSectionTitle(date, today),
    items,
  }));
}
