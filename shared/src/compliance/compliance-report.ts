import { z } from 'zod';
import type { Reading } from '../logs/reading';
import type { Category } from '../templates/category';
import type { CalendarDate } from '../time';
import type { ComplianceCounts, LocationCompliance } from './compliance-rule';
import { DASHBOARD_WINDOW_DAYS, dashboardQuerySchema } from './dashboard';
import type { DayRange } from './day-range';

export const COMPLIANCE_WINDOW_DAYS = [7, 30, 90] as const;

const daysMessage = 'Use 7, 30 or 90';

export const complianceQuerySchema = dashboardQuerySchema.extend({
  days: z.coerce
    .number(daysMessage)
    .pipe(z.literal(COMPLIANCE_WINDOW_DAYS, daysMessage))
    .default(DASHBOARD_WINDOW_DAYS),
});
export type ComplianceQuery = z.output<typeof complianceQuerySchema>;

export interface LocationTrend extends LocationCompliance {
  /** One percentage per period of the report. */
  periodPercents: (number | null)[];
}

/** The counts cover only `locationIds`, the locations that missed the template at least once. */
export interface MissedTemplate {
  id: string;
  title: string;
  category: Category;
  locationIds: string[];
  missedCount: number;
  dueCount: number;
}

export interface ComplianceReport {
  today: CalendarDate;
  compliancePercent: number | null;
  counts: ComplianceCounts;
  /** The window of the same length just before this one. */
  previousCounts: ComplianceCounts;
  periods: DayRange[];
  /** Worst first. */
  locations: LocationTrend[];
  mostMissed: MissedTemplate[];
  /** The latest few, newest first. */
  outOfRangeReadings: Reading[];
}
