import {
  addDays,
  HOUR_MS,
  toEpochMs,
  toInstant,
  type CalendarDate,
  type Instant,
  type TimeOfDay,
} from '../time';

const GRACE_PERIOD_MS = 2 * HOUR_MS;

export const TASK_STATUSES = ['pending', 'done', 'overdue', 'missed'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export interface TaskInstants<Value extends Instant = Instant> {
  opensAt: Value;
  dueAt: Value;
  overdueAt: Value;
  missedAt: Value;
}

interface TaskSchedule {
  dueDate: CalendarDate;
  dueTime: TimeOfDay;
  timeZone: string;
  /** Null opens the task at the start of `dueDate`. */
  opensHoursBefore: number | null;
}

export function calculateTaskInstants(schedule: TaskSchedule): TaskInstants<Date> {
  const { dueDate, dueTime, timeZone, opensHoursBefore } = schedule;
  const dueAt = toInstant(dueDate, dueTime, timeZone);
  return {
    opensAt:
      opensHoursBefore === null
        ? toInstant(dueDate, '00:00', timeZone)
        : new Date(dueAt.getTime() - opensHoursBefore * HOUR_MS),
    dueAt,
    overdueAt: new Date(dueAt.getTime() + GRACE_PERIOD_MS),
    missedAt: toInstant(addDays(dueDate, 2), '00:00', timeZone),
  };
}

export type TaskStatusFields = Pick<TaskInstants, 'overdueAt' | 'missedAt'> & {
  completedAt: Instant | null;
};

/** Each status starts exactly at its instant: a task is overdue at `overdueAt`. */
export function getTaskStatus(task: TaskStatusFields, now: Instant): TaskStatus {
  if (task.completedAt !== null) return 'done';
  if (toEpochMs(now) >= toEpochMs(task.missedAt)) return 'missed';
  if (toEpochMs(now) >= toEpochMs(task.overdueAt)) return 'overdue';
  return 'pending';
}

export function isTaskOpen(task: Pick<TaskInstants, 'opensAt'>, now: Instant): boolean {
  return toEpochMs(now) >= toEpochMs(task.opensAt);
}
