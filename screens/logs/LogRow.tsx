import {
  formatRelativeDate,
  formatTemperature,
  formatTime,
  getLocalDate,
  getSingleReading,
  PENDING_PHOTO_LABEL,
  type LogEntry,
} from '@sidetowel/shared';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { CATEGORY_ICONS } from '../../components/domain-icons';
import { Icon } from '../../components/Icon';
import { ChartLineIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RunFlagBadges } from '../../components/RunFlagBadges';
import { getTaskTitle } from '../../components/tasks/task-text';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import type { Tone } from '../../theme/tones';

function getEntryTone({ outOfRange, skipped }: LogEntry): Tone {
  if (outOfRange) return 'danger';
  return skipped ? 'warn' : 'brand';
}

/** Always names the day, since a bare time would read as the day of the row's section. */
function formatReceivedTime({ receivedAt, timeZone }: LogEntry, now: number): string {
  const dateText = formatRelativeDate(
    getLocalDate(receivedAt, timeZone),
    getLocalDate(now, timeZone),
  );
  return `Received ${dateText}, ${formatTime(receivedAt, timeZone)}`;
}

interface ChartButtonProps {
  entry: LogEntry;
  itemId: string;
  fahrenheit: number;
}

function ChartButton({ entry, itemId, fahrenheit }: ChartButtonProps) {
  const navigation = useAppNavigation();
  const readingText = formatTemperature(fahrenheit, useUser().tempUnit);
  return (
    <Pressable
      role="button"
      aria-label={`${readingText}, open chart`}
      onPress={() => navigation.navigate('ReadingChart', { runId: entry.id, itemId })}
      className="min-h-target items-end justify-center rounded-input px-3 active:bg-flour"
    >
      <Typography variant="value" color={entry.outOfRange ? 'danger' : 'iron'}>
        {readingText}
      </Typography>
      <Icon icon={ChartLineIcon} color="steel" size="small" />
    </Pressable>
  );
}

interface LogRowProps {
  entry: LogEntry;
  showsLocation: boolean;
  now: number;
}

export const LogRow = memo(function LogRow({ entry, showsLocation, now }: LogRowProps) {
  const navigation = useAppNavigation();
  const fahrenheit = getSingleReading(entry.answers);
  const itemId = entry.answers.find(answer => typeof answer.value === 'number')?.itemId;

  return (
    <ListRow
      title={getTaskTitle(entry)}
      titleLineCount={2}
      subtitle={joinDetails(
        showsLocation && entry.locationName,
        entry.authorName,
        formatTime(entry.submittedAt, entry.timeZone),
        entry.syncedLate && formatReceivedTime(entry, now),
        entry.pendingPhotoIds.length > 0 && PENDING_PHOTO_LABEL,
      )}
      icon={CATEGORY_ICONS[entry.category]}
      tone={getEntryTone(entry)}
      onPress={() => navigation.navigate('RunRecord', { runId: entry.id })}
      accessory={
        fahrenheit !== null &&
        itemId !== undefined && (
          <ChartButton entry={entry} itemId={itemId} fahrenheit={fahrenheit} />
        )
      }
    >
      <RunFlagBadges run={entry} />
    </ListRow>
  );
});
