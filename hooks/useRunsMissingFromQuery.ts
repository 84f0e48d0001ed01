import { useMemo } from 'react';
import type { QueuedRun } from '../services/sync/queued-run';
import { useQueuedRuns } from './useQueuedRuns';

/** The queued runs that the server had not acknowledged when it last answered a query. */
export function useRunsMissingFromQuery({
  fulfilledTimeStamp = 0,
}: {
  fulfilledTimeStamp?: number;
}): QueuedRun[] {
  const queuedRuns = useQueuedRuns();
  return useMemo(
    () =>
      queuedRuns.filter(({ receipt }) => !receipt || receipt.acknowledgedAtMs > fulfilledTimeStamp),
    [queuedRuns, fulfilledTimeStamp],
  );
}
