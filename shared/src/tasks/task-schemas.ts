import { z } from 'zod';
import { createQueryIntegerSchema, idSchema, pageQuerySchema, queryBooleanSchema } from '../common';
import { CATEGORIES } from '../templates/category';
import { calendarDateSchema, instantSchema } from '../time';
import { TASK_GROUPS } from './task-group';
import { TASK_STATUSES } from './task-status';

/** Properties of a done task. */
const TASK_FLAGS = ['on_time', 'late', 'out_of_range', 'skipped', 'synced_late'] as const;
export type TaskFlag = (typeof TASK_FLAGS)[number];

const dayOffsetSchema = createQueryIntegerSchema(-366, 366);

export const taskFiltersSchema = z
  .object({
    locationId: idSchema,
    templateId: idSchema,
    equipmentId: idSchema,
    assigneeId: idSchema,
    category: z.enum(CATEGORIES),
    status: z.enum(TASK_STATUSES),
    group: z.enum(TASK_GROUPS),
    flag: z.enum(TASK_FLAGS),
    /** Inclusive bounds on the local due date. */
    from: calendarDateSchema,
    to: calendarDateSchema,
    /** The same bounds in days from each location's own today. */
    fromDayOffset: dayOffsetSchema,
    toDayOffset: dayOffsetSchema,
    /** Keeps only the tasks for which `isCurrentTask` holds. */
    current: queryBooleanSchema,
  })
  .partial();
export type TaskFilters = z.output<typeof taskFiltersSchema>;

/** The filters that match the task property of the same name. `locationId` is applied as a scope. */
export const TASK_EQUALITY_FILTERS = [
  'templateId',
  'equipmentId',
  'assigneeId',
  'category',
] as const;

export const taskListQuerySchema = taskFiltersSchema.extend({
  ...pageQuerySchema.shape,
  /** The direction of the sort by due time. */
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type TaskListQuery = z.output<typeof taskListQuerySchema>;

export const createTaskSchema = z.object({
  /** The template whose content the task copies. */
  templateId: idSchema,
  locationId: idSchema,
  /** Truncated to the minute. */
  dueAt: instantSchema,
  assigneeId: idSchema.nullish(),
});
export type CreateTaskInput = z.output<typeof createTaskSchema>;

export const assignTaskSchema = z.object({ assigneeId: idSchema.nullable() });
export type AssignTaskInput = z.output<typeof assignTaskSchema>;
