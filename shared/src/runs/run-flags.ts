import type { Run, RunFlags } from './run';

/** In display order, most serious first. */
export const RUN_FLAG_LABELS = {
  outOfRange: 'Out of range',
  skipped: "Couldn't do",
  after_miss: 'Recorded after miss',
  too_early: 'Too early',
  late: 'Late',
  syncedLate: 'Synced late',
  clockAdjusted: 'Clock adjusted',
  duplicate: 'Second entry',
  correction: 'Correction',
  corrected: 'Corrected',
} as const;

/** A boolean of `RunFlags`, or an outcome other than `counted`. */
export type RunFlag = keyof typeof RUN_FLAG_LABELS;

export function listRunFlags(run: RunFlags & Pick<Run, 'outcome'>): RunFlag[] {
  const flags = Object.keys(RUN_FLAG_LABELS) as RunFlag[];
  return flags.filter(flag => flag === run.outcome || run[flag as keyof RunFlags] === true);
}
