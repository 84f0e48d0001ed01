import { formatDateTime } from '@sidetowel/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CloudCheckIcon, CloudOffIcon } from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { BadgeLine, joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { StatusMessage } from '../../components/StatusMessage';
import { SyncBadge } from '../../components/tasks/SyncBadge';
import { getTaskTitle } from '../../components/tasks/task-text';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useIsOnline, useUnsentRuns } from '../../hooks/useQueuedRuns';
import type { QueuedRun } from '../../services/sync/queued-run';
import { SyncStatusCard } from './SyncStatusCard';

function UnsentRunRow({ queuedRun, children }: { queuedRun: QueuedRun; children?: ReactNode }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const { run, task } = queuedRun;
  const location = useLocations().locationsById.get(task.locationId);
  return (
    <ListRow
      title={getTaskTitle(task)}
      subtitle={joinDetails(location?.name, formatDateTime(run.submittedAt, task.timeZone, now))}
      onPress={() => navigation.navigate('RunRecord', { runId: run.id })}
    >
      {children}
    </ListRow>
  );
}

export function SyncScreen() {
  const isOnline = useIsOnline();
  const unsentRuns = useUnsentRuns();
  // The offline notice explains these, so each needs only a row.
  const offlineRuns = unsentRuns.filter(({ syncState }) => !isOnline && syncState === 'local');
  const otherRuns = unsentRuns.filter(queuedRun => !offlineRuns.includes(queuedRun));

  return (
    <StackScreen title="Sync" subtitle="Runs saved on this phone">
      <ScrollContent>
        {!isOnline && (
          <Notice
            icon={CloudOffIcon}
            message="You are offline. Keep working: runs are saved here and sent when the signal returns."
          />
        )}
        {unsentRuns.length === 0 && (
          <StatusMessage
            icon={CloudCheckIcon}
            tone="safe"
            title="Everything is sent"
            message="A run that you submit without a signal waits here until it is on the server."
          />
        )}
        {otherRuns.map(queuedRun => (
          <SyncStatusCard key={queuedRun.run.id} queuedRun={queuedRun}>
            <View className="-mx-4 -my-2">
              <UnsentRunRow queuedRun={queuedRun} />
            </View>
          </SyncStatusCard>
        ))}
        <RowGroup>
          {offlineRuns.map(queuedRun => (
            <UnsentRunRow key={queuedRun.run.id} queuedRun={queuedRun}>
              <BadgeLine>
                <SyncBadge syncState={queuedRun.syncState} />
              </BadgeLine>
            </UnsentRunRow>
          ))}
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
