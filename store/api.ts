import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import { MAX_PAGE_SIZE, type Page } from '@sidetowel/shared';
import type { ApiClient, ApiRequest } from '../services/api-client';
import { toApiError, type ApiError } from '../services/api-error';
import type { AppServices } from '../services/app-services';

/** A query provides the tag of every resource that it reads; a mutation invalidates those it writes. */
const TAG_TYPES = [
  'Profile',
  'Member',
  'Invite',
  'Location',
  'Template',
  'Task',
  'Run',
  'Reminder',
  'Equipment',
  'Service',
  'Document',
  'Vendor',
] as const;

type ApiState = CombinedState<Record<string, never>, (typeof TAG_TYPES)[number], 'api'>;

export const cacheRestored = createAction<ApiState>('cache/restored');

interface QueryRequest extends ApiRequest {
  /** Follows `nextCursor` and returns one array. For bounded lists that are searched on the phone. */
  fetchesAllPages?: boolean;
}

async function fetchAllPages(
  client: ApiClient,
  request: ApiRequest,
  cursor?: string,
): Promise<unknown[]> {
  const params = { ...(request.params as object), limit: MAX_PAGE_SIZE, cursor };
  const { items, nextCursor } = await client.sendRequest<Page<unknown>>({ ...request, params });
  return nextCursor ? [...items, ...(await fetchAllPages(client, request, nextCursor))] : items;
}

const baseQuery: BaseQueryFn<QueryRequest, unknown, ApiError> = async (
  { fetchesAllPages, ...request },
  { extra },
) => {
  const { client } = extra as AppServices;
  try {
    return {
      data: await (fetchesAllPages ? fetchAllPages(client, request) : client.sendRequest(request)),
    };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each area injects its endpoints. Cached data shows at once and is refetched in the background. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  extractRehydrationInfo: action => (cacheRestored.match(action) ? action.payload : undefined),
});

/** The `infiniteQueryOptions` of a list that answers `{ items, nextCursor }`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};
