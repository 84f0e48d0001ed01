import { describeReminder, formatTime, type Reminder, type ReminderKind } from '@sidetowel/shared';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { CheckIcon } from '../../components/icons';
import { BadgeLine } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useUser } from '../../hooks/useUser';
import { TONES } from '../../theme/tones';
import { KIND_APPEARANCES, SEVERITY_TONES } from './reminder-appearance';

function getResolvedLabel(kind: ReminderKind): string {
  return kind === 'documentExpiry' ? 'Renewed' : 'Done';
}

export function ReminderRow({ reminder, onPress }: { reminder: Reminder; onPress(): void }) {
  const { tempUnit } = useUser();
  const { kind, isResolved, readAt, createdAt, timeZone } = reminder;
  const text = describeReminder(reminder, { tempUnit, formatTime });
  const tone = isResolved ? 'neutral' : SEVERITY_TONES[text.severity];

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row gap-3 px-4 py-3 active:bg-flour"
    >
      <IconTile icon={KIND_APPEARANCES[kind].icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Typography variant="label" color={TONES[tone].color} className="shrink">
            {text.label}
          </Typography>
          <View className="flex-row items-center gap-2">
            <Typography variant="caption" color="steel">
              {formatTime(createdAt, timeZone)}
            </Typography>
            {readAt === null && (
              <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-stripe" />
            )}
          </View>
        </View>
        <Typography variant={readAt === null ? 'bodyStrong' : 'body'} numberOfLines={3}>
          {text.subject}
        </Typography>
        <Typography variant="caption" color="steel">
          {text.detail}
        </Typography>
        {text.note ? (
          <Typography variant="caption" numberOfLines={2} className="pt-1">
            {text.note}
          </Typography>
        ) : null}
        {isResolved && (
          <BadgeLine>
            <Badge label={getResolvedLabel(kind)} tone="safe" icon={CheckIcon} />
          </BadgeLine>
        )}
      </View>
    </Pressable>
  );
}
