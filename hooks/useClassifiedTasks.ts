import {
  getTaskGroup,
  isCurrentTask,
  type Location,
  type Task,
  type TaskGroup,
} from '@sidetowel/shared';
import { useMemo } from 'react';
import { applyQueue, type WithQueuedRun } from '../services/sync/apply-queue';
import { useLocations } from './useLocations';
import { useQueuedRuns } from './useQueuedRuns';
import { useUser } from './useUser';

interface ClassifiedTask {
  task: WithQueuedRun;
  group: TaskGroup;
  isCurrent: boolean;
}

function classifyTask(
  task: WithQueuedRun,
  now: number,
  locationsById: Map<string, Location>,
): ClassifiedTask {
  const timeZone = locationsById.get(task.locationId)?.timeZone ?? task.timeZone;
  return {
    task,
    group: getTaskGroup(task, now, timeZone),
    isCurrent: isCurrentTask(task, now, timeZone),
  };
}

/** Each of `serverTasks` with the queue applied, and its group at `now`. */
export function useClassifiedTasks(serverTasks: Task[] | undefined, now: number): ClassifiedTask[] {
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  const { locationsById } = useLocations();
  const serverEntries = useMemo(
    () => serverTasks?.map(task => classifyTask(task, now, locationsById)) ?? [],
    [serverTasks, now, locationsById],
  );

  // Classifying parses dates, so a change to the queue repeats it only for the queued tasks.
  return useMemo(() => {
    const queuedTaskIds = new Set(queuedRuns.map(({ run }) => run.taskId));
    return serverEntries.map(entry =>
      queuedTaskIds.has(entry.task.id)
        ? classifyTask(applyQueue(entry.task, queuedRuns, user), now, locationsById)
        : entry,
    );
  }, [serverEntries, queuedRuns, user, now, locationsById]);
}
