import { skipToken } from '@reduxjs/toolkit/query';
import {
  createTaskCounters,
  TASK_COUNTER_GROUPS,
  type LocationSchedule,
  type TaskCounters,
} from '@sidetowel/shared';
import { useMemo } from 'react';
import { getUsableData } from '../../components/QueryFallback';
import { useClassifiedTasks } from '../../hooks/useClassifiedTasks';
import { usePolling } from '../../hooks/usePolling';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useRunsMissingFromQuery } from '../../hooks/useRunsMissingFromQuery';
import { useUser } from '../../hooks/useUser';
import { applyQueue } from '../../services/sync/apply-queue';
import { useGetDashboardQuery } from '../../store/endpoints/compliance';
import { useGetScheduleQuery } from '../../store/endpoints/tasks';
import { applyCompletedTask } from './apply-completed-task';

/** Counts the cached schedule that the lists show, so both agree offline and as time passes. */
function useScheduleCounters(
  schedule: LocationSchedule | undefined,
  now: number,
): TaskCounters | undefined {
  const entries = useClassifiedTasks(schedule?.tasks, now);
  return useMemo(
    () =>
      schedule &&
      createTaskCounters(
        name => entries.filter(({ group }) => group === TASK_COUNTER_GROUPS[name]).length,
      ),
    [schedule, entries],
  );
}

/** The dashboard of `locationId`, or of all locations, including the runs queued on this phone. */
export function useDashboard(locationId: string | undefined, now: number) {
  const user = useUser();
  const query = useGetDashboardQuery({ locationId }, usePolling());
  const scheduleQuery = useGetScheduleQuery(locationId ?? skipToken);
  const scheduleCounters = useScheduleCounters(scheduleQuery.currentData, now);
  const missingRuns = useRunsMissingFromQuery(query);
  useRefocusEffect(query.refetch);

  const serverDashboard = getUsableData(query);
  const fetchedAtMs = query.fulfilledTimeStamp ?? now;
  const dashboard = useMemo(() => {
    if (!serverDashboard) return undefined;
    const updatedDashboard = missingRuns
      .filter(
        ({ task }) => task.completedAt === null && (!locationId || task.locationId === locationId),
      )
      .map(queuedRun => applyQueue(queuedRun.task, [queuedRun], user))
      .filter(task => task.completedAt !== null)
      .reduce((result, task) => applyCompletedTask(result, task, fetchedAtMs), serverDashboard);
    return { ...updatedDashboard, ...scheduleCounters };
  }, [serverDashboard, fetchedAtMs, missingRuns, locationId, user, scheduleCounters]);

  return {
    query,
    dashboard,
    refetch: () => Promise.all([query.refetch(), locationId && scheduleQuery.refetch()]),
  };
}
