import type { TaskGroup } from '@sidetowel/shared';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { formatCount } from '../../components/format-count';
import { GroupedList } from '../../components/lists/GroupedList';
import type { PagedQueryResult } from '../../components/lists/useNextPage';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useLocations } from '../../hooks/useLocations';
import type { GroupedTasks } from '../../hooks/useTaskGroups';
import type { WithQueuedRun } from '../../services/sync/apply-queue';
import type { Tone } from '../../theme/tones';

export const TASK_GROUP_STYLES: Record<TaskGroup, { title: string; tone: Tone }> = {
  overdue: { title: 'Overdue', tone: 'danger' },
  due_today: { title: 'Due today', tone: 'brand' },
  done: { title: 'Done', tone: 'safe' },
  missed: { title: 'Missed', tone: 'danger' },
  upcoming: { title: 'Upcoming 7 days', tone: 'neutral' },
  later: { title: 'Later', tone: 'neutral' },
};

interface TaskListProps {
  query: PagedQueryResult;
  groups: GroupedTasks[];
  now: number;
  showsLocations: boolean;
  header?: ReactNode;
  emptyMessage: ReactElement;
}

export function TaskList({ groups, now, showsLocations, ...listProps }: TaskListProps) {
  const { locationsById } = useLocations();
  const sections = useMemo(
    () =>
      groups.map(({ group, tasks, count }) => {
        const { title, tone } = TASK_GROUP_STYLES[group];
        return { title, badge: { label: formatCount(count), tone }, items: tasks };
      }),
    [groups],
  );
  const renderTask = useCallback(
    (task: WithQueuedRun) => (
      <TaskRow
        task={task}
        now={now}
        locationName={showsLocations ? locationsById.get(task.locationId)?.name : undefined}
      />
    ),
    [now, showsLocations, locationsById],
  );

  return <GroupedList {...listProps} sections={sections} renderItem={renderTask} />;
}
