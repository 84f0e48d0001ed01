import { countDaysBetween, type CalendarDate } from '../time';

export const DOCUMENT_STATUSES = ['valid', 'expiring', 'expired'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  valid: 'Valid',
  expiring: 'Expiring',
  expired: 'Expired',
};

/** `today` is the date at the document's location. A document is valid through `expiresAt`. */
export function getDocumentStatus(
  { expiresAt, remindDaysBefore }: { expiresAt: CalendarDate; remindDaysBefore: number },
  today: CalendarDate,
): DocumentStatus {
  const remainingDays = countDaysBetween(today, expiresAt);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= remindDaysBefore ? 'expiring' : 'valid';
}
