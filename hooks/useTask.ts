import type { TaskDetail } from '@sidetowel/shared';
import { useMemo } from 'react';
import { applyQueue } from '../services/sync/apply-queue';
import type { RootState } from '../store/create-store';
import { tasksApi, useGetTaskQuery } from '../store/endpoints/tasks';
import { useQueuedRuns } from './useQueuedRuns';
import { useAppSelector } from './useStore';
import { useUser } from './useUser';

function selectScheduleWithTask(state: RootState, taskId: string, fetchedAfterMs: number) {
  return tasksApi.util
    .selectCachedArgsForQuery(state, 'getSchedule')
    .map(locationId => tasksApi.endpoints.getSchedule.select(locationId)(state))
    .find(
      ({ data, fulfilledTimeStamp = 0 }) =>
        fulfilledTimeStamp > fetchedAfterMs && data?.tasks.some(({ id }) => id === taskId),
    )?.data;
}

/** A task with its items, from its own query or a cached schedule, whichever is newer. */
export function useTask(taskId: string) {
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  const query = useGetTaskQuery(taskId);
  const schedule = useAppSelector(state =>
    selectScheduleWithTask(state, taskId, query.fulfilledTimeStamp ?? 0),
  );
  const fetchedTask = query.currentData;

  const task = useMemo(() => {
    const scheduled = schedule?.tasks.find(({ id }) => id === taskId);
    const version = schedule?.versions.find(
      candidate =>
        candidate.templateId === scheduled?.templateId &&
        candidate.version === scheduled.templateVersion,
    );
    const detail: TaskDetail | undefined =
      scheduled && version
        ? { ...scheduled, instructions: version.instructions, items: version.items }
        : fetchedTask;
    return detail && applyQueue(detail, queuedRuns, user);
  }, [schedule, fetchedTask, taskId, queuedRuns, user]);

  return { task, query };
}
