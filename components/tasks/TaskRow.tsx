import {
  formatDuration,
  formatTemperature,
  getLocalDate,
  getTaskStatus,
  isTaskOpen,
  RUN_FLAG_LABELS,
  toEpochMs,
  type TaskStatus,
  type TemperatureUnit,
} from '@sidetowel/shared';
import { memo } from 'react';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSessionServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';
import type { WithQueuedRun } from '../../services/sync/apply-queue';
import type { Tone } from '../../theme/tones';
import { ActionButton } from '../ActionButton';
import { Badge } from '../Badge';
import { CATEGORY_ICONS } from '../domain-icons';
import { CheckIcon, TriangleAlertIcon } from '../icons';
import { BadgeLine, joinDetails, ListRow } from '../lists/ListRow';
import { SyncBadge } from './SyncBadge';
import { getTaskTitle, listTaskDetails } from './task-text';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  pending: 'brand',
  done: 'safe',
  overdue: 'danger',
  missed: 'danger',
};

function renderResultBadge({ reading, outOfRange, skipped }: WithQueuedRun, unit: TemperatureUnit) {
  const readingLabel = reading === null ? null : formatTemperature(reading, unit);
  if (outOfRange)
    return (
      <Badge
        tone="danger"
        icon={TriangleAlertIcon}
        label={readingLabel ?? RUN_FLAG_LABELS.outOfRange}
      />
    );
  if (skipped) return <Badge tone="warn" label={RUN_FLAG_LABELS.skipped} />;
  return <Badge tone="safe" label={readingLabel ?? 'Done'} />;
}

function renderBadge(task: WithQueuedRun, now: number, unit: TemperatureUnit) {
  const lateMs = now - toEpochMs(task.dueAt);
  switch (getTaskStatus(task, now)) {
    case 'done':
      return renderResultBadge(task, unit);
    case 'missed':
      return <Badge tone="danger" label="Missed" />;
    case 'overdue':
      return <Badge tone="danger" label={`${formatDuration(lateMs)} late`} />;
    case 'pending': {
      if (lateMs >= 0) return <Badge tone="warn" label="Due now" />;
      const isOpenEarly = isTaskOpen(task, now) && task.dueDate > getLocalDate(now, task.timeZone);
      return isOpenEarly ? <Badge tone="brand" label="Open" /> : undefined;
    }
  }
}

interface TaskRowProps {
  task: WithQueuedRun;
  now: number;
  /** Given in a list that spans locations. */
  locationName?: string;
}

export const TaskRow = memo(function TaskRow({ task, now, locationName }: TaskRowProps) {
  const navigation = useAppNavigation();
  const user = useUser();
  const { syncEngine } = useSessionServices();
  const { queuedRun, completedAt } = task;
  const hasFailed = queuedRun?.syncState === 'failed';
  const syncBadge = queuedRun && queuedRun.syncState !== 'synced' && (
    <SyncBadge syncState={queuedRun.syncState} />
  );
  const badge = renderBadge(task, now, user.tempUnit);
  const hasWideBadge = task.skipped || (task.outOfRange && task.reading === null);
  const needsBadgeLine = Boolean(syncBadge) || hasWideBadge;

  return (
    <ListRow
      title={getTaskTitle(task)}
      titleLineCount={2}
      subtitle={joinDetails(
        locationName,
        ...listTaskDetails(task, user.id, now),
        queuedRun?.syncState === 'synced' && 'Synced',
      )}
      icon={completedAt ? CheckIcon : CATEGORY_ICONS[task.category]}
      tone={STATUS_TONES[getTaskStatus(task, now)]}
      badge={!needsBadgeLine && badge}
      accessory={
        hasFailed && (
          <ActionButton
            label="Retry"
            variant="text"
            size="small"
            className="mx-2"
            onPress={() => syncEngine.retryRun(queuedRun.run.id)}
          />
        )
      }
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    >
      {needsBadgeLine && (
        <BadgeLine>
          {syncBadge}
          {badge}
        </BadgeLine>
      )}
    </ListRow>
  );
});
