import type { KeyValueStorage } from './device';
import { ignoreFailure, readAllJson } from './json-storage';

/** JSON records under one key prefix, one key each, stamped with a format version. */
export class RecordStore<Value extends object> {
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly formatVersion: number,
  ) {}

  /** A record in another format is left in place for the app version that can read it. */
  async readRecords(): Promise<Value[]> {
    const records = await readAllJson<Value & { formatVersion: unknown }>(
      this.storage,
      this.keyPrefix,
    );
    return records.filter(record => record.formatVersion === this.formatVersion);
  }

  /** Rejects when the device cannot store the record. */
  writeRecord(id: string, value: Value): Promise<void> {
    const json = JSON.stringify({ ...value, formatVersion: this.formatVersion });
    return this.serializeWrite(() => this.storage.setItem(this.keyPrefix + id, json));
  }

  deleteRecord(id: string): Promise<void> {
    return this.serializeWrite(() => this.storage.removeItem(this.keyPrefix + id));
  }

  /** Storage does not order concurrent writes, and an older value must not overwrite a newer one. */
  private serializeWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = ignoreFailure(result);
    return result;
  }
}
