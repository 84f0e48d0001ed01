import { DraftStore } from './drafts/draft-store';
import { toRunSubmission, type RunDraft } from './drafts/run-draft';
import { SyncEngine, type SyncEngineOptions } from './sync/sync-engine';

/** The queue and drafts of the signed-in user, and the hand-over of a run between the two. */
export class SessionServices {
  readonly syncEngine: SyncEngine;
  readonly drafts: DraftStore;

  constructor(options: SyncEngineOptions) {
    this.syncEngine = new SyncEngine(options);
    this.drafts = new DraftStore(options.device, options.authorId);
  }

  async start(): Promise<void> {
    const queuedRunIds = await this.syncEngine.start();
    await this.drafts.loadDrafts(queuedRunIds);
  }

  /** Rejects, and keeps the draft, when the device cannot store the run. */
  async submitDraft(draft: RunDraft, submittedAt: string): Promise<void> {
    await this.syncEngine.enqueueRun(toRunSubmission(draft, submittedAt));
    void this.drafts.deleteSubmittedDraft(draft);
  }

  /** Stops sending, and deletes the user's queue, drafts and their files. */
  async eraseStoredRuns(): Promise<void> {
    this.syncEngine.stop();
    await Promise.all([this.syncEngine.discardAllRuns(), this.drafts.discardAllDrafts()]);
  }
}
