import { formatDateTime, type Task } from '@sidetowel/shared';
import { StackScreen, type StackScreenProps } from '../../components/layout/StackScreen';
import { joinDetails } from '../../components/lists/ListRow';
import { getTaskTitle } from '../../components/tasks/task-text';
import { useLocations } from '../../hooks/useLocations';
import { useNow } from '../../hooks/useNow';

interface TaskFrameProps extends Omit<StackScreenProps, 'title'> {
  task: Pick<Task, 'title' | 'equipmentName' | 'locationId' | 'dueAt' | 'timeZone'>;
}

/** A screen headed by a task's title, location and due time. */
export function TaskFrame({ task, ...screenProps }: TaskFrameProps) {
  const now = useNow();
  const location = useLocations().locationsById.get(task.locationId);
  const subtitle = joinDetails(
    location?.name,
    `Due ${formatDateTime(task.dueAt, task.timeZone, now)}`,
  );
  return <StackScreen title={getTaskTitle(task)} subtitle={subtitle} {...screenProps} />;
}
