import { useMemo } from 'react';
import type { QueuedRun } from '../services/sync/queued-run';
import { useAppSelector } from './useStore';

export function useIsOnline(): boolean {
  return useAppSelector(state => state.sync.isOnline);
}

/** The user's unsent runs and recently synced runs, oldest first. */
export function useQueuedRuns(): QueuedRun[] {
  return useAppSelector(state => state.sync.runs);
}

export function useUnsentRuns(): QueuedRun[] {
  const runs = useQueuedRuns();
  return useMemo(() => runs.filter(run => run.syncState !== 'synced'), [runs]);
}
