import { z } from 'zod';
import { idSchema, pageQuerySchema, queryBooleanSchema } from '../common';
import type { RunSummary } from '../runs/run';
import { calendarDateSchema } from '../time';

const MAX_LAST_DAYS = 366;

const lastDaysMessage = `Use a whole number from 1 to ${MAX_LAST_DAYS}`;

export const logFiltersSchema = z
  .object({
    locationId: idSchema,
    templateId: idSchema,
    /** Inclusive bounds on the local date on which a run was submitted. */
    from: calendarDateSchema,
    to: calendarDateSchema,
    /** Keeps this many local dates, ending with each location's own today. */
    lastDays: z.coerce
      .number(lastDaysMessage)
      .int(lastDaysMessage)
      .min(1, lastDaysMessage)
      .max(MAX_LAST_DAYS, lastDaysMessage),
    /** True keeps only the runs for which `listRunFlags` returns a flag. */
    flagged: queryBooleanSchema,
  })
  .partial()
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The end date cannot be before the start date',
  });
export type LogFilters = z.output<typeof logFiltersSchema>;

export const logListQuerySchema = logFiltersSchema.safeExtend(pageQuerySchema.shape);
export type LogListQuery = z.output<typeof logListQuerySchema>;

export interface LogEntry extends RunSummary {
  /** The photo answers whose upload has not arrived. */
  pendingPhotoIds: string[];
}

export const PENDING_PHOTO_LABEL = 'Photo not received yet';
