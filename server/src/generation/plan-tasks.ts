import {
  addDays,
  calculateTaskInstants,
  canAccessLocation,
  getLocalDate,
  getMonthlyDate,
  getWindowEndDate,
  isOccurrence,
  isScheduledOn,
  listDates,
  toInstant,
  type CalendarDate,
  type TaskInstants,
} from '@sidetowel/shared';
import type { LocationEntity } from '../locations/entities/location.entity';
import type { TaskEntity } from '../tasks/entities/task.entity';
import type { GenerationCursorEntity } from './entities/generation-cursor.entity';
import { listTargetEquipmentIds, type GenerationInput } from './generation-input';

export type PlannedTask = Pick<
  TaskEntity,
  'locationId' | 'equipmentId' | 'dueDate' | 'assigneeId'
> &
  TaskTiming;

type TaskTiming = TaskInstants<Date> & { timeZone: string };

/** The writes that bring one template at one location up to date. */
export interface LocationPlan {
  scheduledTasks: PlannedTask[];
  hiddenTaskIds: string[];
  cursor: GenerationCursorEntity;
}

export interface ScheduleChange {
  /** Undefined for a new template. */
  before: GenerationInput | undefined;
  after: GenerationInput;
  now: Date;
}

function planTask(
  input: GenerationInput,
  location: LocationEntity,
  dueDate: CalendarDate,
): Omit<PlannedTask, 'equipmentId'> {
  const {
    template: { dueTime, opensHoursBefore },
    defaultAssignee,
  } = input;
  const { id: locationId, timeZone } = location;
  return {
    locationId,
    dueDate,
    timeZone,
    assigneeId:
      defaultAssignee && canAccessLocation(defaultAssignee, locationId) ? defaultAssignee.id : null,
    ...calculateTaskInstants({ dueDate, dueTime, timeZone, opensHoursBefore }),
  };
}

function planScheduledTasks(
  input: GenerationInput,
  location: LocationEntity,
  dates: CalendarDate[],
  retainedDate: CalendarDate | null,
): PlannedTask[] {
  const equipmentIds = listTargetEquipmentIds(input, location.id);
  return dates
    .filter(date => date === retainedDate || isScheduledOn(input.template, location, date))
    .map(date => planTask(input, location, date))
    .flatMap(task => equipmentIds.map(equipmentId => ({ ...task, equipmentId })));
}

function advanceCursor(
  input: GenerationInput,
  location: LocationEntity,
  now: Date,
): GenerationCursorEntity {
  const cursor = input.cursorsByLocationId.get(location.id);
  const today = getLocalDate(now, location.timeZone);
  const windowEnd = getWindowEndDate(today);
  const isActive = listTargetEquipmentIds(input, location.id).length > 0;
  return {
    templateId: input.template.id,
    locationId: location.id,
    // A time zone change can move today backward, but generated tasks remain.
    generatedThrough:
      cursor && cursor.generatedThrough > windowEnd ? cursor.generatedThrough : windowEnd,
    nextGenerationAt: isActive ? toInstant(addDays(today, 1), '00:00', location.timeZone) : null,
    retainedDate: cursor?.retainedDate ?? null,
  };
}

/** Plans the days after each cursor, including days that passed during downtime. */
export function planExtension(input: GenerationInput, now: Date): LocationPlan[] {
  return input.locations.flatMap(location => {
    const previous = input.cursorsByLocationId.get(location.id);
    if (!previous?.nextGenerationAt || previous.nextGenerationAt > now) return [];
    const cursor = advanceCursor(input, location, now);
    const dates = listDates(addDays(previous.generatedThrough, 1), cursor.generatedThrough);
    return {
      scheduledTasks: planScheduledTasks(input, location, dates, cursor.retainedDate),
      hiddenTaskIds: [],
      cursor,
    };
  });
}

/** The previous monthly rule's date in this month, if the new rule has no date left in it. */
function findRetainedDate(
  { before, after, now }: ScheduleChange,
  location: LocationEntity,
): CalendarDate | null {
  const previous = before?.template.recurrence;
  const { recurrence, dueTime } = after.template;
  if (previous?.type !== 'monthly' || recurrence.type !== 'monthly') return null;

  const today = getLocalDate(now, location.timeZone);
  const newDate = getMonthlyDate(today, recurrence.monthDay);
  if (isOccurrence(recurrence, newDate) && toInstant(newDate, dueTime, location.timeZone) > now)
    return null;

  const isPending = (date: CalendarDate) =>
    date >= today && date >= previous.startDate && date >= recurrence.startDate;
  const alreadyRetained = after.cursorsByLocationId.get(location.id)?.retainedDate;
  if (alreadyRetained && isPending(alreadyRetained)) return alreadyRetained;
  const previousDate = getMonthlyDate(today, previous.monthDay);
  return isPending(previousDate) ? previousDate : null;
}

/** Chooses the timing of a task that is on the new schedule. Null leaves its row, if any, as it is. */
function chooseTiming(
  { before, now }: ScheduleChange,
  planned: PlannedTask,
  existing: TaskEntity | undefined,
): TaskTiming | null {
  const isNewLocation = !before?.template.locationIds.includes(planned.locationId);
  if (!existing) return planned.dueAt > now || isNewLocation ? planned : null;
  if (existing.completedAt || (!existing.hidden && existing.dueAt <= now)) return null;
  if (planned.dueAt > now) return planned;

  // The new time has passed. An edit never makes a task late, so the task keeps its old time.
  if (existing.dueAt > now) return existing;
  const isRestored =
    !before || !listTargetEquipmentIds(before, planned.locationId).includes(planned.equipmentId);
  return isRestored ? existing : null;
}

const getTaskKey = (task: Pick<PlannedTask, 'dueDate' | 'equipmentId'>) =>
  `${task.dueDate} ${task.equipmentId}`;

/** Plans one location after an edit. `tasks` are its rows for the template from yesterday on. */
export function planReschedule(
  change: ScheduleChange,
  location: LocationEntity,
  tasks: TaskEntity[],
): LocationPlan {
  const { after, now } = change;
  const cursor = {
    ...advanceCursor(after, location, now),
    retainedDate: findRetainedDate(change, location),
  };
  const editableTasks = tasks.filter(task => !task.completedAt && !task.hidden && task.dueAt > now);

  // After a time zone change, a task that is not yet due can have a date before today.
  const dates = new Set([
    ...listDates(getLocalDate(now, location.timeZone), cursor.generatedThrough),
    ...editableTasks.map(task => task.dueDate),
  ]);
  const plannedTasks = planScheduledTasks(after, location, [...dates], cursor.retainedDate);
  const plannedKeys = new Set(plannedTasks.map(getTaskKey));
  const tasksByKey = new Map(tasks.map(task => [getTaskKey(task), task]));

  return {
    cursor,
    hiddenTaskIds: editableTasks
      .filter(task => !plannedKeys.has(getTaskKey(task)))
      .map(task => task.id),
    scheduledTasks: plannedTasks.flatMap(planned => {
      const timing = chooseTiming(change, planned, tasksByKey.get(getTaskKey(planned)));
      if (!timing) return [];
      const { timeZone, opensAt, dueAt, overdueAt, missedAt } = timing;
      return { ...planned, timeZone, opensAt, dueAt, overdueAt, missedAt };
    }),
  };
}
