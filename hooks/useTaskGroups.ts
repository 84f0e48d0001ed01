import { skipToken } from '@reduxjs/toolkit/query';
import {
  getTaskGroup,
  isCurrentTask,
  type Task,
  type TaskFilters,
  type TaskGroup,
} from '@sidetowel/shared';
import { useMemo } from 'react';
import { applyQueue, type WithQueuedRun } from '../services/sync/apply-queue';
import { useListTasksByGroupInfiniteQuery } from '../store/endpoints/tasks';
import {
  countUnloadedTasks,
  listPagedTasks,
  listTaskGroups,
  sortGroupTasks,
} from '../store/task-group-pages';
import { useCachedLocations, useCachedSchedules } from './useCachedSchedules';
import { useLocations } from './useLocations';
import { usePolling } from './usePolling';
import { useQueuedRuns } from './useQueuedRuns';
import { useUser } from './useUser';

export interface GroupedTasks {
  group: TaskGroup;
  tasks: WithQueuedRun[];
  /** Includes tasks on pages that have not been loaded. */
  count: number;
}

const EQUALITY_FILTER_NAMES = [
  'locationId',
  'templateId',
  'equipmentId',
  'assigneeId',
  'category',
] as const;
const LOCAL_FILTER_NAMES: string[] = ['current', 'group', ...EQUALITY_FILTER_NAMES];

function matchesFilters(task: Task, filters: TaskFilters): boolean {
  return EQUALITY_FILTER_NAMES.every(
    name => filters[name] === undefined || filters[name] === task[name],
  );
}

/** The locations whose cached schedules hold every task that `filters` can match, if any do. */
function useCoveringLocationIds(filters: TaskFilters): string[] | undefined {
  const { locations } = useLocations();
  const cachedIds = useCachedLocations().map(({ id }) => id);
  const locationIds = filters.locationId ? [filters.locationId] : locations.map(({ id }) => id);
  const isCovered =
    filters.current &&
    locationIds.every(id => cachedIds.includes(id)) &&
    Object.entries(filters).every(
      ([name, value]) => value === undefined || LOCAL_FILTER_NAMES.includes(name),
    );
  return isCovered ? locationIds : undefined;
}

/** The tasks that match `filters`, grouped by status at `now`. `filters` must be memoized. */
export function useTaskGroups(filters: TaskFilters, now: number) {
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  const { locationsById } = useLocations();
  const coveringIds = useCoveringLocationIds(filters);
  const scheduleQuery = useCachedSchedules(coveringIds ?? []);
  const pagedQuery = useListTasksByGroupInfiniteQuery(
    coveringIds ? skipToken : filters,
    usePolling(),
  );
  const cachedTasks = scheduleQuery.currentData;
  const pages = pagedQuery.currentData?.pages;

  const groups = useMemo(() => {
    const serverTasks = pages
      ? listPagedTasks(pages)
      : (cachedTasks ?? []).filter(task => matchesFilters(task, filters));
    const tasksByGroup = new Map<TaskGroup, WithQueuedRun[]>(
      listTaskGroups(filters).map(group => [group, []]),
    );
    for (const serverTask of serverTasks) {
      const task = applyQueue(serverTask, queuedRuns, user);
      const timeZone = locationsById.get(task.locationId)?.timeZone ?? task.timeZone;
      if (!filters.current || isCurrentTask(task, now, timeZone))
        tasksByGroup.get(getTaskGroup(task, now, timeZone))?.push(task);
    }

    return [...tasksByGroup].map(([group, tasks]): GroupedTasks => ({
      group,
      tasks: sortGroupTasks(group, tasks, { isPaged: pages !== undefined }),
      count: tasks.length + countUnloadedTasks(pages ?? [], group),
    }));
  }, [cachedTasks, pages, filters, queuedRuns, user, locationsById, now]);

  return { query: coveringIds ? scheduleQuery : pagedQuery, groups };
}
