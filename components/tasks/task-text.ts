import type { Role, Task } from '@sidetowel/shared';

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

export function getAssigneeLabel(
  { assigneeId, assigneeName, assigneeRole }: Task,
  userId: string,
): string {
  if (assigneeId === userId) return 'You';
  return assigneeName ?? (assigneeRole ? ANY_ROLE_LABELS[assigneeRole] : 'Anyone');
}
