import { skipToken } from '@reduxjs/toolkit/query';
import {
  TASK_EQUALITY_FILTERS,
  type Task,
  type TaskFilters,
  type TaskGroup,
} from '@sidetowel/shared';
import { useMemo } from 'react';
import type { WithQueuedRun } from '../services/sync/apply-queue';
import { useListTasksByGroupInfiniteQuery } from '../store/endpoints/tasks';
import {
  countUnloadedTasks,
  listPagedTasks,
  listTaskGroups,
  sortGroupTasks,
} from '../store/task-group-pages';
import { useCachedLocations, useCachedSchedules } from './useCachedSchedules';
import { useClassifiedTasks } from './useClassifiedTasks';
import { useLocations } from './useLocations';
import { usePolling } from './usePolling';

export interface GroupedTasks {
  group: TaskGroup;
  tasks: WithQueuedRun[];
  /** Includes tasks on pages that have not been loaded. */
  count: number;
}

const EQUALITY_FILTER_NAMES = ['locationId', ...TASK_EQUALITY_FILTERS] as const;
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
  const coveringIds = useCoveringLocationIds(filters);
  const scheduleQuery = useCachedSchedules(coveringIds ?? []);
  const pagedQuery = useListTasksByGroupInfiniteQuery(
    coveringIds ? skipToken : filters,
    usePolling(),
  );
  const cachedTasks = scheduleQuery.currentData;
  const pages = pagedQuery.currentData?.pages;

  const serverTasks = useMemo(
    () =>
      pages ? listPagedTasks(pages) : cachedTasks?.filter(task => matchesFilters(task, filters)),
    [pages, cachedTasks, filters],
  );
  const entries = useClassifiedTasks(serverTasks, now);

  const groups = useMemo(
    () =>
      listTaskGroups(filters).map((group): GroupedTasks => {
        const tasks = entries
          .filter(entry => entry.group === group && (entry.isCurrent || !filters.current))
          .map(entry => entry.task);
        return {
          group,
          tasks: sortGroupTasks(group, tasks, { isPaged: pages !== undefined }),
          count: tasks.length + countUnloadedTasks(pages ?? [], group),
        };
      }),
    [entries, pages, filters],
  );

  return { query: coveringIds ? scheduleQuery : pagedQuery, groups };
}
