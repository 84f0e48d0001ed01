import { canManage, getTaskStatus, isTaskOpen, type TaskDetail } from '@sidetowel/shared';
import { useCallback, useState } from 'react';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useRouteParams } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useSessionServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useUser } from '../../hooks/useUser';
import { convertDraftUnit, createDraft, type RunDraft } from '../../services/drafts/run-draft';
import type { WithQueuedRun } from '../../services/sync/apply-queue';
import type { QueuedRun } from '../../services/sync/queued-run';
import { RunRecordView } from '../run-record/RunRecordView';
import { ReassignButton } from './ReassignButton';
import { RunForm } from './RunForm';
import { TaskFrame } from './TaskFrame';
import { TaskPreview } from './TaskPreview';
import { useNewRunId } from './useNewRunId';

function getWarning(task: TaskDetail, draft: RunDraft, now: number): string | null {
  if (task.completedAt)
    return `${task.completedByName} has just done this. If you submit, yours is kept as a second entry.`;
  if (getTaskStatus(task, now) === 'missed')
    return 'This task was missed. You can still record it, and it stays missed.';
  if (draft.task.templateVersion !== task.templateVersion)
    return 'This task was changed after you started. Submit it as it is, or discard your answers to get the new version.';
  return null;
}

/** The run whose record replaces the form. The user's own unsent run takes precedence. */
function findRecordedRunId(task: TaskDetail, queuedRun?: QueuedRun): string | null {
  if (queuedRun && queuedRun.syncState !== 'synced') return queuedRun.run.id;
  return task.runId ?? (queuedRun?.receipt?.outcome === 'after_miss' ? queuedRun.run.id : null);
}

export function TaskScreen() {
  const { taskId } = useRouteParams<'Task'>();
  // Navigating to this route while it is open changes its params without remounting it.
  return <TaskContent key={taskId} taskId={taskId} />;
}

function TaskContent({ taskId }: { taskId: string }) {
  const now = useNow();
  const user = useUser();
  const { drafts } = useSessionServices();
  const { task: loadedTask, query } = useTask(taskId);
  const runId = useNewRunId();
  // Set at the first edit. The form then stays open, whatever happens to the task on the server.
  const [pinnedDraft, setPinnedDraft] = useState<RunDraft>();
  useRefocusEffect(useCallback(() => setPinnedDraft(undefined), []));
  const taskWithQueue: WithQueuedRun<TaskDetail> | undefined = loadedTask ?? pinnedDraft?.task;

  if (!taskWithQueue) return <FallbackScreen title="Task" query={query} />;

  const { queuedRun, ...task } = taskWithQueue;
  const recordedRunId = findRecordedRunId(task, queuedRun);
  if (recordedRunId && !pinnedDraft) return <RunRecordView runId={recordedRunId} task={task} />;

  const headerAction = canManage(user) && <ReassignButton task={task} />;
  if (!isTaskOpen(task, now) && !pinnedDraft) {
    return (
      <TaskFrame task={task} headerAction={headerAction}>
        <TaskPreview task={task} now={now} />
      </TaskFrame>
    );
  }

  const draft =
    pinnedDraft ??
    convertDraftUnit(
      drafts.findDraft(taskId) ?? createDraft(runId, task, user.tempUnit),
      user.tempUnit,
    );
  return (
    <RunForm
      key={`${runId} ${draft.task.templateVersion}`}
      initialDraft={draft}
      warning={recordedRunId === draft.runId ? null : getWarning(task, draft, now)}
      headerAction={headerAction}
      onEdited={setPinnedDraft}
    />
  );
}
