import { addDays, getLocalDate, type CalendarDate, type Instant } from '../time';
import { getTaskStatus, type TaskStatusFields } from './task-status';

/** The sections of the task list, in display order. Each dashboard counter counts one of them. */
export const TASK_GROUPS = ['overdue', 'due_today', 'done', 'missed', 'upcoming', 'later'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];
export type TaskGroupCounts = Record<TaskGroup, number>;

export const UPCOMING_DAYS = 7;

/** How many days before today a task can be due and still be in the current list. */
export const CURRENT_LOOKBACK_DAYS = 6;

type GroupFields = TaskStatusFields & { dueDate: CalendarDate };

/** `timeZone` is the location's present zone, which defines "today". */
export function getTaskGroup(task: GroupFields, now: Instant, timeZone: string): TaskGroup {
  const status = getTaskStatus(task, now);
  if (status !== 'pending') return status;
  const today = getLocalDate(now, timeZone);
  // A pending task with an earlier due date is still in its grace period from last night.
  if (task.dueDate <= today) return 'due_today';
  return task.dueDate <= addDays(today, UPCOMING_DAYS) ? 'upcoming' : 'later';
}

/** The current list drops old misses, and tasks both due and completed before today. */
export function isCurrentTask(task: GroupFields, now: Instant, timeZone: string): boolean {
  const today = getLocalDate(now, timeZone);
  if (task.dueDate >= today) return true;
  if (task.dueDate < addDays(today, -CURRENT_LOOKBACK_DAYS)) return false;
  return task.completedAt === null || getLocalDate(task.completedAt, timeZone) >= today;
}
