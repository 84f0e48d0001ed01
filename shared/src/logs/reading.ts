import { z } from 'zod';
import { idSchema } from '../common';
import type { RunSummary } from '../runs/run';
import { itemIdSchema, type TemplateItem } from '../templates/template';
import type { CalendarDate } from '../time';

export const READING_HISTORY_DAYS = 30;

type RunFields = Pick<
  RunSummary,
  'submittedAt' | 'timeZone' | 'locationName' | 'equipmentName' | 'authorName' | 'corrected'
>;

/** One temperature answer, with the label and limits that its author saw. */
export interface Reading extends RunFields, Pick<TemplateItem, 'label' | 'minTemp' | 'maxTemp'> {
  runId: string;
  itemId: string;
  /** °F. */
  value: number;
  outOfRange: boolean;
  correctiveNote: string | null;
}

export const readingHistoryQuerySchema = z.object({ runId: idSchema, itemId: itemIdSchema });
export type ReadingHistoryQuery = z.output<typeof readingHistoryQuerySchema>;

/** The readings of one item at one location and piece of equipment, up to the day of a run. */
export interface ReadingHistory {
  from: CalendarDate;
  to: CalendarDate;
  /** The reading that the request named. */
  selectedReading: Reading;
  /** Oldest first. */
  readings: Reading[];
}
