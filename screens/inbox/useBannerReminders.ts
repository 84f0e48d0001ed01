import { toEpochMs, type Reminder } from '@sidetowel/shared';
import { useCallback, useState } from 'react';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useReminderSummary } from '../../hooks/useReminderSummary';
import { useUser } from '../../hooks/useUser';
import { useCurrentRouteName } from './useCurrentRouteName';

/** A banner waits while one of these is open, so that it never interrupts a run. */
const RUN_ROUTE_NAMES: (keyof ReactNavigation.RootParamList)[] = ['Task', 'CorrectRun', 'FixRun'];

/** The reminders that the banner announces now, if any. Those from before launch are left out. */
export function useBannerReminders(): { reminders: Reminder[]; dismissBanner(): void } {
  const { notificationPreferences } = useUser();
  const queuedRuns = useQueuedRuns();
  const routeName = useCurrentRouteName();
  const latestReminders = useReminderSummary()?.latest ?? [];
  const latestMs = toEpochMs(latestReminders[0]?.createdAt ?? 0);
  const [dismissedThroughMs, setDismissedThroughMs] = useState(() => Date.now());
  const dismissBanner = useCallback(() => setDismissedThroughMs(latestMs), [latestMs]);

  const isNew = latestMs > dismissedThroughMs;
  if (isNew && routeName === 'Inbox') dismissBanner();
  if (!isNew || RUN_ROUTE_NAMES.some(name => name === routeName))
    return { reminders: [], dismissBanner };

  const submittedTaskIds = new Set(queuedRuns.map(({ run }) => run.taskId));
  const reminders = latestReminders.filter(
    ({ kind, isResolved, subjectId }) =>
      notificationPreferences[kind] && !isResolved && !submittedTaskIds.has(subjectId),
  );
  return { reminders, dismissBanner };
}
