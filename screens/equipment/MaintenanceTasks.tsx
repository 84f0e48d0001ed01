import { getTaskStatus, type Equipment, type Task, type TaskFilters } from '@sidetowel/shared';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';
import { applyQueue, type WithQueuedRun } from '../../services/sync/apply-queue';
import { useListEquipmentTasksQuery } from '../../store/endpoints/equipment';
import { HistoryFallback } from '../facility/record-sections';

const UPCOMING_TASK_COUNT = 3;
const HISTORY_TASK_COUNT = 5;
/** Covers the history that is shown, and the recent tasks that are still open. */
const RECENT_TASK_COUNT = 30;

const RECENT_FILTERS = { toDayOffset: 0 };

/** The next and the latest tasks of one piece of equipment. */
export function MaintenanceTasks({ equipment }: { equipment: Equipment }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  const scope = { equipmentId: equipment.id, locationId: equipment.locationId };
  const recentQuery = useListEquipmentTasksQuery({
    ...scope,
    ...RECENT_FILTERS,
    order: 'desc',
    limit: RECENT_TASK_COUNT,
  });
  const futureQuery = useListEquipmentTasksQuery({
    ...scope,
    fromDayOffset: 1,
    order: 'asc',
    limit: UPCOMING_TASK_COUNT,
  });
  if (!recentQuery.currentData) return <HistoryFallback query={recentQuery} />;

  const chronologicalTasks = [...recentQuery.currentData.items]
    .reverse()
    .concat(futureQuery.currentData?.items ?? []);
  // Results that were cached on different days can overlap.
  const tasks = [...new Map(chronologicalTasks.map(task => [task.id, task])).values()]
    // The screen's title already names the equipment.
    .map(task => applyQueue({ ...task, equipmentName: null }, queuedRuns, user));
  const isOpen = (task: Task) => ['pending', 'overdue'].includes(getTaskStatus(task, now));
  const openTasks = tasks.filter(isOpen);
  const pastTasks = tasks.filter(task => !isOpen(task)).reverse();

  function renderSection(title: string, sectionTasks: WithQueuedRun[], filters: TaskFilters) {
    if (sectionTasks.length === 0) return null;
    const listParams = { title, subtitle: equipment.name, filters: { ...scope, ...filters } };
    return (
      <>
        <SectionTitle
          title={title}
          action={{
            label: 'See all',
            onPress: () => navigation.navigate('FilteredTasks', listParams),
          }}
        />
        <RowGroup>
          {sectionTasks.map(task => (
            <TaskRow key={task.id} task={task} now={now} />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <>
      {renderSection('Upcoming tasks', openTasks.slice(0, UPCOMING_TASK_COUNT), { current: true })}
      {renderSection('History', pastTasks.slice(0, HISTORY_TASK_COUNT), RECENT_FILTERS)}
    </>
  );
}
