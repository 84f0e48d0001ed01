import { useNavigation } from '@react-navigation/native';
import { INBOX_LINK_PATH, isReminderBatch } from '@sidetowel/shared';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useGetReminderSummaryQuery } from '../../store/endpoints/reminders';
import { ReminderBanner } from './ReminderBanner';
import { useBannerReminders } from './useBannerReminders';
import { usePushEvents } from './usePushEvents';

/** Polling keeps the bell and the banner working without push. */
const SUMMARY_POLLING = { pollingInterval: 30_000, skipPollingIfUnfocused: true };

/** Opens the inbox when a reminder mail's button opens the app. */
function useInboxLink(): void {
  const { links } = useServices().device;
  const navigation = useNavigation();
  useEffect(
    () =>
      links.subscribe(url => {
        if (url.endsWith(`://${INBOX_LINK_PATH}`)) navigation.navigate('Inbox');
      }),
    [links, navigation],
  );
}

/** Receives reminders for as long as a user is signed in, and draws the banner over any screen. */
export function ReminderListener() {
  useGetReminderSummaryQuery(undefined, SUMMARY_POLLING);
  usePushEvents();
  useInboxLink();
  const { reminders, dismissBanner } = useBannerReminders();

  if (!isReminderBatch(reminders)) return null;
  return <ReminderBanner reminders={reminders} onDismiss={dismissBanner} />;
}
