/** A `SyncClock` whose timers fire only in `advance`. */
export class ManualClock {
  timers = new Set();

  constructor(nowMs) {
    this.nowMs = nowMs;
  }

  now() {
    return this.nowMs;
  }

  schedule(callback, delayMs) {
    const timer = { callback, dueMs: this.nowMs + delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advance(durationMs) {
    this.nowMs += durationMs;
    for (const timer of [...this.timers].filter(({ dueMs }) => dueMs <= this.nowMs)) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }
}
