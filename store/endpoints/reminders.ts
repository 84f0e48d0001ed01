import type {
  MarkRemindersReadInput,
  Page,
  Reminder,
  ReminderFilters,
  ReminderSummary,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import type { AppServices } from '../../services/app-services';
import { api, CURSOR_PAGING } from '../api';

type PushRegistration = 'registered' | 'refused' | 'unavailable';

/** A reminder says whether its task, document or service has since been dealt with. */
const REMINDER_TAGS = ['Reminder', 'Task', 'Run', 'Document', 'Service'] as const;

export const remindersApi = api.injectEndpoints({
  endpoints: build => ({
    listReminders: build.infiniteQuery<Page<Reminder>, ReminderFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: filters, pageParam: cursor }) => ({
        url: API_PATHS.reminders,
        params: { ...filters, cursor },
      }),
      providesTags: REMINDER_TAGS,
    }),
    getReminderSummary: build.query<ReminderSummary, void>({
      query: () => ({ url: API_PATHS.reminderSummary }),
      providesTags: REMINDER_TAGS,
    }),
    markRemindersRead: build.mutation<void, MarkRemindersReadInput>({
      query: data => ({ method: 'POST', url: API_PATHS.markRemindersRead, data }),
      invalidatesTags: ['Reminder'],
    }),
    registerPush: build.mutation<PushRegistration, void>({
      async queryFn(_argument, { extra }, _options, sendRequest) {
        const { pushService } = extra as AppServices;
        if (!pushService) return { data: 'unavailable' };
        const token = await pushService.register();
        const request = { method: 'PUT', url: API_PATHS.pushToken, data: { token } };
        const { error } = await sendRequest(request);
        // A refusal is never an error, because a retry could prompt the user again.
        if (token === null) return { data: 'refused' };
        return error ? { error } : { data: 'registered' };
      },
    }),
  }),
});

export const {
  useListRemindersInfiniteQuery,
  useGetReminderSummaryQuery,
  useMarkRemindersReadMutation,
  useRegisterPushMutation,
} = remindersApi;
