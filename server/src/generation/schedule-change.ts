import { addDays, getLocalDate, getMonthlyDate } from '@sidetowel/shared';
import { MoreThanOrEqual, type EntityManager } from 'typeorm';
import { TaskEntity } from '../tasks/entities/task.entity';
import type { TemplateEntity } from '../templates/entities/template.entity';
import type { GenerationInput, LocationFilter } from './generation-input';

const STORED_TASK_COLUMNS = {
  id: true,
  locationId: true,
  equipmentId: true,
  dueDate: true,
  timeZone: true,
  opensAt: true,
  dueAt: true,
  overdueAt: true,
  missedAt: true,
  completedAt: true,
  hidden: true,
} as const;

export type StoredTask = Pick<TaskEntity, keyof typeof STORED_TASK_COLUMNS>;

/** One template at one location, before and after an edit. */
export interface ScheduleChange {
  /** Undefined when the template has never been at the location. */
  before: GenerationInput | undefined;
  after: GenerationInput;
  storedTasks: StoredTask[];
  now: Date;
}

/** An edit changes only tasks that are scheduled, not done and not yet due. */
export function isEditable(task: StoredTask, now: Date): boolean {
  return !task.hidden && !task.completedAt && task.dueAt > now;
}

/** Loads the tasks from today on, and for a monthly template, from the start of the month. */
export function loadStoredTasks(
  transaction: EntityManager,
  template: TemplateEntity,
  filter: LocationFilter,
  now: Date,
): Promise<StoredTask[]> {
  // No zone's today is earlier than UTC's yesterday.
  const earliestToday = addDays(getLocalDate(now, 'UTC'), -1);
  const isMonthly = template.recurrence.type === 'monthly';
  const firstDate = isMonthly ? getMonthlyDate(earliestToday, 1) : earliestToday;
  return transaction.find(TaskEntity, {
    select: STORED_TASK_COLUMNS,
    where: { templateId: template.id, dueDate: MoreThanOrEqual(firstDate), ...filter },
  });
}
