import { skipToken } from '@reduxjs/toolkit/query';
import { canManage, type Task } from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { RotateCcwIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { ScreenFooter } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/scrolling';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { getUsableData, QueryFallback, type QueryResult } from '../../components/QueryFallback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { usePolling } from '../../hooks/usePolling';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';
import { useGetRunRecordQuery } from '../../store/endpoints/tasks';
import { SyncStatusCard } from '../sync/SyncStatusCard';
import { TaskFrame } from '../task-run/TaskFrame';
import { AuthorRow } from './AuthorRow';
import { LocalRun } from './LocalRun';
import { StoredRun } from './StoredRun';

/** Photos arrive after their run, and a correction can arrive at any time. */
const RECORD_POLL_INTERVAL_MS = 15_000;

/** Until the record has loaded, the cached `task` still says who completed it and when. */
function RecordFallback({ task, query }: { task?: Task; query: QueryResult }) {
  return (
    <>
      {task?.completedAt && task.completedByName ? (
        <RowGroup>
          <AuthorRow
            run={{
              authorName: task.completedByName,
              submittedAt: task.completedAt,
              timeZone: task.timeZone,
            }}
          />
        </RowGroup>
      ) : null}
      <QueryFallback query={query} />
    </>
  );
}

/** A run's record from the server, or from this phone's queue until the server has it. */
export function RunRecordView({ runId, task }: { runId: string; task?: Task }) {
  const navigation = useAppNavigation();
  const user = useUser();
  const queuedRuns = useQueuedRuns();
  const queuedRun = queuedRuns.find(({ run }) => run.id === runId);
  const isOnServer = !queuedRun || queuedRun.receipt !== null;
  const query = useGetRunRecordQuery(
    isOnServer ? runId : skipToken,
    usePolling(RECORD_POLL_INTERVAL_MS),
  );
  const record = getUsableData(query);
  const taskSummary = record ?? queuedRun?.task ?? task;
  if (!taskSummary) return <FallbackScreen title="Run" query={query} />;

  const knownRuns = [...(record?.otherRuns ?? []), ...queuedRuns.map(({ run }) => run)];
  const correction = knownRuns.find(run => run.correctsRunId === runId);
  const isCorrectable =
    !correction && (record?.outcome === 'counted' || record?.outcome === 'correction');

  function renderRun() {
    if (record) return <StoredRun record={record} localFiles={queuedRun?.files ?? []} />;
    if (queuedRun) return <LocalRun queuedRun={queuedRun} />;
    return <RecordFallback task={task} query={query} />;
  }

  return (
    <TaskFrame task={taskSummary} query={queuedRun ? undefined : query}>
      <ScrollContent query={isOnServer ? query : undefined}>
        {queuedRun && queuedRun.syncState !== 'synced' && (
          <SyncStatusCard queuedRun={queuedRun} onDiscarded={navigation.goBack} />
        )}
        {correction && (
          <Notice
            tone="brand"
            message="A correction replaces these answers."
            action={{
              label: 'See the correction',
              onPress: () => navigation.push('RunRecord', { runId: correction.id }),
            }}
          />
        )}
        {renderRun()}
      </ScrollContent>
      {isCorrectable && canManage(user) && (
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
