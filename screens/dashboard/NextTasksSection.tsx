import {
  formatDateTime,
  getLocalDate,
  getTaskStatus,
  isTaskOpen,
  type Task,
  type TaskGroup,
} from '@sidetowel/shared';
import { useMemo } from 'react';
import { CircleCheckIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { getTaskTitle } from '../../components/tasks/task-text';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useTaskGroups } from '../../hooks/useTaskGroups';

const MAX_VISIBLE_TASKS = 4;

const UNFINISHED_GROUPS: TaskGroup[] = ['overdue', 'due_today', 'upcoming', 'later'];

function isOverdueFromEarlierDay(task: Task, now: number): boolean {
  return getTaskStatus(task, now) === 'overdue' && task.dueDate < getLocalDate(now, task.timeZone);
}

/** The tasks that can be run now, earliest due first. Yesterday's go last, or they would hide today's. */
export function NextTasksSection({ locationId, now }: { locationId: string; now: number }) {
  const navigation = useAppNavigation();
  const filters = useMemo(() => ({ locationId, current: true }), [locationId]);
  const { groups } = useTaskGroups(filters, now);
  if (groups.every(({ count }) => count === 0)) return null;

  const unfinishedTasks = groups.flatMap(({ group, tasks }) =>
    UNFINISHED_GROUPS.includes(group) ? tasks : [],
  );
  const openTasks = unfinishedTasks
    .filter(task => isTaskOpen(task, now))
    .sort(
      (a, b) => Number(isOverdueFromEarlierDay(a, now)) - Number(isOverdueFromEarlierDay(b, now)),
    );
  const [nextTask] = unfinishedTasks;

  return (
    <>
      <SectionTitle
        title="Up next"
        action={{
          label: 'All tasks',
          onPress: () => navigation.navigate('Tabs', { screen: 'Tasks' }),
        }}
      />
      <RowGroup>
        {openTasks.slice(0, MAX_VISIBLE_TASKS).map(task => (
          <TaskRow key={task.id} task={task} now={now} />
        ))}
        {openTasks.length === 0 && (
          <ListRow
            title="All caught up"
            subtitle={
              nextTask &&
              `${getTaskTitle(nextTask)} is due ${formatDateTime(nextTask.dueAt, nextTask.timeZone, now)}`
            }
            icon={CircleCheckIcon}
            tone="safe"
          />
        )}
      </RowGroup>
    </>
  );
}
