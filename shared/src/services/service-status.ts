import { addDays, countDaysBetween, type CalendarDate } from '../time';

export type ServiceStatus = 'scheduled' | 'expiring' | 'overdue';

export const SERVICE_STATUS_LABELS: Record<ServiceStatus, string> = {
  scheduled: 'On track',
  expiring: 'Expiring',
  overdue: 'Overdue',
};

const SERVICE_EXPIRING_DAYS = 14;

/** `today` is the date at the service's location. */
export function getServiceStatus(
  { nextDueAt }: { nextDueAt: CalendarDate },
  today: CalendarDate,
): ServiceStatus {
  const remainingDays = countDaysBetween(today, nextDueAt);
  if (remainingDays < 0) return 'overdue';
  return remainingDays <= SERVICE_EXPIRING_DAYS ? 'expiring' : 'scheduled';
}

/** A visit that is older than `lastDoneAt` leaves the due date unchanged. */
export function getDueDateAfterVisit(
  { lastDoneAt, intervalDays }: { lastDoneAt: CalendarDate | null; intervalDays: number },
  visitDate: CalendarDate,
): CalendarDate {
  return addDays(lastDoneAt && lastDoneAt > visitDate ? lastDoneAt : visitDate, intervalDays);
}
