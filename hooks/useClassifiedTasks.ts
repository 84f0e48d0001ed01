import {
  getLocalDate,
  getTaskGroup,
  isCurrentTask,
  type CalendarDate,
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

/** The returned function computes the date at `now` once per time zone, not once per task. */
function createTaskClassifier(now: number, locationsById: Map<string, Location>) {
  const todayByTimeZone = new Map<string, CalendarDate>();
  return (task: WithQueuedRun): ClassifiedTask => {
    const timeZone = locationsById.get(task.locationId)?.timeZone ?? task.timeZone;
    const today = todayByTimeZone.get(timeZone) ?? getLocalDate(now, timeZone);
    todayByTimeZone.set(timeZone, today);
    return {
      task,
      group: getTaskGroup(task, now, today),
      isCurrent: isCurrentTask(task, today, timeZone),
    };
  };
}

/** Each of `serverTasks` with the queue applied, and its group at `now`. */
export function useClassifiedTasks(serverTasks: Task[] | undefined, now: number): ClassifiedTask[] {
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  const { locationsById } = useLocations();
  const classifyTask = useMemo(
    () => createTaskClassifier(now, locationsById),
    [now, locationsById],
  );
  const serverEntries = useMemo(
    () => serverTasks?.map(classifyTask) ?? [],
    [serverTasks, classifyTask],
  );

  // Classifying parses dates, so a change to the queue repeats it only for the queued tasks.
  return useMemo(() => {
    const queuedTaskIds = new Set(queuedRuns.map(({ run }) => run.taskId));
    return serverEntries.map(entry =>
      queuedTaskIds.has(entry.task.id)
        ? classifyTask(applyQueue(entry.task, queuedRuns, user))
        : entry,
    );
  }, [serverEntries, queuedRuns, user, classifyTask]);
}
