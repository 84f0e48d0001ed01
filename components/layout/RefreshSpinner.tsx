import type { QueryResult } from '../QueryFallback';
import { Spinner } from '../Spinner';
import { useIsSlow } from './useIsSlow';

/** Shown beside cached data while a slow refetch is under way. */
export function RefreshSpinner({ query }: { query: QueryResult }) {
  const isSlow = useIsSlow(query.isFetching && query.currentData !== undefined);
  return isSlow ? <Spinner label="Refreshing" /> : null;
}
