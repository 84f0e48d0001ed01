import { skipToken } from '@reduxjs/toolkit/query';
import { canManage, formatDateTime, type Task } from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { RotateCcwIcon, UserIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { ScreenFooter } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/scrolling';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { getUsableData, QueryFallback } from '../../components/QueryFallback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { usePolling } from '../../hooks/usePolling';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';
import { evaluateQueuedAnswers } from '../../services/sync/apply-queue';
import { useGetRunRecordQuery } from '../../store/endpoints/tasks';
import { SyncStatusCard } from '../sync/SyncStatusCard';
import { TaskFrame } from '../task-run/TaskFrame';
import { RunAnswers } from './RunAnswers';
import { StoredRun } from './StoredRun';

/** Photos arrive after their run, and a correction can arrive at any time. */
const RECORD_POLL_INTERVAL_MS = 15_000;

/** A run's record from the server, or from this phone's queue until the server has it. */
export function RunRecordView({ runId, task }: { runId: string; task?: Task }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const user = useUser();
  const queuedRun = useQueuedRuns().find(({ run }) => run.id === runId);
  const isOnServer = !queuedRun || queuedRun.receipt !== null;
  const query = useGetRunRecordQuery(
    isOnServer ? runId : skipToken,
    usePolling(RECORD_POLL_INTERVAL_MS),
  );
  const record = getUsableData(query);
  const heading = record ?? queuedRun?.task ?? task;
  if (!heading) return <FallbackScreen title="Run" query={query} />;

  const authorName = queuedRun ? user.name : task?.completedByName;
  const submittedAt = queuedRun?.run.submittedAt ?? task?.completedAt;
  const isTaskResult =
    record &&
    !record.corrected &&
    (record.outcome === 'counted' || record.outcome === 'correction');

  return (
    <TaskFrame task={heading} query={queuedRun ? undefined : query}>
      <ScrollContent query={isOnServer ? query : undefined}>
        {queuedRun && queuedRun.syncState !== 'synced' && (
          <SyncStatusCard queuedRun={queuedRun} onDiscarded={navigation.goBack} />
        )}
        {record ? (
          <StoredRun record={record} localFiles={queuedRun?.files ?? []} now={now} />
        ) : (
          <>
            <RowGroup>
              {authorName && submittedAt ? (
                <ListRow
                  title={authorName}
                  subtitle={`Submitted ${formatDateTime(submittedAt, heading.timeZone, now)}`}
                  icon={UserIcon}
                />
              ) : null}
            </RowGroup>
            {queuedRun ? (
              <RunAnswers
                items={queuedRun.task.items}
                answers={evaluateQueuedAnswers(queuedRun).answers}
                files={queuedRun.files}
              />
            ) : (
              <QueryFallback query={query} />
            )}
          </>
        )}
      </ScrollContent>
      {isTaskResult && canManage(user) && (
        <ScreenFooter>
          <ActionButton
            label="Reopen to correct"
            icon={RotateCcwIcon}
            variant="secondary"
            onPress={() => navigation.navigate('CorrectRun', { runId, taskId: record.taskId })}
          />
        </ScreenFooter>
      )}
    </TaskFrame>
  );
}
