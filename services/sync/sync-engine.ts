import type { Run } from '@sidetowel/shared';
import type { ApiClient } from '../api-client';
import { isTransientError, toApiError, type ApiError } from '../api-error';
import { API_PATHS } from '../api-paths';
import type { Device, Unsubscribe } from '../device';
import { QueueStore } from './queue-store';
import type { QueuedRun, RunSubmission } from './queued-run';
import { RetryTracker } from './retry-tracker';
import type { SyncClock } from './sync-clock';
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
  private readonly queue: QueueStore;
  private readonly retries: RetryTracker;
  private readonly inFlight = new Set<SyncRequest>();
  private subscriptions: Unsubscribe[] = [];
  /** One per period online, aborted when that period ends. Null while offline. */
  private connection: AbortController | null = null;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.queue = new QueueStore(options.device, options.authorId);
    this.retries = new RetryTracker(options.clock, () => this.startRequests());
  }

  /** Loads the stored queue and starts sending. Resolves to the ids of the stored runs. */
  async start(): Promise<string[]> {
    const { client, device } = this.options;
    await this.queue.loadRecords();
    const runIds = this.queue.listRecords().map(({ run }) => run.id);
    if (this.isStopped) return runIds;
    this.subscriptions = [
      device.connectivity.subscribe(isOnline => this.handleConnectivity(isOnline)),
      client.successes.subscribe(() => {
        this.retries.makeDue('exhausted');
        this.startRequests();
      }),
    ];
    this.handleChange();
    return runIds;
  }

  stop(): void {
    this.isStopped = true;
    this.retries.reset();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** Resolves once the run is stored on the device, and rejects if it cannot be. */
  async enqueueRun(submission: RunSubmission): Promise<void> {
    await this.queue.addRecord(submission);
    // Deferred, so that the form closes before the lists render the run and its request starts.
    this.options.clock.schedule(() => this.handleChange(), 0);
  }

  /** Tries every waiting or failed request now. Called on reconnect and on foreground. */
  resumeSending(): void {
    this.retries.makeDue('all');
    this.startRequests();
  }

  /** Starts a failed or refused run again with a full set of retries. */
  async retryRun(runId: string): Promise<void> {
    const record = this.queue.findRecord(runId);
    if (!record) return;
    this.retries.reset(listPendingRequests(record).map(request => request.id));
    await this.updateRecord(runId, () => ({ refusals: {} }));
    this.handleChange();
  }

  async discardRun(runId: string): Promise<void> {
    await this.queue.deleteRecord(runId).finally(() => this.handleChange());
  }

  async discardAllRuns(): Promise<void> {
    for (const { run } of this.queue.listRecords()) await this.discardRun(run.id);
  }

  private handleConnectivity(isOnline: boolean): void {
    if (!isOnline) {
      this.connection?.abort();
      this.connection = null;
    } else if (!this.connection) {
      this.connection = new AbortController();
      this.resumeSending();
    }
  }

  private handleChange(): void {
    if (this.isStopped) return;
    this.queue.deleteExpiredRecords(this.options.clock.now());
    this.options.onChange(
      this.queue.listRecords().map(record => toQueuedRun(record, this.retries)),
    );
    this.startRequests();
  }

  private startRequests(): void {
    if (this.isStopped || !this.connection) return;
    const requests = selectNextRequests(this.queue.listRecords(), [...this.inFlight], this.retries);
    for (const request of requests) void this.processRequest(request, this.connection.signal);
  }

  private async processRequest(request: SyncRequest, signal: AbortSignal): Promise<void> {
    this.inFlight.add(request);
    try {
      await this.sendRequest(request, signal);
      this.retries.reset([request.id]);
    } catch (error) {
      // An attempt during which the phone went offline uses no retry.
      if (!signal.aborted) await this.handleFailure(request, toApiError(error));
    }
    this.inFlight.delete(request);
    this.handleChange();
  }

  /**
   * `signal` aborts a run's request, so that a reconnect does not wait for a dead socket to time
   * out. An upload is not aborted, because it can survive a brief loss of signal.
   */
  private async sendRequest(
    { id, record: { run }, file }: SyncRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { client, clock, token } = this.options;
    if (file) {
      await client.uploadFile(file, { token });
      return this.updateRecord(run.id, record => ({
        uploadedFileIds: [...record.uploadedFileIds, id],
      }));
    }
    const { outcome } = await client.sendRequest<Run>({
      method: 'POST',
      url: API_PATHS.runs,
      data: { ...run, sentAt: new Date(clock.now()).toISOString() },
      expectedId: id,
      token,
      signal,
    });
    return this.updateRecord(id, () => ({ receipt: { outcome, acknowledgedAtMs: clock.now() } }));
  }

  private async handleFailure({ id, record }: SyncRequest, error: ApiError): Promise<void> {
    if (this.isStopped) return;
    // After a 401 the queue stays stored for the author's next session.
    if (error.status === 401) return this.stop();
    if (isTransientError(error)) return this.retries.recordFailure(id, error.message);
    this.retries.reset([id]);
    await this.updateRecord(record.run.id, ({ refusals }) => ({
      refusals: { ...refusals, [id]: error },
    }));
  }

  private async updateRecord(...update: Parameters<QueueStore['updateRecord']>): Promise<void> {
    // After a stop, the next session's engine may already be writing this key.
    if (!this.isStopped) await this.queue.updateRecord(...update);
  }
}
