import { formatDateTime } from '@sidetowel/shared';
import { View } from 'react-native';
import { CloudCheckIcon, CloudOffIcon } from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { StatusMessage } from '../../components/StatusMessage';
import { getTaskTitle } from '../../components/tasks/task-text';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useIsOnline, useUnsentRuns } from '../../hooks/useQueuedRuns';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen() {
  const navigation = useAppNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const unsentRuns = useUnsentRuns();
  const { locationsById } = useLocations();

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
        {unsentRuns.map(queuedRun => {
          const { run, task } = queuedRun;
          return (
            <SyncStatusCard key={run.id} queuedRun={queuedRun}>
              <View className="-mx-4 -my-2">
                <ListRow
                  title={getTaskTitle(task)}
                  subtitle={joinDetails(
                    locationsById.get(task.locationId)?.name,
                    formatDateTime(run.submittedAt, task.timeZone, now),
                  )}
                  onPress={() => navigation.navigate('RunRecord', { runId: run.id })}
                />
              </View>
            </SyncStatusCard>
          );
        })}
      </ScrollContent>
    </StackScreen>
  );
}
