import {
  countDaysBetween,
  type CalendarDate,
  type DocumentKind,
  type DocumentStatus,
} from '@sidetowel/shared';
import pluralize from 'pluralize';
import { FileBadgeIcon, FileTextIcon, IdCardIcon, type LucideIcon } from '../../components/icons';
import type { Tone } from '../../theme/tones';

export const DOCUMENT_KIND_ICONS: Record<DocumentKind, LucideIcon> = {
  food_handler: IdCardIcon,
  license: FileBadgeIcon,
  other: FileTextIcon,
};

export const DOCUMENT_STATUS_TONES: Record<DocumentStatus, Tone> = {
  valid: 'safe',
  expiring: 'warn',
  expired: 'danger',
};

export function describeRemainingTime(expiresAt: CalendarDate, today: CalendarDate): string {
  const remainingDays = countDaysBetween(today, expiresAt);
  if (remainingDays === 0) return 'Last day today';
  const dayText = pluralize('day', Math.abs(remainingDays), true);
  return remainingDays > 0 ? `${dayText} left` : `Expired ${dayText} ago`;
}

export function describeReminderLead(dayCount: number): string {
  return dayCount === 0 ? 'On its last day' : `${pluralize('day', dayCount, true)} before`;
}
