import type { Run } from '@sidetowel/shared';
import type { ApiClient } from '../api-client';
import { isTransientError, toApiError, UNREACHABLE_ERROR, type ApiError } from '../api-error';
import { API_PATHS } from '../api-paths';
import type { Device, Unsubscribe } from '../device';
import { ignoreFailure } from '../json-storage';
import { isExpired, QueueStore } from './queue-store';
import {
  QUEUE_FORMAT_VERSION,
  type QueuedRun,
  type QueueRecord,
  type RunSubmission,
} from './queued-run';
import { RetryTracker, type SyncClock } from './retry-tracker';
import {
  listPendingRequests,
  selectNextRequests,
  toQueuedRun,
  type SyncRequest,
} from './sync-requests';

export interface SyncEngineOptions {
  authorId: string;
  token: string;
  client: Pick<ApiClient, 'sendRequest' | 'uploadFile' | 'successes'>;
  device: Pick<Device, 'storage' | 'files' | 'connectivity'>;
  clock: SyncClock;
  onChange(runs: QueuedRun[]): void;
}

/**
 * The only writer of the queue. An engine serves one session and holds that session's token, so a
 * run can never be sent as someone other than its author.
 */
export class SyncEngine {
  private readonly store: QueueStore;
  private readonly retries: RetryTracker;
  private readonly records = new Map<string, QueueRecord>();
  private readonly inFlight = new Set<SyncRequest>();
  private subscriptions: Unsubscribe[] = [];
  private isOnline = false;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.store = new QueueStore(options.device);
    this.retries = new RetryTracker(options.clock, () => this.startRequests());
  }

  async start(): Promise<void> {
    const { authorId, client, device } = this.options;
    for (const record of await this.store.readRecords(authorId))
      this.records.set(record.run.id, record);
    if (this.isStopped) return;
    this.subscriptions = [
      device.connectivity.subscribe(isOnline => {
        const hasReconnected = isOnline && !this.isOnline;
        this.isOnline = isOnline;
        if (hasReconnected) this.resumeSending();
      }),
      client.successes.subscribe(() => {
        this.retries.makeDue('exhausted');
        this.startRequests();
      }),
    ];
    this.handleChange();
  }

  stop(): void {
    this.isStopped = true;
    this.retries.reset();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** Resolves once the run is stored on the device, and rejects if it cannot be. */
  async enqueueRun(submission: RunSubmission): Promise<void> {
    const record: QueueRecord = {
      ...submission,
      formatVersion: QUEUE_FORMAT_VERSION,
      authorId: this.options.authorId,
      receipt: null,
      uploadedFileIds: [],
      refusals: {},
    };
    await this.store.writeRecord(record);
    this.records.set(record.run.id, record);
    this.handleChange();
  }

  /** Tries every waiting or failed request now. Called on reconnect and on foreground. */
  resumeSending(): void {
    this.retries.makeDue('all');
    this.startRequests();
  }

  /** Starts a failed or refused run again with a full set of retries. */
  async retryRun(runId: string): Promise<void> {
    await this.updateRecord(runId, record => {
      this.retries.reset(listPendingRequests(record).map(request => request.id));
      return { refusals: {} };
    });
    this.handleChange();
  }

  async discardRun(runId: string): Promise<void> {
    const record = this.records.get(runId);
    if (!record) return;
    await this.store.deleteRecord(record);
    this.records.delete(runId);
    this.handleChange();
  }

  private listRecords(): QueueRecord[] {
    return [...this.records.values()].sort(
      (a, b) => Date.parse(a.run.submittedAt) - Date.parse(b.run.submittedAt),
    );
  }

  private handleChange(): void {
    if (this.isStopped) return;
    for (const record of this.records.values()) {
      if (!isExpired(record, this.options.clock.now())) continue;
      this.records.delete(record.run.id);
      void ignoreFailure(this.store.deleteRecord(record));
    }
    this.options.onChange(this.listRecords().map(record => toQueuedRun(record, this.retries)));
    this.startRequests();
  }

  private startRequests(): void {
    if (this.isStopped || !this.isOnline) return;
    for (const request of selectNextRequests(
      this.listRecords(),
      [...this.inFlight],
      this.retries,
    )) {
      void this.processRequest(request);
    }
  }

  private async processRequest(request: SyncRequest): Promise<void> {
    this.inFlight.add(request);
    try {
      await this.sendRequest(request);
      this.retries.reset([request.id]);
    } catch (error) {
      await this.handleFailure(request, toApiError(error));
    }
    this.inFlight.delete(request);
    this.handleChange();
  }

  private async sendRequest({ id, record: { run }, file }: SyncRequest): Promise<void> {
    const { client, clock, token } = this.options;
    if (file) {
      const attachment = await client.uploadFile(file, { token });
      if (attachment.id !== id) throw UNREACHABLE_ERROR;
      return this.updateRecord(run.id, record => ({
        uploadedFileIds: [...record.uploadedFileIds, id],
      }));
    }
    const data = { ...run, sentAt: new Date(clock.now()).toISOString() };
    const storedRun = await client.sendRequest<Run>({
      method: 'POST',
      url: API_PATHS.runs,
      data,
      token,
    });
    if (storedRun.id !== id) throw UNREACHABLE_ERROR;
    return this.updateRecord(id, () => ({
      receipt: { outcome: storedRun.outcome, acknowledgedAtMs: clock.now() },
    }));
  }

  private async handleFailure(
    { id, record: { run } }: SyncRequest,
    error: ApiError,
  ): Promise<void> {
    if (this.isStopped) return;
    if (error.status === 401) {
      // The queue stays stored for the author's next session.
      this.stop();
    } else if (!isTransientError(error)) {
      this.retries.reset([id]);
      await this.updateRecord(run.id, record => ({
        refusals: { ...record.refusals, [id]: error.message },
      }));
    } else if (this.isOnline) {
      this.retries.recordFailure(id, error.message);
    }
  }

  private async updateRecord(
    runId: string,
    getChanges: (record: QueueRecord) => Partial<QueueRecord>,
  ): Promise<void> {
    const record = this.records.get(runId);
    // After a stop, the next session's engine may already be writing this key.
    if (!record || this.isStopped) return;
    const updated = { ...record, ...getChanges(record) };
    this.records.set(runId, updated);
    // If this write fails, the request is repeated after a restart, and the server deduplicates it.
    await ignoreFailure(this.store.writeRecord(updated));
  }
}
