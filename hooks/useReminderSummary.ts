import type { ReminderSummary } from '@sidetowel/shared';
import { remindersApi } from '../store/endpoints/reminders';
import { useAppSelector } from './useStore';

const selectSummaryQuery = remindersApi.endpoints.getReminderSummary.select();

/** Reads the summary that `ReminderListener` keeps current. It sends no request of its own. */
export function useReminderSummary(): ReminderSummary | undefined {
  return useAppSelector(state => selectSummaryQuery(state).data);
}
