import { countDaysBetween, type CalendarDate, type ServiceStatus } from '@sidetowel/shared';
import pluralize from 'pluralize';
import type { Tone } from '../../theme/tones';

export const SERVICE_STATUS_TONES: Record<ServiceStatus, Tone> = {
  scheduled: 'safe',
  expiring: 'warn',
  overdue: 'danger',
};

export function describeDueDate(nextDueAt: CalendarDate, today: CalendarDate): string {
  const remainingDays = countDaysBetween(today, nextDueAt);
  if (remainingDays === 0) return 'Due today';
  const dayText = pluralize('day', Math.abs(remainingDays), true);
  return remainingDays > 0 ? `Due in ${dayText}` : `Due ${dayText} ago`;
}
