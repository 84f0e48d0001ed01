import {
  canManage,
  REMINDER_KINDS,
  type Access,
  type ReminderKind,
  type ReminderText,
} from '@sidetowel/shared';
import {
  AlarmClockIcon,
  CircleSlashIcon,
  ClockIcon,
  FileBadgeIcon,
  HardHatIcon,
  ThermometerIcon,
  type LucideIcon,
} from '../../components/icons';
import type { Tone } from '../../theme/tones';

export const KIND_APPEARANCES: Record<
  ReminderKind,
  { title: string; subtitle: string; icon: LucideIcon }
> = {
  outOfRange: {
    title: 'Out-of-range readings',
    subtitle: 'When a temperature is outside its limits',
    icon: ThermometerIcon,
  },
  skippedItem: {
    title: "Couldn't do",
    subtitle: "When someone couldn't do an item",
    icon: CircleSlashIcon,
  },
  taskOverdue: {
    title: 'Overdue tasks',
    subtitle: '2 hours after the due time',
    icon: AlarmClockIcon,
  },
  taskDue: { title: 'Due tasks', subtitle: 'At the due time, never by email', icon: ClockIcon },
  documentExpiry: {
    title: 'Documents',
    subtitle: '30, 7 and 1 days before they expire, and once expired',
    icon: FileBadgeIcon,
  },
  serviceDue: {
    title: 'Services',
    subtitle: '30, 7 and 1 days before they are due, and once overdue',
    icon: HardHatIcon,
  },
};

export const SEVERITY_TONES: Record<ReminderText['severity'], Tone> = {
  info: 'brand',
  warning: 'warn',
  urgent: 'danger',
};

const STAFF_KINDS: ReminderKind[] = ['taskOverdue', 'taskDue', 'documentExpiry'];

export function listReceivedKinds(user: Access): readonly ReminderKind[] {
  return canManage(user) ? REMINDER_KINDS : STAFF_KINDS;
}
