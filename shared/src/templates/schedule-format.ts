import { format } from 'date-fns/format';
import { formatDate, WEEKDAY_NAMES } from '../time';
import type { Recurrence } from './recurrence';

/** 22 becomes "22nd". */
export function formatMonthDay(monthDay: number): string {
  return format(new Date(2000, 0, monthDay, 12), 'do');
}

/** "Daily", "Mon, Thu", "Monthly on the 1st", "Every 90 days" or "Once on Mar 5, 2027". */
export function formatRecurrence(recurrence: Recurrence): string {
  switch (recurrence.type) {
    case 'daily':
      return 'Daily';
    case 'weekly': {
      const names = WEEKDAY_NAMES.filter((_, weekday) => recurrence.weekdays.includes(weekday));
      return names.length === 1 ? `${names[0]}s` : names.map(name => name.slice(0, 3)).join(', ');
    }
    case 'monthly':
      return `Monthly on the ${formatMonthDay(recurrence.monthDay)}`;
    case 'every_n_days':
      return recurrence.interval === 1 ? 'Every day' : `Every ${recurrence.interval} days`;
    case 'once':
      return `Once on ${formatDate(recurrence.startDate, 'withYear')}`;
  }
}
