import { z } from 'zod';
import {
  createRequiredTextSchema,
  idListSchema,
  pageQuerySchema,
  queryBooleanSchema,
} from '../common';
import { instantSchema, type CalendarDate } from '../time';

/** Most urgent first. Each kind is also the key of its switch in `NotificationPreferences`. */
export const REMINDER_KINDS = [
  'outOfRange',
  'skippedItem',
  'taskOverdue',
  'taskDue',
  'documentExpiry',
  'serviceDue',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminderKindSchema = z.enum(REMINDER_KINDS, 'Choose a kind of reminder');

export const REMINDER_RETENTION_DAYS = 30;

/** The unread count stops here, which bounds its cost. */
export const MAX_UNREAD_COUNT = 100;

const MAX_PUSH_TOKEN_LENGTH = 2000;

interface EventFields {
  /** The id of the task, run, document or service. */
  subjectId: string;
  title: string;
  /** The task's assignee, the run's author or the document's holder. */
  personName: string | null;
  locationId: string;
  locationName: string;
  timeZone: string;
  /** True once the task or service is done, or the document is renewed. */
  isResolved: boolean;
  createdAt: string;
}

export interface TaskReminderEvent extends EventFields {
  kind: 'taskDue' | 'taskOverdue';
  dueAt: string;
}

export interface RunReminderEvent extends EventFields {
  kind: 'outOfRange' | 'skippedItem';
  submittedAt: string;
  /** The first flagged answer. `note` is its corrective note or its reason. */
  answer: { label: string; reading: number | null; note: string };
  flaggedAnswerCount: number;
}

/** A deadline is a document's expiry date or a service's due date. */
export interface DeadlineReminderEvent extends EventFields {
  kind: 'documentExpiry' | 'serviceDue';
  dueDate: CalendarDate;
}

export type ReminderEvent = TaskReminderEvent | RunReminderEvent | DeadlineReminderEvent;

/** An event in one user's inbox. */
export type Reminder = ReminderEvent & { id: string; readAt: string | null };

export interface ReminderSummary {
  unreadCount: number;
  /** The newest unread reminder, and the unread ones that were created with it. */
  latest: Reminder[];
  /** False when the server has no push sender. */
  canSendPush: boolean;
}

const reminderFiltersSchema = z
  .object({ kind: reminderKindSchema, unread: queryBooleanSchema })
  .partial();
export type ReminderFilters = z.output<typeof reminderFiltersSchema>;

export const reminderListQuerySchema = pageQuerySchema.extend(reminderFiltersSchema.shape);
export type ReminderListQuery = z.output<typeof reminderListQuerySchema>;

/** Marks the reminders that match every given field. `from` and `through` bound `createdAt`. */
export const markRemindersReadSchema = z
  .object({ ids: idListSchema, from: instantSchema, through: instantSchema })
  .partial()
  .refine(({ ids, through }) => ids ?? through, { path: ['ids'], error: 'Send ids or through' });
export type MarkRemindersReadInput = z.output<typeof markRemindersReadSchema>;

/** A null token stops push to the session's device. */
export const savePushTokenSchema = z.object({
  token: createRequiredTextSchema(MAX_PUSH_TOKEN_LENGTH, 'Send a token or null').nullable(),
});
export type SavePushTokenInput = z.output<typeof savePushTokenSchema>;
