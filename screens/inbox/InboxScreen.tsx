import { CommonActions } from '@react-navigation/native';
import { REMINDER_RETENTION_DAYS, type Reminder, type ReminderFilters } from '@sidetowel/shared';
import { useMemo, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { BellIcon, CheckCheckIcon, SlidersHorizontalIcon } from '../../components/icons';
import { formatUnreadCount } from '../../components/layout/InboxButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { StatusMessage } from '../../components/StatusMessage';
import { Typography } from '../../components/Typography';
import { useAsyncAction } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { usePolling } from '../../hooks/usePolling';
import { useReminderSummary } from '../../hooks/useReminderSummary';
import {
  useListRemindersInfiniteQuery,
  useMarkRemindersReadMutation,
} from '../../store/endpoints/reminders';
import { groupByDay } from './group-by-day';
import { InboxFilterChips } from './InboxFilterChips';
import { getReminderRoute } from './reminder-route';
import { ReminderRow } from './ReminderRow';

function NoRemindersMessage({ isFiltered, onShowAll }: { isFiltered: boolean; onShowAll(): void }) {
  return isFiltered ? (
    <StatusMessage
      icon={CheckCheckIcon}
      title="You're all caught up"
      message="No reminders match this filter."
      action={{ label: 'Show all reminders', variant: 'secondary', onPress: onShowAll }}
    />
  ) : (
    <StatusMessage
      icon={BellIcon}
      title="No reminders yet"
      message="When a task is due or something needs your attention, it shows up here."
    />
  );
}

export function InboxScreen() {
  const navigation = useAppNavigation();
  const now = useNow();
  const unreadCount = useReminderSummary()?.unreadCount ?? 0;
  const [filters, setFilters] = useState<ReminderFilters>({});
  const query = useListRemindersInfiniteQuery(filters, usePolling());
  const [markRead] = useMarkRemindersReadMutation();
  const pages = query.currentData?.pages;
  const days = useMemo(
    () => groupByDay(pages?.flatMap(page => page.items) ?? [], now),
    [pages, now],
  );

  // Stops at the newest reminder on screen, so that one arriving meanwhile stays unread.
  const [markAllRead] = useAsyncAction(() =>
    markRead({ through: pages?.[0]?.items[0]?.createdAt }).unwrap(),
  );
  const canMarkAllRead = unreadCount > 0 && filters.kind === undefined;
  const sections = days.map((day, index) =>
    index === 0 && canMarkAllRead
      ? { ...day, action: { label: 'Mark all read', onPress: markAllRead } }
      : day,
  );

  function openReminder(reminder: Reminder) {
    const { name, params } = getReminderRoute(reminder, reminder.locationName);
    navigation.dispatch(CommonActions.navigate(name, params));
    if (reminder.readAt === null) void markRead({ ids: [reminder.id] });
  }

  return (
    <StackScreen
      title="Inbox"
      subtitle={unreadCount > 0 ? `${formatUnreadCount(unreadCount)} unread` : undefined}
      query={query}
      headerAction={
        <IconButton
          icon={SlidersHorizontalIcon}
          label="Notification settings"
          isOutlined
          onPress={() => navigation.navigate('ReminderPreferences')}
        />
      }
    >
      <GroupedList
        query={query}
        sections={sections}
        header={<InboxFilterChips filters={filters} onChange={setFilters} />}
        renderItem={reminder => (
          <ReminderRow reminder={reminder} onPress={() => openReminder(reminder)} />
        )}
        emptyMessage={
          <NoRemindersMessage
            isFiltered={Boolean(filters.kind || filters.unread)}
            onShowAll={() => setFilters({})}
          />
        }
        footer={
          days.length > 0 &&
          !query.hasNextPage && (
            <Typography variant="caption" color="steel" className="text-center">
              Reminders are kept for {REMINDER_RETENTION_DAYS} days.
            </Typography>
          )
        }
      />
    </StackScreen>
  );
}
