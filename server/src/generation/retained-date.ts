import { getLocalDate, getMonthlyDate, isOccurrence, type CalendarDate } from '@sidetowel/shared';
import { isEditable, type ScheduleChange } from './schedule-change';

const getMonth = (date: CalendarDate) => date.slice(0, 7);

/** This month's date in the monthly schedule from before the edit, unless that date has passed. */
function findPendingDate({ before, storedTasks, now }: ScheduleChange): CalendarDate | undefined {
  if (before?.template.recurrence.type !== 'monthly') return undefined;
  const { monthDay, startDate } = before.template.recurrence;
  const today = getLocalDate(now, before.location.timeZone);
  // After a time zone change, a task that is not yet due can have a date before today.
  const isPending = (date: CalendarDate) =>
    date >= today || storedTasks.some(task => task.dueDate === date && isEditable(task, now));

  const retainedDate = before.cursor?.retainedDate;
  if (retainedDate && isPending(retainedDate)) return retainedDate;
  const date = getMonthlyDate(today, monthDay);
  return date >= startDate && isPending(date) ? date : undefined;
}

/** The date of the previous monthly rule to keep, if the edit would leave its month without a task. */
export function findRetainedDate(change: ScheduleChange): CalendarDate | null {
  const { after, storedTasks, now } = change;
  const { recurrence } = after.template;
  const pendingDate = findPendingDate(change);
  if (!pendingDate || recurrence.type !== 'monthly' || pendingDate < recurrence.startDate)
    return null;

  const newDate = getMonthlyDate(pendingDate, recurrence.monthDay);
  const isNewDateInFuture =
    isOccurrence(recurrence, newDate) && after.getTiming(newDate).dueAt > now;
  const hasOtherTaskInMonth = storedTasks.some(
    task =>
      task.dueDate !== pendingDate &&
      getMonth(task.dueDate) === getMonth(pendingDate) &&
      !task.hidden &&
      !isEditable(task, now),
  );
  return isNewDateInFuture || hasOtherTaskInMonth ? null : pendingDate;
}
