import { z } from 'zod';
import { createQueryIntegerSchema, idSchema, pageQuerySchema, queryBooleanSchema } from '../common';
import type { RunSummary } from '../runs/run';
import { calendarDateSchema } from '../time';

const MAX_LAST_DAYS = 366;

export const logFiltersSchema = z
  .object({
    locationId: idSchema,
    templateId: idSchema,
    /** Inclusive bounds on the local date on which a run was submitted. */
    from: calendarDateSchema,
    to: calendarDateSchema,
    /** Keeps this many local dates, ending with each location's own today. */
    lastDays: createQueryIntegerSchema(1, MAX_LAST_DAYS),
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
