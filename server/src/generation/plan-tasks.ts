import {
  addDays,
  getLocalDate,
  getWindowEndDate,
  isScheduledOn,
  listDates,
  toInstant,
  type CalendarDate,
} from '@sidetowel/shared';
import type { TaskEntity } from '../tasks/entities/task.entity';
import type { GenerationCursorEntity } from './entities/generation-cursor.entity';
import type { GenerationInput, TaskTiming } from './generation-input';
import { findRetainedDate } from './retained-date';
import { isEditable, type ScheduleChange, type StoredTask } from './schedule-change';

export interface PlannedTask extends Pick<
  TaskEntity,
  'locationId' | 'equipmentId' | 'dueDate' | 'assigneeId'
> {
  timing: TaskTiming;
}

/** The writes that bring one template at one location up to date. */
export interface LocationPlan {
  scheduledTasks: PlannedTask[];
  hiddenTaskIds: string[];
  cursor: GenerationCursorEntity;
}

function planScheduledTasks(
  { template, location, equipmentIds, assigneeId, getTiming }: GenerationInput,
  dates: CalendarDate[],
  retainedDate: CalendarDate | null,
): PlannedTask[] {
  return dates
    .filter(date => date === retainedDate || isScheduledOn(template, location, date))
    .flatMap(dueDate =>
      equipmentIds.map(equipmentId => ({
        locationId: location.id,
        equipmentId,
        dueDate,
        assigneeId,
        timing: getTiming(dueDate),
      })),
    );
}

function advanceCursor(
  { template, location, cursor, equipmentIds }: GenerationInput,
  now: Date,
): GenerationCursorEntity {
  const today = getLocalDate(now, location.timeZone);
  const windowEnd = getWindowEndDate(today);
  const isActive = equipmentIds.length > 0;
  return {
    templateId: template.id,
    locationId: location.id,
    // A time zone change can move today backward, but generated tasks remain.
    generatedThrough:
      cursor && cursor.generatedThrough > windowEnd ? cursor.generatedThrough : windowEnd,
    nextGenerationAt: isActive ? toInstant(addDays(today, 1), '00:00', location.timeZone) : null,
    retainedDate: cursor?.retainedDate ?? null,
  };
}

/** Plans the days after each cursor, including days that passed during downtime. */
export function planExtensions(inputs: GenerationInput[], now: Date): LocationPlan[] {
  return inputs.flatMap(input => {
    if (!input.cursor?.nextGenerationAt || input.cursor.nextGenerationAt > now) return [];
    const cursor = advanceCursor(input, now);
    const dates = listDates(addDays(input.cursor.generatedThrough, 1), cursor.generatedThrough);
    return {
      scheduledTasks: planScheduledTasks(input, dates, cursor.retainedDate),
      hiddenTaskIds: [],
      cursor,
    };
  });
}

/** Chooses the timing of a task that is on the new schedule. Null leaves its row, if any, as it is. */
function chooseTiming(
  { before, now }: ScheduleChange,
  { locationId, equipmentId, timing }: PlannedTask,
  stored: StoredTask | undefined,
): TaskTiming | null {
  if (stored?.completedAt || (stored && !stored.hidden && stored.dueAt <= now)) return null;
  if (timing.dueAt > now) return timing;

  // The new time has passed. Only a location that is new to the template gets such a task.
  const isNewLocation = !before?.template.locationIds.includes(locationId);
  if (!stored) return isNewLocation ? timing : null;

  // An edit never makes a task late, so the task keeps its old time.
  if (stored.dueAt > now) return stored;
  const isRestored = !before?.equipmentIds.includes(equipmentId);
  return isRestored ? stored : null;
}

const getTaskKey = (task: Pick<PlannedTask, 'dueDate' | 'equipmentId'>) =>
  `${task.dueDate} ${task.equipmentId}`;

/** Plans one template at one location after an edit. */
export function planReschedule(change: ScheduleChange): LocationPlan {
  const { after, storedTasks, now } = change;
  const cursor = { ...advanceCursor(after, now), retainedDate: findRetainedDate(change) };
  const editableTasks = storedTasks.filter(task => isEditable(task, now));

  // After a time zone change, a task that is not yet due can have a date before today.
  const dates = new Set([
    ...listDates(getLocalDate(now, after.location.timeZone), cursor.generatedThrough),
    ...editableTasks.map(task => task.dueDate),
  ]);
  const plannedTasks = planScheduledTasks(after, [...dates], cursor.retainedDate);
  const plannedKeys = new Set(plannedTasks.map(getTaskKey));
  const storedTasksByKey = new Map(storedTasks.map(task => [getTaskKey(task), task]));

  return {
    cursor,
    hiddenTaskIds: editableTasks
      .filter(task => !plannedKeys.has(getTaskKey(task)))
      .map(task => task.id),
    scheduledTasks: plannedTasks.flatMap(planned => {
      const timing = chooseTiming(change, planned, storedTasksByKey.get(getTaskKey(planned)));
      return timing ? { ...planned, timing } : [];
    }),
  };
}
