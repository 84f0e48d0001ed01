import { DAY_MS } from '@sidetowel/shared';
import type { Device } from '../device';
import { ignoreFailure } from '../json-storage';
import { deleteLocalFiles, listRemovedFiles } from '../local-file';
import { RecordStore } from '../record-store';
import { isSynced, type QueueRecord, type RunSubmission } from './queued-run';

const QUEUE_FORMAT_VERSION = 1;

/** A synced run is kept this long, so that a stale cached list cannot show its task as undone. */
const SYNCED_RETENTION_MS = 2 * DAY_MS;

/** One author's queue. One key per run, so each write is atomic and stays under the size limit. */
export class QueueStore {
  private readonly records = new Map<string, QueueRecord>();
  private readonly store: RecordStore<QueueRecord>;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'files'>,
    authorId: string,
  ) {
    this.store = new RecordStore(device.storage, `queue/${authorId}/`, QUEUE_FORMAT_VERSION);
  }

  async loadRecords(): Promise<void> {
    for (const record of await this.store.readRecords()) this.records.set(record.run.id, record);
  }

  /** Oldest first. */
  listRecords(): QueueRecord[] {
    return [...this.records.values()].sort(
      (a, b) => Date.parse(a.run.submittedAt) - Date.parse(b.run.submittedAt),
    );
  }

  findRecord(runId: string): QueueRecord | undefined {
    return this.records.get(runId);
  }

  /** Replaces any record with the same run id. Rejects when the device cannot store it. */
  async addRecord(submission: RunSubmission): Promise<void> {
    const { run, files } = submission;
    const record = { ...submission, receipt: null, uploadedFileIds: [], refusals: {} };
    await this.store.writeRecord(run.id, record);
    const removedFiles = listRemovedFiles(this.records.get(run.id)?.files ?? [], files);
    this.records.set(run.id, record);
    void deleteLocalFiles(this.device.files, removedFiles);
  }

  async updateRecord(
    runId: string,
    getChanges: (record: QueueRecord) => Partial<QueueRecord>,
  ): Promise<void> {
    const record = this.records.get(runId);
    if (!record) return;
    const updated = { ...record, ...getChanges(record) };
    this.records.set(runId, updated);
    // If this write fails, the request is repeated after a restart, and the server deduplicates it.
    await ignoreFailure(this.store.writeRecord(runId, updated));
  }

  /** The key goes before the files, so that a crash never leaves a record without them. */
  async deleteRecord(runId: string): Promise<void> {
    const files = this.records.get(runId)?.files ?? [];
    this.records.delete(runId);
    await this.store.deleteRecord(runId);
    await deleteLocalFiles(this.device.files, files);
  }

  deleteExpiredRecords(nowMs: number): void {
    for (const record of this.records.values()) {
      const ageMs = nowMs - (record.receipt?.acknowledgedAtMs ?? nowMs);
      if (isSynced(record) && ageMs > SYNCED_RETENTION_MS)
        void ignoreFailure(this.deleteRecord(record.run.id));
    }
  }
}
