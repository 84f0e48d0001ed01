import { skipToken } from '@reduxjs/toolkit/query';
import {
  createTaskCounters,
  getTaskGroup,
  TASK_COUNTER_GROUPS,
  type Location,
  type LocationSchedule,
  type TaskCounters,
} from '@sidetowel/shared';
import { useMemo } from 'react';
import { getUsableData } from '../../components/QueryFallback';
import { usePolling } from '../../hooks/usePolling';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useRunsMissingFromQuery } from '../../hooks/useRunsMissingFromQuery';
import { useUser } from '../../hooks/useUser';
import { applyQueue } from '../../services/sync/apply-queue';
import { useGetDashboardQuery } from '../../store/endpoints/compliance';
import { useGetScheduleQuery } from '../../store/endpoints/tasks';
import { applyCompletedTask } from './apply-completed-task';

/** Counts the cached schedule that the lists show, so both agree offline and as time passes. */
function useScheduleCounters(
  schedule: LocationSchedule | undefined,
  location: Location | undefined,
  now: number,
): TaskCounters | undefined {
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  return useMemo(() => {
    if (!schedule || !location) return undefined;
    const groups = schedule.tasks.map(task =>
      getTaskGroup(applyQueue(task, queuedRuns, user), now, location.timeZone),
    );
    return createTaskCounters(
      name => groups.filter(group => group === TASK_COUNTER_GROUPS[name]).length,
    );
  }, [schedule, location, queuedRuns, user, now]);
}

/** The dashboard of `location`, or of all locations, including the runs queued on this phone. */
export function useDashboard(location: Location | undefined, now: number) {
  const user = useUser();
  const query = useGetDashboardQuery({ locationId: location?.id }, usePolling());
  const scheduleQuery = useGetScheduleQuery(location?.id ?? skipToken);
  const scheduleCounters = useScheduleCounters(scheduleQuery.currentData, location, now);
  useRefetchOnReturn(query);

  const completedTasks = useRunsMissingFromQuery(query)
    .filter(
      ({ task }) => task.completedAt === null && (!location || task.locationId === location.id),
    )
    .map(queuedRun => applyQueue(queuedRun.task, [queuedRun], user))
    .filter(task => task.completedAt !== null);
  const serverDashboard = getUsableData(query);
  const dashboard =
    serverDashboard &&
    completedTasks.reduce(
      (result, task) => applyCompletedTask(result, task, query.fulfilledTimeStamp ?? now),
      serverDashboard,
    );

  return {
    query,
    dashboard: dashboard && { ...dashboard, ...scheduleCounters },
    refetch: () => Promise.all([query.refetch(), location && scheduleQuery.refetch()]),
  };
}
