import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { MINUTE_MS } from '@sidetowel/shared';
import type { KeyValueStorage } from '../services/device';
import { ignoreFailure, listKeys, readAllJson } from '../services/json-storage';
import { api } from './api';

// Persists each query result under its own key, so that every screen once seen opens offline.

const KEY_PREFIX = 'cache/';

/** Raise this when a response changes shape. Older entries are dropped, since they can be refetched. */
const CACHE_FORMAT_VERSION = 1;

const MAX_ENTRIES_PER_ENDPOINT = 25;
const MAX_PERSISTED_PAGES = 6;

/** Unchanged data is written again once per interval, only to keep its stored age accurate. */
const REWRITE_INTERVAL_MS = 10 * MINUTE_MS;

type ApiRootState = { api: ReturnType<typeof api.reducer> };
type Queries = ApiRootState['api']['queries'];
type QueryEntry = NonNullable<Queries[string]>;

interface CacheRecord {
  formatVersion: number;
  cacheKey: string;
  entry: QueryEntry;
}

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

function needsWrite(previous: QueryEntry, entry: QueryEntry): boolean {
  const getIntervalIndex = ({ fulfilledTimeStamp = 0 }: QueryEntry) =>
    Math.floor(fulfilledTimeStamp / REWRITE_INTERVAL_MS);
  return (
    entry.status === QueryStatus.fulfilled &&
    (entry.data !== previous.data || getIntervalIndex(entry) !== getIntervalIndex(previous))
  );
}

export function createQueryCacheMiddleware(
  storage: KeyValueStorage,
): Middleware<object, ApiRootState> {
  return ({ getState }) =>
    next =>
    action => {
      // Invalidation would evict results that no screen is showing. They are kept for offline use,
      // and refetched when a screen next mounts.
      if (api.internalActions.removeQueryResult.match(action)) return action;

      const previous = getState().api.queries;
      const result = next(action);
      const { queries } = getState().api;
      if (queries === previous) return result;

      for (const [cacheKey, entry] of Object.entries(queries)) {
        // An entry without a predecessor has just been restored from storage.
        const previousEntry = previous[cacheKey];
        if (!entry || !previousEntry || !needsWrite(previousEntry, entry)) continue;
        const record = {
          formatVersion: CACHE_FORMAT_VERSION,
          cacheKey,
          entry: { ...entry, data: limitPages(entry.data) },
        };
        void ignoreFailure(storage.setItem(KEY_PREFIX + cacheKey, JSON.stringify(record)));
      }
      return result;
    };
}

/** Reads the newest entries of each endpoint, and deletes the rest. */
export async function readQueryCache(storage: KeyValueStorage): Promise<Queries> {
  const records = await readAllJson<CacheRecord>(storage, KEY_PREFIX);
  records.sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0));

  const queries: Queries = {};
  const countsByEndpoint = new Map<string | undefined, number>();
  for (const { formatVersion, cacheKey, entry } of records) {
    const count = (countsByEndpoint.get(entry.endpointName) ?? 0) + 1;
    countsByEndpoint.set(entry.endpointName, count);
    if (formatVersion === CACHE_FORMAT_VERSION && count <= MAX_ENTRIES_PER_ENDPOINT)
      queries[cacheKey] = entry;
    else void ignoreFailure(storage.removeItem(KEY_PREFIX + cacheKey));
  }
  return queries;
}

export async function clearQueryCache(storage: KeyValueStorage): Promise<void> {
  const keys = await listKeys(storage, KEY_PREFIX);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
