import type { Clock } from '@sidetowel/server/common/clock';
import { toEpochMs, type Instant } from '@sidetowel/shared';

/** A clock whose time changes only through `set` and `advance`. */
export class AdjustableClock implements Clock {
  constructor(private instant: Instant) {}

  now(): Date {
    return new Date(toEpochMs(this.instant));
  }

  set(instant: Instant): void {
    this.instant = instant;
  }

  advance(durationMs: number): void {
    this.instant = toEpochMs(this.instant) + durationMs;
  }
}
