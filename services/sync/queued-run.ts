import type { RunOutcome, SubmitRunInput, TaskDetail } from '@sidetowel/shared';
import type { ApiError } from '../api-error';
import type { LocalFile } from '../local-file';

export interface RunSubmission {
  run: Omit<SubmitRunInput, 'sentAt'>;
  /** The task as its author saw it, which keeps the run readable without the cache. */
  task: TaskDetail;
  files: LocalFile[];
}

/** The stored form. A change to it needs a new `formatVersion` and a migration in `QueueStore`. */
export interface QueueRecord extends RunSubmission {
  /** Set once the server has acknowledged the run. */
  receipt: { outcome: RunOutcome; acknowledgedAtMs: number } | null;
  uploadedFileIds: string[];
  /** The server's reason for each refusal, by run id or file id. */
  refusals: Record<string, ApiError>;
}

/** `failed` has used up its retries; `refused` was rejected by the server and is not retried. */
export type SyncState = 'local' | 'failed' | 'refused' | 'synced';

export interface QueuedRun extends QueueRecord {
  syncState: SyncState;
  /** Why the run is refused, or why its last attempt failed. */
  errorMessage: string | null;
}

export function listPendingFiles({ files, uploadedFileIds }: QueueRecord): LocalFile[] {
  return files.filter(file => !uploadedFileIds.includes(file.id));
}

export function isSynced(record: QueueRecord): boolean {
  return record.receipt !== null && listPendingFiles(record).length === 0;
}
