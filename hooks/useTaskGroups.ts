import { skipToken } from '@reduxjs/toolkit/query';
import {
  getTaskGroup,
  isCurrentTask,
  TASK_GROUPS,
  type Task,
  type TaskFilters,
  type TaskGroup,
} from '@sidetowel/shared';
import { useMemo } from 'react';
import { applyQueue, type WithQueuedRun } from '../services/sync/apply-queue';
import {
  getGroupOrder,
  useGetScheduleQuery,
  useListTasksByGroupInfiniteQuery,
} from '../store/endpoints/tasks';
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

/** True when the location's cached schedule holds every task that `filters` can match. */
function isCoveredBySchedule({
  locationId,
  current,
  from,
  to,
  flag,
  status,
}: TaskFilters): boolean {
  return locationId !== undefined && current === true && !from && !to && !flag && !status;
}

function matchesFilters(task: Task, filters: TaskFilters): boolean {
  const names = ['templateId', 'equipmentId', 'assigneeId', 'category'] as const;
  return names.every(name => filters[name] === undefined || filters[name] === task[name]);
}

function compareDueTimes(a: Task, b: Task): number {
  return Date.parse(a.dueDate) - Date.parse(b.dueDate) || Date.parse(a.dueAt) - Date.parse(b.dueAt);
}

/** The tasks that match `filters`, grouped by status at `now`. `filters` must be memoized. */
export function useTaskGroups(filters: TaskFilters, now: number) {
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  const { locationsById } = useLocations();
  const cachedLocationId = isCoveredBySchedule(filters) ? filters.locationId : undefined;
  const scheduleQuery = useGetScheduleQuery(cachedLocationId ?? skipToken);
  const pagedQuery = useListTasksByGroupInfiniteQuery(
    cachedLocationId ? skipToken : filters,
    usePolling(),
  );
  const schedule = scheduleQuery.currentData;
  const pages = pagedQuery.currentData?.pages;

  const groups = useMemo(() => {
    const getTimeZone = (task: Task) =>
      locationsById.get(task.locationId)?.timeZone ?? task.timeZone;
    // A task that changed group between two page requests is on both pages.
    const pagedTasks = new Map(pages?.flatMap(page => page.items).map(task => [task.id, task]));
    const tasks = (
      schedule?.tasks.filter(task => matchesFilters(task, filters)) ?? [...pagedTasks.values()]
    )
      .map(task => applyQueue(task, queuedRuns, user))
      .filter(task => !filters.current || isCurrentTask(task, now, getTimeZone(task)))
      .sort(compareDueTimes);
    const taskGroups = tasks.map(task => getTaskGroup(task, now, getTimeZone(task)));

    return TASK_GROUPS.filter(group => (filters.group ?? group) === group).map(
      (group): GroupedTasks => {
        const groupTasks = tasks.filter((_, index) => taskGroups[index] === group);
        const loadedCount =
          pages?.flatMap(page => (page.group === group ? page.items : [])).length ?? 0;
        const unloadedCount = Math.max(0, (pages?.[0]?.counts[group] ?? 0) - loadedCount);
        return {
          group,
          tasks: getGroupOrder(group) === 'desc' ? groupTasks.reverse() : groupTasks,
          count: groupTasks.length + unloadedCount,
        };
      },
    );
  }, [schedule, pages, filters, queuedRuns, user, locationsById, now]);

  return { query: cachedLocationId ? scheduleQuery : pagedQuery, groups };
}
