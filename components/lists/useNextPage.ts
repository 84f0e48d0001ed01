import { useEffect, useState } from 'react';
import type { QueryResult } from '../QueryFallback';

export interface PagedQueryResult extends QueryResult {
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
}

/**
 * Returns a list's `onEndReached` handler. A list reports its end only once, so the request is
 * remembered until a refetch that is under way has finished.
 */
export function useNextPage(query: PagedQueryResult, rowCount: number): () => void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number>();
  const needsNextPage = rowCountAtEnd === rowCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) fetchNextPage?.();
  }, [needsNextPage, fetchNextPage]);

  return () => setRowCountAtEnd(rowCount);
}
