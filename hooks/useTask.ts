import type { TaskDetail } from '@sidetowel/shared';
import { useMemo } from 'react';
import { isTransientError, toApiError } from '../services/api-error';
import { applyQueue } from '../services/sync/apply-queue';
import { useGetTaskQuery } from '../store/endpoints/tasks';
import { selectScheduleWithTask } from '../store/schedule-selectors';
import { useQueuedRuns } from './useQueuedRuns';
import { useAppSelector } from './useStore';
import { useUser } from './useUser';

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

  const isRefused = query.isError && !isTransientError(toApiError(query.error));
  return { task: isRefused ? undefined : task, query };
}
