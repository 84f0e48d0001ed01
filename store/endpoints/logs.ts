import type {
  LogEntry,
  LogFilters,
  Page,
  ReadingHistory,
  ReadingHistoryQuery,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api, CURSOR_PAGING } from '../api';

export const logsApi = api.injectEndpoints({
  endpoints: build => ({
    listLogs: build.infiniteQuery<Page<LogEntry>, LogFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: filters, pageParam: cursor }) => ({
        url: API_PATHS.logs,
        params: { ...filters, cursor },
      }),
      providesTags: ['Run', 'Location'],
    }),
    getReadingHistory: build.query<ReadingHistory, ReadingHistoryQuery>({
      query: params => ({ url: API_PATHS.readings, params }),
      providesTags: ['Run'],
    }),
  }),
});

export const { useListLogsInfiniteQuery, useGetReadingHistoryQuery } = logsApi;
