import { DAY_MS } from '@sidetowel/shared';
import type { Device } from '../device';
import { ignoreFailure, readAllJson } from '../json-storage';
import { deleteLocalFiles } from '../local-file';
import { listDraftFiles, type RunDraft } from './run-draft';

const DRAFT_FORMAT_VERSION = 1;
const DRAFT_RETENTION_MS = 30 * DAY_MS;

interface DraftRecord {
  formatVersion: typeof DRAFT_FORMAT_VERSION;
  savedAtMs: number;
  draft: RunDraft;
}

/** One author's unsubmitted runs. Reads are synchronous, so that a form opens without waiting. */
export class DraftStore {
  private readonly drafts = new Map<string, RunDraft>();
  private readonly keyPrefix: string;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly device: Pick<Device, 'storage' | 'files'>,
    authorId: string,
  ) {
    this.keyPrefix = `draft/${authorId}/`;
  }

  /** `queuedRunIds` identifies drafts that were submitted just before the app was killed. */
  async loadDrafts(queuedRunIds: string[]): Promise<void> {
    for (const { draft, savedAtMs } of await readAllJson<DraftRecord>(
      this.device.storage,
      this.keyPrefix,
    )) {
      if (queuedRunIds.includes(draft.runId)) await this.deleteDraft(draft);
      else if (Date.now() - savedAtMs > DRAFT_RETENTION_MS) await this.deleteDraftAndFiles(draft);
      else this.drafts.set(this.getKey(draft.task.id, draft.correctsRunId), draft);
    }
  }

  findDraft(taskId: string, correctsRunId: string | null = null): RunDraft | undefined {
    return this.drafts.get(this.getKey(taskId, correctsRunId));
  }

  /** Rejects when the device cannot store the draft. */
  saveDraft(draft: RunDraft): Promise<void> {
    const key = this.getKey(draft.task.id, draft.correctsRunId);
    const record: DraftRecord = {
      formatVersion: DRAFT_FORMAT_VERSION,
      savedAtMs: Date.now(),
      draft,
    };
    this.drafts.set(key, draft);
    return this.serializeWrite(() => this.device.storage.setItem(key, JSON.stringify(record)));
  }

  /** Keeps the draft's files, which a submitted run still needs. */
  deleteDraft(draft: RunDraft): Promise<void> {
    const key = this.getKey(draft.task.id, draft.correctsRunId);
    this.drafts.delete(key);
    return ignoreFailure(this.serializeWrite(() => this.device.storage.removeItem(key)));
  }

  private async deleteDraftAndFiles(draft: RunDraft): Promise<void> {
    await this.deleteDraft(draft);
    await deleteLocalFiles(this.device.files, listDraftFiles(draft));
  }

  /** Storage does not order concurrent writes, and an older draft must not overwrite a newer one. */
  private serializeWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = ignoreFailure(result);
    return result;
  }

  private getKey(taskId: string, correctsRunId: string | null): string {
    return this.keyPrefix + (correctsRunId ?? taskId);
  }
}
