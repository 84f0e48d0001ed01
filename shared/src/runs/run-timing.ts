import { HOUR_MS, MINUTE_MS, toEpochMs, type Instant } from '../time';
import type { RunOutcome } from './run';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const SYNCED_LATE_THRESHOLD_MS = HOUR_MS;

/** How long after a task is missed a run that was submitted in time can still arrive and count. */
const ARRIVAL_DEADLINE_MS = 72 * HOUR_MS;

interface RunTimes {
  submittedAt: Instant;
  sentAt?: Instant;
  receivedAt: Instant;
}

interface TaskWindow {
  earliestOpensAt: Instant;
  overdueAt: Instant;
  missedAt: Instant;
}

interface RunTiming {
  submittedAt: Date;
  /** The outcome by time alone, if no other run has completed the task. */
  outcome: Extract<RunOutcome, 'counted' | 'too_early' | 'after_miss'>;
  late: boolean;
  syncedLate: boolean;
  clockAdjusted: boolean;
}

function getTimingOutcome(
  submittedMs: number,
  receivedMs: number,
  task: TaskWindow,
): RunTiming['outcome'] {
  if (submittedMs < toEpochMs(task.earliestOpensAt) - CLOCK_TOLERANCE_MS) return 'too_early';
  const missedMs = toEpochMs(task.missedAt);
  if (submittedMs >= missedMs || receivedMs > missedMs + ARRIVAL_DEADLINE_MS) return 'after_miss';
  return 'counted';
}

/** Corrects `submittedAt` for the phone's clock skew, then compares it with the task's window. */
export function evaluateRunTiming(run: RunTimes, task: TaskWindow): RunTiming {
  const receivedMs = toEpochMs(run.receivedAt);
  const skewMs = receivedMs - toEpochMs(run.sentAt ?? receivedMs);
  const clockAdjusted = Math.abs(skewMs) > CLOCK_TOLERANCE_MS;
  const submittedMs = Math.min(
    toEpochMs(run.submittedAt) + (clockAdjusted ? skewMs : 0),
    receivedMs,
  );
  return {
    submittedAt: new Date(submittedMs),
    outcome: getTimingOutcome(submittedMs, receivedMs, task),
    late: submittedMs > toEpochMs(task.overdueAt),
    syncedLate: receivedMs - submittedMs > SYNCED_LATE_THRESHOLD_MS,
    clockAdjusted,
  };
}
