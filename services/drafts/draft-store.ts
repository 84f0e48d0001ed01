import { DAY_MS } from '@sidetowel/shared';
import type { Device } from '../device';
import { ignoreFailure } from '../json-storage';
import { deleteLocalFiles, listRemovedFiles } from '../local-file';
import { RecordStore } from '../record-store';
import { listDraftFiles, type RunDraft } from './run-draft';

const DRAFT_FORMAT_VERSION = 1;
const DRAFT_RETENTION_MS = 30 * DAY_MS;

interface DraftRecord {
  savedAtMs: number;
  draft: RunDraft;
}

/** A task has one draft, and so has the correction of each run. */
function getDraftId({ correctsRunId, task }: RunDraft): string {
  return correctsRunId ?? task.id;
}

/** One author's unsubmitted runs. Reads are synchronous, so that a form opens without waiting. */
export class DraftStore {
  private readonly drafts = new Map<string, RunDraft>();
  private readonly store: RecordStore<DraftRecord>;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'files'>,
    authorId: string,
  ) {
    this.store = new RecordStore(device.storage, `draft/${authorId}/`, DRAFT_FORMAT_VERSION);
  }

  /** `queuedRunIds` identifies drafts that were submitted just before the app was killed. */
  async loadDrafts(queuedRunIds: string[]): Promise<void> {
    for (const { draft, savedAtMs } of await this.store.readRecords()) {
      if (queuedRunIds.includes(draft.runId)) await this.deleteSubmittedDraft(draft);
      else if (Date.now() - savedAtMs > DRAFT_RETENTION_MS)
        await ignoreFailure(this.discardDraft(draft));
      else this.drafts.set(getDraftId(draft), draft);
    }
  }

  findDraft(taskId: string, correctsRunId: string | null = null): RunDraft | undefined {
    return this.drafts.get(correctsRunId ?? taskId);
  }

  /** Rejects when the device cannot store the draft. Deletes the files that it no longer uses. */
  async saveDraft(draft: RunDraft): Promise<void> {
    const id = getDraftId(draft);
    const previous = this.drafts.get(id) ?? draft;
    this.drafts.set(id, draft);
    await this.store.writeRecord(id, { savedAtMs: Date.now(), draft });
    const removedFiles = listRemovedFiles(listDraftFiles(previous), listDraftFiles(draft));
    await deleteLocalFiles(this.device.files, removedFiles);
  }

  /** Keeps the draft's files, which now belong to the queued run. */
  deleteSubmittedDraft(draft: RunDraft): Promise<void> {
    return ignoreFailure(this.deleteRecord(draft));
  }

  async discardDraft(draft: RunDraft): Promise<void> {
    await this.deleteRecord(draft);
    await deleteLocalFiles(this.device.files, listDraftFiles(draft));
  }

  async discardAllDrafts(): Promise<void> {
    for (const draft of [...this.drafts.values()]) await this.discardDraft(draft);
  }

  private deleteRecord(draft: RunDraft): Promise<void> {
    this.drafts.delete(getDraftId(draft));
    return this.store.deleteRecord(getDraftId(draft));
  }
}
