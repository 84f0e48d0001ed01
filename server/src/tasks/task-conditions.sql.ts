import {
  CURRENT_LOOKBACK_DAYS,
  UPCOMING_DAYS,
  type TaskFlag,
  type TaskGroup,
  type TaskStatus,
} from '@sidetowel/shared';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import type { LocationEntity } from '../locations/entities/location.entity';
import { createLocalDayQuery } from '../scope/local-day-query.sql';
import { TaskEntity } from './entities/task.entity';

// The SQL form of getTaskStatus, getTaskGroup and isCurrentTask, for a query that createTaskQuery
// started. A task is missed two local days after its due date, so the bound on `due_date` excludes
// nothing, even after a time zone change; it lets the index skip older tasks.
export const UNRESOLVED_TASK_CONDITION =
  'task.completed_at IS NULL AND task.due_date >= local_day.today - 3';
const PENDING = `${UNRESOLVED_TASK_CONDITION} AND task.overdue_at > :now`;

export const TASK_STATUS_CONDITIONS: Record<TaskStatus, string> = {
  pending: PENDING,
  done: 'task.completed_at IS NOT NULL',
  overdue: `${UNRESOLVED_TASK_CONDITION} AND task.overdue_at <= :now AND task.missed_at > :now`,
  missed: 'task.completed_at IS NULL AND task.missed_at <= :now',
};

export const TASK_GROUP_CONDITIONS: Record<TaskGroup, string> = {
  overdue: TASK_STATUS_CONDITIONS.overdue,
  due_today: `${PENDING} AND task.due_date <= local_day.today`,
  done: TASK_STATUS_CONDITIONS.done,
  missed: TASK_STATUS_CONDITIONS.missed,
  upcoming: `${PENDING} AND task.due_date BETWEEN local_day.today + 1 AND local_day.today + ${UPCOMING_DAYS}`,
  later: `${PENDING} AND task.due_date > local_day.today + ${UPCOMING_DAYS}`,
};

export const TASK_FLAG_CONDITIONS: Record<TaskFlag, string> = {
  on_time: 'task.completed_at <= task.overdue_at',
  late: 'task.completed_at > task.overdue_at',
  out_of_range: 'task.out_of_range',
  skipped: 'task.skipped',
  synced_late: 'task.synced_late',
};

export const CURRENT_TASK_CONDITION = `
  task.due_date >= local_day.today - ${CURRENT_LOOKBACK_DAYS} AND (
    task.due_date >= local_day.today
    OR task.completed_at IS NULL
    OR task.completed_at >= local_day.starts_at
  )`;

/**
 * Starts a query over the visible tasks of `locations`, which must come from `ScopeService`. It
 * provides the aliases `task` and `local_day` (each location's today) and the parameter `:now`.
 */
export function createTaskQuery(
  database: EntityManager,
  locations: LocationEntity[],
  now: Date,
): SelectQueryBuilder<TaskEntity> {
  return createLocalDayQuery(database, TaskEntity, 'task', locations, now)
    .where('NOT task.hidden')
    .setParameters({ now });
}
