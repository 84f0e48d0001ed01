import type { TaskFilters } from '../tasks/task-schemas';
import { getTaskStatus, type TaskStatusFields } from '../tasks/task-status';
import { toEpochMs } from '../time';

/** Each task that is no longer pending has exactly one of these. */
export const COMPLIANCE_RESULTS = ['onTime', 'late', 'overdue', 'missed'] as const;
type ComplianceResult = (typeof COMPLIANCE_RESULTS)[number];

/** Properties of done tasks. They are reported beside the percentage and never lower it. */
export const COMPLIANCE_FLAGS = ['outOfRange', 'skipped', 'syncedLate'] as const;
type ComplianceFlag = (typeof COMPLIANCE_FLAGS)[number];

export type ComplianceCounts = Record<ComplianceResult | ComplianceFlag, number>;

/** The filter that lists the tasks behind each count. */
export const COMPLIANCE_COUNT_FILTERS: Record<keyof ComplianceCounts, TaskFilters> = {
  onTime: { flag: 'on_time' },
  late: { flag: 'late' },
  overdue: { group: 'overdue' },
  missed: { group: 'missed' },
  outOfRange: { flag: 'out_of_range' },
  skipped: { flag: 'skipped' },
  syncedLate: { flag: 'synced_late' },
};

export function createComplianceCounts(
  getCount: (name: keyof ComplianceCounts) => number,
): ComplianceCounts {
  const entries = [...COMPLIANCE_RESULTS, ...COMPLIANCE_FLAGS].map(name => [name, getCount(name)]);
  return Object.fromEntries(entries) as ComplianceCounts;
}

/** Pools counts. Percentages are never averaged, since locations differ in size. */
export function sumComplianceCounts(countsList: ComplianceCounts[]): ComplianceCounts {
  return createComplianceCounts(name => countsList.reduce((sum, counts) => sum + counts[name], 0));
}

/** What one task adds to the counts of the period in which it is due. */
export function getTaskComplianceCounts(
  task: TaskStatusFields & Partial<Record<ComplianceFlag, boolean>>,
  now: number,
): ComplianceCounts {
  const status = getTaskStatus(task, now);
  if (task.completedAt === null) return createComplianceCounts(name => Number(name === status));
  const late = toEpochMs(task.completedAt) > toEpochMs(task.overdueAt);
  const properties = { ...task, late, onTime: !late, overdue: false, missed: false };
  return createComplianceCounts(name => Number(properties[name] ?? false));
}

export function getDoneCount({ onTime, late }: ComplianceCounts): number {
  return onTime + late;
}

function getNotDoneCount({ overdue, missed }: ComplianceCounts): number {
  return overdue + missed;
}

/** The denominator of the percentage. Pending tasks are not part of it. */
export function getDueCount(counts: ComplianceCounts): number {
  return getDoneCount(counts) + getNotDoneCount(counts);
}

/** A whole percentage that is 100 only when nothing is overdue or missed. Null without tasks. */
export function getCompliancePercent(counts: ComplianceCounts): number | null {
  if (getDueCount(counts) === 0) return null;
  if (getNotDoneCount(counts) === 0) return 100;
  return Math.min(99, Math.round((100 * getDoneCount(counts)) / getDueCount(counts)));
}

export interface LocationCompliance {
  id: string;
  name: string;
  counts: ComplianceCounts;
}

function getFailureRate(counts: ComplianceCounts): number {
  return getDueCount(counts) === 0 ? -1 : getNotDoneCount(counts) / getDueCount(counts);
}

/** Sorts the worst first, and locations without tasks last. */
export function rankLocations<Item extends LocationCompliance>(locations: Item[]): Item[] {
  return [...locations].sort(
    (a, b) =>
      getFailureRate(b.counts) - getFailureRate(a.counts) ||
      getNotDoneCount(b.counts) - getNotDoneCount(a.counts) ||
      a.name.localeCompare(b.name),
  );
}
