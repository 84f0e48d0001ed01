import {
  formatDateTime,
  formatTime,
  getLocalDate,
  getTaskStatus,
  isTaskOpen,
  type Role,
  type Task,
} from '@sidetowel/shared';

export const ANY_ROLE_LABELS: Record<Role, string> = {
  owner: 'Any owner',
  manager: 'Any manager',
  staff: 'Any staff',
};

export function getTaskTitle({
  title,
  equipmentName,
}: Pick<Task, 'title' | 'equipmentName'>): string {
  return equipmentName ? `${title} – ${equipmentName}` : title;
}

/** Null for a task that anyone is expected to do. */
function getAssigneeLabel(
  { assigneeId, assigneeName, assigneeRole }: Task,
  userId: string,
): string | null {
  if (assigneeId === userId) return 'You';
  return assigneeName ?? (assigneeRole && ANY_ROLE_LABELS[assigneeRole]);
}

/** When a task opens, if that is later today, or the item count of an open, pending one. */
function describeAvailability(task: Task, now: number): string | false {
  const { opensAt, timeZone, itemCount } = task;
  if (isTaskOpen(task, now))
    return itemCount > 1 && getTaskStatus(task, now) === 'pending' && `${itemCount} items`;
  const opensToday = getLocalDate(opensAt, timeZone) === getLocalDate(now, timeZone);
  return opensToday && `Opens\u00A0${formatTime(opensAt, timeZone)}`;
}

/** The parts of a task row's subtitle. */
export function listTaskDetails(task: Task, userId: string, now: number) {
  const { completedAt, completedByName, dueAt, timeZone } = task;
  if (completedAt) return [completedByName, formatDateTime(completedAt, timeZone, now)];
  return [
    `Due ${formatDateTime(dueAt, timeZone, now)}`,
    getAssigneeLabel(task, userId),
    describeAvailability(task, now),
  ];
}
