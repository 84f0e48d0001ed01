import type { Unsubscribe } from '../device';
import type { SyncClock } from './sync-clock';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];

interface Failure {
  count: number;
  message: string;
  isDue: boolean;
  cancelTimer?: Unsubscribe;
}

/** The backoff state of each request, keyed by run id or file id. Held in memory only. */
export class RetryTracker {
  private readonly failures = new Map<string, Failure>();

  constructor(
    private readonly clock: SyncClock,
    private readonly onDue: () => void,
  ) {}

  isDue(id: string): boolean {
    return this.failures.get(id)?.isDue ?? true;
  }

  isExhausted(id: string): boolean {
    return this.getFailureCount(id) > RETRY_DELAYS_MS.length;
  }

  getFailureCount(id: string): number {
    return this.failures.get(id)?.count ?? 0;
  }

  getMessage(id: string): string | undefined {
    return this.failures.get(id)?.message;
  }

  recordFailure(id: string, message: string): void {
    const failure: Failure = { count: this.getFailureCount(id) + 1, message, isDue: false };
    const delayMs = RETRY_DELAYS_MS[failure.count - 1];
    if (delayMs !== undefined) {
      failure.cancelTimer = this.clock.schedule(() => {
        failure.isDue = true;
        this.onDue();
      }, delayMs);
    }
    this.failures.set(id, failure);
  }

  /** Allows one attempt now, without resetting the failure count. */
  makeDue(selection: 'all' | 'exhausted'): void {
    for (const [id, failure] of this.failures) {
      if (selection === 'exhausted' && !this.isExhausted(id)) continue;
      failure.cancelTimer?.();
      failure.isDue = true;
    }
  }

  reset(ids: Iterable<string> = this.failures.keys()): void {
    for (const id of [...ids]) {
      this.failures.get(id)?.cancelTimer?.();
      this.failures.delete(id);
    }
  }
}
