import { countDaysBetween, getLocalDate, type CalendarDate, type Instant } from '../time';
import { getTaskStatus, type TaskStatusFields } from './task-status';

/** The sections of the task list, in display order. Each dashboard counter counts one of them. */
export const TASK_GROUPS = ['overdue', 'due_today', 'done', 'missed', 'upcoming', 'later'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];
export type TaskGroupCounts = Record<TaskGroup, number>;

export const UPCOMING_DAYS = 7;

/** How many days before today a task can be due and still be in the current list. */
export const CURRENT_LOOKBACK_DAYS = 6;

type GroupFields = TaskStatusFields & { dueDate: CalendarDate };

/** `today` is the date at `now` in the location's present time zone. */
export function getTaskGroup(task: GroupFields, now: Instant, today: CalendarDate): TaskGroup {
  const status = getTaskStatus(task, now);
  if (status !== 'pending') return status;
  // A pending task with an earlier due date is still in its grace period from last night.
  if (task.dueDate <= today) return 'due_today';
  return countDaysBetween(today, task.dueDate) <= UPCOMING_DAYS ? 'upcoming' : 'later';
}

/** The current list drops old misses, and tasks both due and completed before today. */
export function isCurrentTask(task: GroupFields, today: CalendarDate, timeZone: string): boolean {
  if (task.dueDate >= today) return true;
  if (countDaysBetween(task.dueDate, today) > CURRENT_LOOKBACK_DAYS) return false;
  return task.completedAt === null || getLocalDate(task.completedAt, timeZone) >= today;
}
