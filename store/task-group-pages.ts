import {
  TASK_GROUPS,
  type Task,
  type TaskFilters,
  type TaskGroup,
  type TaskGroupCounts,
} from '@sidetowel/shared';

/** A paged task list goes through each non-empty group in display order. */
export interface TaskGroupPage {
  counts: TaskGroupCounts;
  /** Undefined when no task matches. */
  group?: TaskGroup;
  items: Task[];
  nextCursor: string | null;
}

/** A list over past days is mostly done tasks, which would bury the missed ones. */
const HISTORY_GROUPS: TaskGroup[] = ['overdue', 'missed', 'due_today', 'done', 'upcoming', 'later'];

/** The groups that `filters` can match, in display order. */
export function listTaskGroups({ group, current }: TaskFilters): readonly TaskGroup[] {
  if (group) return [group];
  return current ? TASK_GROUPS : HISTORY_GROUPS;
}

export function findNextGroup(
  filters: TaskFilters,
  counts: TaskGroupCounts,
  previous?: TaskGroup,
): TaskGroup | undefined {
  const groups = listTaskGroups(filters);
  return groups.slice(previous ? groups.indexOf(previous) + 1 : 0).find(group => counts[group] > 0);
}

/** Finished work lists the newest first; work still to do lists the soonest first. */
export function getGroupOrder(group: TaskGroup): 'asc' | 'desc' {
  return group === 'done' || group === 'missed' ? 'desc' : 'asc';
}

/**
 * Done tasks sort by completion, so the one just submitted comes first. A paged list keeps the
 * server's order by due time instead, so that a new page never inserts rows above the reader.
 */
export function sortGroupTasks<Item extends Task>(
  group: TaskGroup,
  tasks: Item[],
  { isPaged }: { isPaged: boolean },
): Item[] {
  const direction = getGroupOrder(group) === 'asc' ? 1 : -1;
  // Dates and UTC instants in ISO 8601 sort as strings.
  const getSortKey = (task: Task) =>
    task.completedAt && !isPaged ? task.completedAt : task.dueDate + task.dueAt;
  return tasks
    .map(task => ({ task, key: getSortKey(task) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -direction : direction))
    .map(({ task }) => task);
}

/** A task that changed group between two page requests is on both pages, and is listed once. */
export function listPagedTasks(pages: TaskGroupPage[]): Task[] {
  return [...new Map(pages.flatMap(page => page.items).map(task => [task.id, task])).values()];
}

export function countUnloadedTasks(pages: TaskGroupPage[], group: TaskGroup): number {
  const loadedCount = pages.flatMap(page => (page.group === group ? page.items : [])).length;
  return Math.max(0, (pages[0]?.counts[group] ?? 0) - loadedCount);
}
