import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { SyncBadge } from '../../components/tasks/SyncBadge';
import { Typography } from '../../components/Typography';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useIsOnline } from '../../hooks/useQueuedRuns';
import { useSessionServices } from '../../hooks/useServices';
import { listPendingFiles, type QueuedRun } from '../../services/sync/queued-run';

function describeSyncState(queuedRun: QueuedRun, isOnline: boolean): string {
  const fileCount = listPendingFiles(queuedRun).length;
  const pendingText = queuedRun.receipt
    ? `The answers are sent. ${pluralize('file', fileCount, true)} ${pluralize('is', fileCount)} still on this phone.`
    : 'This run is saved on this phone.';
  if (queuedRun.syncState === 'refused')
    return `${pendingText} Sending has stopped: ${queuedRun.errorMessage}`;
  if (!isOnline) return `${pendingText} Sending starts when you have a signal.`;
  if (queuedRun.syncState === 'failed')
    return `${pendingText} The server did not answer. Sending starts again as soon as it does.`;
  return `${pendingText} ${queuedRun.errorMessage ? 'The server is not answering, so the app keeps trying.' : 'Sending now.'}`;
}

interface SyncStatusCardProps {
  queuedRun: QueuedRun;
  onDiscarded?(): void;
  /** Names the run, where the screen around the card does not. */
  children?: ReactNode;
}

/** Why a run has not synced, and what its author can do about it. */
export function SyncStatusCard({ queuedRun, onDiscarded, children }: SyncStatusCardProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { syncEngine } = useSessionServices();
  const { run, receipt, syncState } = queuedRun;
  const canFix = syncState === 'refused' && !receipt;

  const [discardRun] = useConfirmedAction({
    title: receipt ? 'Discard the unsent files?' : 'Discard this run?',
    message: receipt
      ? 'The answers stay on record without them.'
      : 'It exists only on this phone, so its answers will be lost.',
    confirmLabel: 'Discard',
    successMessage: receipt ? 'Files discarded' : 'Run discarded',
    async action() {
      await syncEngine.discardRun(run.id);
      onDiscarded?.();
    },
  });

  return (
    <Card className="gap-2">
      <View className="flex-row">
        <SyncBadge syncState={syncState} />
      </View>
      {children}
      <Typography color="steel">{describeSyncState(queuedRun, isOnline)}</Typography>
      {syncState !== 'local' && (
        <View className="flex-row flex-wrap gap-3 pt-1">
          {canFix && (
            <ActionButton
              label="Fix"
              size="small"
              onPress={() => navigation.navigate('FixRun', { runId: run.id })}
            />
          )}
          <ActionButton
            label="Retry"
            variant={canFix ? 'secondary' : 'primary'}
            size="small"
            onPress={() => syncEngine.retryRun(run.id)}
          />
          <ActionButton
            label="Discard"
            variant="destructiveText"
            size="small"
            className="ml-auto"
            onPress={discardRun}
          />
        </View>
      )}
    </Card>
  );
}
