import {
  countDaysBetween,
  createComplianceCounts,
  createTaskCounters,
  getCompliancePercent,
  getLocalDate,
  getTaskComplianceCounts,
  getTaskGroup,
  rankLocations,
  TASK_COUNTER_GROUPS,
  type ComplianceCounts,
  type Dashboard,
  type Task,
} from '@sidetowel/shared';

/** Moves a task from the result that the server counted at `fetchedAtMs` to its completed one. */
function recountTask(counts: ComplianceCounts, task: Task, fetchedAtMs: number): ComplianceCounts {
  const removed = getTaskComplianceCounts({ ...task, completedAt: null }, fetchedAtMs);
  const added = getTaskComplianceCounts(task, fetchedAtMs);
  return createComplianceCounts(name => Math.max(0, counts[name] - removed[name]) + added[name]);
}

/** Updates a dashboard fetched at `fetchedAtMs` for a task that a queued run has completed. */
export function applyCompletedTask(
  dashboard: Dashboard,
  task: Task,
  fetchedAtMs: number,
): Dashboard {
  const previousGroup = getTaskGroup(
    { ...task, completedAt: null },
    fetchedAtMs,
    getLocalDate(fetchedAtMs, task.timeZone),
  );
  const counters = createTaskCounters(name =>
    TASK_COUNTER_GROUPS[name] === previousGroup
      ? Math.max(0, dashboard[name] - 1)
      : dashboard[name],
  );
  const dayOffset = countDaysBetween(getLocalDate(fetchedAtMs, task.timeZone), task.dueDate);
  const dayIndex = dashboard.dailyCounts.length - 1 + dayOffset;
  const isInWindow = dashboard.dailyCounts[dayIndex] !== undefined;
  if (!isInWindow) return { ...dashboard, ...counters };

  const updateCounts = (counts: ComplianceCounts) => recountTask(counts, task, fetchedAtMs);
  const counts = updateCounts(dashboard.counts);
  return {
    ...dashboard,
    ...counters,
    counts,
    compliancePercent: getCompliancePercent(counts),
    dailyCounts: dashboard.dailyCounts.map((dayCounts, index) =>
      index === dayIndex ? updateCounts(dayCounts) : dayCounts,
    ),
    locations: rankLocations(
      dashboard.locations.map(location =>
        location.id === task.locationId
          ? { ...location, counts: updateCounts(location.counts) }
          : location,
      ),
    ),
  };
}
