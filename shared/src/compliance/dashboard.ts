import { z } from 'zod';
import { idSchema } from '../common';
import type { Reading } from '../logs/reading';
import type { CalendarDate } from '../time';
import type { ComplianceCounts, LocationCompliance } from './compliance-rule';

export const DASHBOARD_WINDOW_DAYS = 7;

export const dashboardQuerySchema = z.object({ locationId: idSchema.optional() });
export type DashboardQuery = z.output<typeof dashboardQuerySchema>;

/** The task group that each counter counts. */
export const TASK_COUNTER_GROUPS = {
  overdue: 'overdue',
  dueToday: 'due_today',
  upcoming: 'upcoming',
} as const;
export type TaskCounters = Record<keyof typeof TASK_COUNTER_GROUPS, number>;

export function createTaskCounters(getCount: (name: keyof TaskCounters) => number): TaskCounters {
  return {
    overdue: getCount('overdue'),
    dueToday: getCount('dueToday'),
    upcoming: getCount('upcoming'),
  };
}

export interface Dashboard extends TaskCounters {
  today: CalendarDate;
  /** False while there is neither an active template nor a recent task. */
  hasTasks: boolean;
  expiringDocuments: number;
  expiredDocuments: number;
  compliancePercent: number | null;
  counts: ComplianceCounts;
  /** One entry per day of the window, oldest first. */
  dailyCounts: ComplianceCounts[];
  /** Worst first. A manager gets all of their locations, whichever one was requested. */
  locations: LocationCompliance[];
  /** The latest few, newest first. */
  outOfRangeReadings: Reading[];
}
