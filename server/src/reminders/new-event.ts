import type { CalendarDate, RecipientCriteria } from '@sidetowel/shared';

/** An event that the job has found. The fields are those of `ReminderEventEntity`. */
export interface NewEvent extends RecipientCriteria {
  id: string;
  orgId: string;
  subjectId: string;
  dueDate: CalendarDate;
  leadDays: number;
}
