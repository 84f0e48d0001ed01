import type { TaskFilters } from '@sidetowel/shared';
import { RunRecordScreen } from '../../screens/run-record/RunRecordScreen';
import { CorrectRunScreen } from '../../screens/task-run/CorrectRunScreen';
import { FixRunScreen } from '../../screens/task-run/FixRunScreen';
import { TaskScreen } from '../../screens/task-run/TaskScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import { FilteredTasksScreen } from '../../screens/tasks/FilteredTasksScreen';
import type { ScreenMap } from '../screen-map';

export type TaskRoutes = {
  /** Exactly the tasks that `filters` match, whatever the location switcher shows. */
  FilteredTasks: { title: string; subtitle?: string; filters: TaskFilters };
  /** The form of a task that is still to do, or the record of a done one. */
  Task: { taskId: string };
  RunRecord: { runId: string };
  CorrectRun: { runId: string; taskId: string };
  FixRun: { runId: string };
  Sync: undefined;
};

export const TASK_SCREENS: ScreenMap<TaskRoutes> = {
  FilteredTasks: FilteredTasksScreen,
  Task: TaskScreen,
  RunRecord: RunRecordScreen,
  CorrectRun: CorrectRunScreen,
  FixRun: FixRunScreen,
  Sync: SyncScreen,
};
