import type { LocalFile } from '../local-file';
import { isSynced, listPendingFiles, type QueuedRun, type QueueRecord } from './queued-run';
import type { RetryTracker } from './retry-tracker';

/** One request that a record still needs: its run, or one of its files. */
export interface SyncRequest {
  /** The run id or the file id. The server's reply must carry it. */
  id: string;
  record: QueueRecord;
  file?: LocalFile;
}

// Separate limits, so that a slow upload never delays a run. Together they stay below Android's
// five connections per host.
const MAX_CONCURRENT_RUNS = 3;
const MAX_CONCURRENT_UPLOADS = 1;

/** Files wait for their run's acknowledgement. */
export function listPendingRequests(record: QueueRecord): SyncRequest[] {
  if (!record.receipt) return [{ id: record.run.id, record }];
  return listPendingFiles(record).map(file => ({ id: file.id, record, file }));
}

/** The requests to start now. Those with fewer failures go first, so a bad one starves no other. */
export function selectNextRequests(
  records: QueueRecord[],
  inFlight: SyncRequest[],
  retries: RetryTracker,
): SyncRequest[] {
  const ready = records
    .flatMap(listPendingRequests)
    .filter(({ id, record }) => !(id in record.refusals) && retries.isDue(id))
    .filter(({ id }) => !inFlight.some(request => request.id === id))
    .sort((a, b) => retries.getFailureCount(a.id) - retries.getFailureCount(b.id));
  const fillLimit = (limit: number, isOfKind: (request: SyncRequest) => boolean) =>
    ready.filter(isOfKind).slice(0, limit - inFlight.filter(isOfKind).length);
  return [
    ...fillLimit(MAX_CONCURRENT_RUNS, ({ file }) => file === undefined),
    ...fillLimit(MAX_CONCURRENT_UPLOADS, ({ file }) => file !== undefined),
  ];
}

export function toQueuedRun(record: QueueRecord, retries: RetryTracker): QueuedRun {
  if (isSynced(record)) return { ...record, syncState: 'synced', errorMessage: null };
  const [refusal] = Object.values(record.refusals);
  if (refusal) return { ...record, syncState: 'refused', errorMessage: refusal.message };
  const ids = listPendingRequests(record).map(request => request.id);
  return {
    ...record,
    syncState: ids.some(id => retries.isExhausted(id)) ? 'failed' : 'local',
    errorMessage: ids.flatMap(id => retries.getMessage(id) ?? [])[0] ?? null,
  };
}
