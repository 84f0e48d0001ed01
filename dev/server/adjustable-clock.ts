import type { Clock } from '@sidetowel/server/common/clock';
import { toEpochMs, type Instant } from '@sidetowel/shared';

/** Follows the system clock, except between `set` and `reset`, when it stands still. */
export class AdjustableClock implements Clock {
  private fixedEpochMs: number | null = null;

  now(): Date {
    return new Date(this.fixedEpochMs ?? Date.now());
  }

  set(instant: Instant): void {
    this.fixedEpochMs = toEpochMs(instant);
  }

  advance(durationMs: number): void {
    this.set(this.now().getTime() + durationMs);
  }

  reset(): void {
    this.fixedEpochMs = null;
  }
}
