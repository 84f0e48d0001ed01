import { formatDateTime } from '@sidetowel/shared';
import { CATEGORY_ICONS } from '../../components/domain-icons';
import { BadgeLine, joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SyncBadge } from '../../components/tasks/SyncBadge';
import { getTaskTitle } from '../../components/tasks/task-text';
import { useAppNavigation } from '../../hooks/useNavigation';
import type { QueuedRun } from '../../services/sync/queued-run';

/** Runs that are not in the server's log yet, shown so that they do not look lost. */
export function QueuedRunsSection({ queuedRuns, now }: { queuedRuns: QueuedRun[]; now: number }) {
  const navigation = useAppNavigation();
  if (queuedRuns.length === 0) return null;
  return (
    <>
      <SectionTitle title="On this phone" />
      <RowGroup>
        {[...queuedRuns].reverse().map(({ run, task, syncState }) => (
          <ListRow
            key={run.id}
            title={getTaskTitle(task)}
            titleLineCount={2}
            subtitle={joinDetails('You', formatDateTime(run.submittedAt, task.timeZone, now))}
            icon={CATEGORY_ICONS[task.category]}
            onPress={() => navigation.navigate('RunRecord', { runId: run.id })}
          >
            <BadgeLine>
              <SyncBadge syncState={syncState} />
            </BadgeLine>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
