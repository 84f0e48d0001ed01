import type { ReminderKind, ReminderLink, TaskGroup } from '@sidetowel/shared';

type Routes = ReactNavigation.RootParamList;
type Route = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

const TASK_LISTS: Partial<Record<ReminderKind, { title: string; group: TaskGroup }>> = {
  taskDue: { title: 'Due today', group: 'due_today' },
  taskOverdue: { title: 'Overdue', group: 'overdue' },
};

function getRecordRoute(kind: ReminderKind, subjectId: string): Route {
  switch (kind) {
    case 'taskDue':
    case 'taskOverdue':
      return { name: 'Task', params: { taskId: subjectId } };
    case 'outOfRange':
    case 'skippedItem':
      return { name: 'RunRecord', params: { runId: subjectId } };
    case 'documentExpiry':
      return { name: 'DocumentDetail', params: { documentId: subjectId } };
    case 'serviceDue':
      return { name: 'ServiceDetail', params: { serviceId: subjectId } };
  }
}

/** One reminder opens its record, several tasks open their list, and any other mix the inbox. */
export function getReminderRoute(link: ReminderLink, locationName: string | undefined): Route {
  const { kind, subjectId, locationId } = link;
  if (kind && subjectId) return getRecordRoute(kind, subjectId);
  const taskList = kind && TASK_LISTS[kind];
  if (!taskList) return { name: 'Inbox', params: undefined };
  const { title, group } = taskList;
  return {
    name: 'FilteredTasks',
    params: { title, subtitle: locationName, filters: { group, locationId, current: true } },
  };
}
