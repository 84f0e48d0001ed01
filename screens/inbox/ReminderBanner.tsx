import {
  createReminderLink,
  describeReminder,
  describeReminderBatch,
  formatTime,
  sortByUrgency,
  type ReminderBatch,
} from '@sidetowel/shared';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { XIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useUser } from '../../hooks/useUser';
import { SHADOWS } from '../../theme/tokens';
import { KIND_APPEARANCES, SEVERITY_TONES } from './reminder-appearance';
import { useOpenReminderLink } from './useOpenReminderLink';

const BANNER_DURATION_MS = 8000;

interface ReminderBannerProps {
  reminders: ReminderBatch;
  onDismiss(): void;
}

export function ReminderBanner({ reminders, onDismiss }: ReminderBannerProps) {
  const { top } = useSafeAreaInsets();
  const openLink = useOpenReminderLink();
  const textOptions = { tempUnit: useUser().tempUnit, formatTime };
  const { title, body } = describeReminderBatch(reminders, textOptions);
  const [mostUrgent] = sortByUrgency(reminders);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timeout = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [title, onDismiss]);

  function openReminders() {
    onDismiss();
    openLink(createReminderLink(reminders));
  }

  return (
    <View className="absolute w-full max-w-column self-center px-2 pt-1" style={{ top }}>
      <View role="status" className="rounded-card bg-surface" style={SHADOWS.floating}>
        <View className="overflow-hidden rounded-card border border-seam">
          <ListRow
            title={title}
            titleLineCount={2}
            icon={KIND_APPEARANCES[mostUrgent.kind].icon}
            tone={SEVERITY_TONES[describeReminder(mostUrgent, textOptions).severity]}
            onPress={openReminders}
            accessory={
              <IconButton icon={XIcon} label="Dismiss" color="steel" onPress={onDismiss} />
            }
          >
            <Typography variant="caption" color="steel" numberOfLines={2}>
              {body}
            </Typography>
          </ListRow>
        </View>
      </View>
    </View>
  );
}
