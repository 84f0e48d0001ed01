import { MAX_UNREAD_COUNT } from '@sidetowel/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useReminderSummary } from '../../hooks/useReminderSummary';
import { IconButton } from '../IconButton';
import { BellIcon } from '../icons';
import { Typography } from '../Typography';

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? String(count) : `${MAX_UNREAD_COUNT - 1}+`;
}

export const InboxButton = memo(function InboxButton() {
  const navigation = useAppNavigation();
  const unreadCount = useReminderSummary()?.unreadCount ?? 0;
  const countText = formatUnreadCount(unreadCount);
  return (
    <View>
      <IconButton
        icon={BellIcon}
        label={unreadCount > 0 ? `Inbox, ${countText} unread` : 'Inbox'}
        isOutlined
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1.5 -top-1.5 min-h-6 min-w-6 items-center justify-center rounded-full border-2 border-linen bg-stripe px-1"
        >
          <Typography variant="micro" color="surface" numberOfLines={1}>
            {countText}
          </Typography>
        </View>
      )}
    </View>
  );
});
