import { DAY_MS } from '@sidetowel/shared';
import type { Device } from '../device';
import { readAllJson } from '../json-storage';
import { deleteLocalFiles } from '../local-file';
import { isSynced, type QueueRecord } from './queued-run';

/** A synced run is kept this long, so that a stale cached list cannot show its task as undone. */
const SYNCED_RETENTION_MS = 2 * DAY_MS;

const getKeyPrefix = (authorId: string) => `queue/${authorId}/`;
const getKey = ({ authorId, run }: QueueRecord) => getKeyPrefix(authorId) + run.id;

export function isExpired(record: QueueRecord, nowMs: number): boolean {
  return (
    isSynced(record) && nowMs - (record.receipt?.acknowledgedAtMs ?? nowMs) > SYNCED_RETENTION_MS
  );
}

/** One key per run: each write is atomic, and no value approaches the storage's size limit. */
export class QueueStore {
  constructor(private readonly device: Pick<Device, 'storage' | 'files'>) {}

  readRecords(authorId: string): Promise<QueueRecord[]> {
    return readAllJson<QueueRecord>(this.device.storage, getKeyPrefix(authorId));
  }

  writeRecord(record: QueueRecord): Promise<void> {
    return this.device.storage.setItem(getKey(record), JSON.stringify(record));
  }

  /** The key goes first, so that a crash never leaves a record without its files. */
  async deleteRecord(record: QueueRecord): Promise<void> {
    await this.device.storage.removeItem(getKey(record));
    await deleteLocalFiles(this.device.files, record.files);
  }
}
