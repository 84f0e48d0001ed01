import { z } from 'zod';
import { attachmentIdListSchema, type Attachment } from '../attachments/attachment';
import { createTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common';
import { MAX_TEMPLATE_ITEMS, type Category, type TemplateItem } from '../templates';
import { instantSchema, type CalendarDate } from '../time';
import { answerInputSchema, type Answer } from './answers';

/**
 * What a run did to its task. `counted` completed it and `correction` amends a completed task. The
 * others are kept in the logs and change nothing.
 */
export type RunOutcome = 'counted' | 'correction' | 'duplicate' | 'too_early' | 'after_miss';

export const submitRunSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  templateVersion: z.int32().min(1),
  submittedAt: instantSchema,
  /** The phone's clock at the moment of sending, from which the server detects skew. */
  sentAt: instantSchema.optional(),
  answers: z
    .array(answerInputSchema)
    .max(MAX_TEMPLATE_ITEMS, `Send ${MAX_TEMPLATE_ITEMS} answers at most`),
  /** Photos, videos and files that belong to the run as a whole. */
  attachmentIds: attachmentIdListSchema.optional(),
  correctsRunId: idSchema.nullish(),
  reason: createTextSchema(MAX_NOTE_LENGTH).nullish(),
});
export type SubmitRunInput = z.output<typeof submitRunSchema>;

export interface RunFlags {
  outOfRange: boolean;
  /** An item was answered "Couldn't do this". */
  skipped: boolean;
  late: boolean;
  syncedLate: boolean;
  clockAdjusted: boolean;
  /** A later run corrects this one. */
  corrected: boolean;
}

/** A stored run: the acknowledgement of `POST /task-runs`. */
export interface Run extends RunFlags {
  id: string;
  taskId: string;
  templateId: string;
  templateVersion: number;
  locationId: string;
  authorId: string;
  submittedAt: string;
  receivedAt: string;
  outcome: RunOutcome;
  answers: Answer[];
  correctsRunId: string | null;
  reason: string | null;
}

/** A run with the names and times that a list row shows. */
export interface RunSummary extends Run {
  title: string;
  category: Category;
  locationName: string;
  equipmentId: string | null;
  equipmentName: string | null;
  authorName: string;
  timeZone: string;
  dueDate: CalendarDate;
  dueAt: string;
}

export interface RunRecord extends RunSummary {
  /** The items of the version that the author saw. */
  items: TemplateItem[];
  /** The files of photo answers and of the run as a whole. */
  attachments: Attachment[];
  /** The task's other runs, oldest first. */
  otherRuns: RunSummary[];
}

export function listRunAttachmentIds(
  run: Pick<SubmitRunInput, 'answers' | 'attachmentIds'>,
): string[] {
  const answerIds = run.answers.flatMap(answer => answer.attachmentId ?? []);
  return [...new Set([...answerIds, ...(run.attachmentIds ?? [])])];
}
