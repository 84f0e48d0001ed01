import type { Unsubscribe } from '../device';

export interface SyncClock {
  now(): number;
  /** Calls `callback` after `delayMs`, and returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: SyncClock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
