import { canManage, getTaskStatus, isTaskOpen, type TaskDetail } from '@sidetowel/shared';
import { useCallback, useState } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { useRouteParams } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useServices, useSessionServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useUser } from '../../hooks/useUser';
import { convertDraftUnit, createDraft } from '../../services/drafts/run-draft';
import { RunRecordView } from '../run-record/RunRecordView';
import { ReassignButton } from './ReassignButton';
import { RunForm } from './RunForm';
import { TaskFrame } from './TaskFrame';
import { TaskPreview } from './TaskPreview';

function getWarning(task: TaskDetail, now: number): string | null {
  if (task.completedAt)
    return `${task.completedByName} has already done this. If you submit, yours is kept as a second entry.`;
  return getTaskStatus(task, now) === 'missed'
    ? 'This task was missed. You can still record it, and it stays missed.'
    : null;
}

export function TaskScreen() {
  const { taskId } = useRouteParams<'Task'>();
  const now = useNow();
  const user = useUser();
  const { device } = useServices();
  const { drafts } = useSessionServices();
  const { task: taskWithQueue, query } = useTask(taskId);
  const [runId] = useState(() => device.createUuid());
  const [savedDraft] = useState(() => drafts.findDraft(taskId));
  // Once the user has entered something, a coworker's run or a template edit must not replace the form.
  const [editedVersion, setEditedVersion] = useState(savedDraft?.task.templateVersion);
  const currentVersion = taskWithQueue?.templateVersion;
  const markEdited = useCallback(
    () => setEditedVersion(version => version ?? currentVersion),
    [currentVersion],
  );

  if (!taskWithQueue)
    return (
      <StackScreen title="Task">
        <QueryFallback query={query} />
      </StackScreen>
    );

  const { queuedRun, ...task } = taskWithQueue;
  const isEdited = editedVersion !== undefined;
  const recordedRunId =
    queuedRun && queuedRun.syncState !== 'synced' ? queuedRun.run.id : task.runId;
  if (recordedRunId && !isEdited) return <RunRecordView runId={recordedRunId} task={task} />;

  const headerAction = canManage(user) && <ReassignButton task={task} />;
  if (!isTaskOpen(task, now) && !isEdited) {
    return (
      <TaskFrame task={task} headerAction={headerAction}>
        <TaskPreview task={task} now={now} />
      </TaskFrame>
    );
  }

  const draft = savedDraft
    ? convertDraftUnit(savedDraft, user.tempUnit)
    : createDraft(runId, task, user.tempUnit);
  return (
    <RunForm
      key={editedVersion ?? task.templateVersion}
      initialDraft={draft}
      warning={recordedRunId === draft.runId ? null : getWarning(task, now)}
      headerAction={headerAction}
      onEdited={markEdited}
    />
  );
}
