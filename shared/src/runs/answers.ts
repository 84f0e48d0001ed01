import { z } from 'zod';
import { createTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common';
import { findLimitViolation, temperatureSchema } from '../temperature';
import { itemIdSchema, type TemplateItem } from '../templates/template';

const MIN_NOTE_LENGTH = 5;

const SHORT_REASON_MESSAGE = `Give a reason of at least ${MIN_NOTE_LENGTH} characters`;

const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const answerInputSchema = z.object({
  itemId: itemIdSchema,
  /** A boolean for `check`, °F for `temp`, a string for `text`. */
  value: z.union([z.boolean(), z.number(), noteSchema]).nullish(),
  correctiveNote: noteSchema.nullish(),
  /** Why the item could not be done. */
  skipReason: noteSchema.nullish(),
  /** Made by the phone, which uploads the file after the run. */
  attachmentId: idSchema.nullish(),
});
export type AnswerInput = z.output<typeof answerInputSchema>;

/** An answer as the server stores it. */
export interface Answer extends AnswerInput {
  outOfRange: boolean;
}

export interface AnswerError {
  field: Exclude<keyof AnswerInput, 'itemId'>;
  message: string;
}

type AnswerFields = Omit<AnswerInput, 'itemId'>;

function isNoteLongEnough(note: string | null | undefined): boolean {
  return [...(note ?? '').trim()].length >= MIN_NOTE_LENGTH;
}

function canSkipItem(item: TemplateItem): boolean {
  return item.type === 'check' || item.type === 'temp';
}

export function isAnswerOutOfRange(item: TemplateItem, { value }: AnswerFields): boolean {
  return typeof value === 'number' && findLimitViolation(value, item) !== null;
}

function findSkipError(item: TemplateItem, answer: AnswerFields): string | null {
  if (!canSkipItem(item)) return 'Only a checkbox or a temperature can be skipped';
  if (answer.value != null && answer.value !== false) return 'Give an answer or a reason, not both';
  if (!isNoteLongEnough(answer.skipReason)) return SHORT_REASON_MESSAGE;
  return null;
}

function findValueError(item: TemplateItem, { value }: AnswerFields): string | null {
  switch (item.type) {
    case 'check':
      if (value != null && typeof value !== 'boolean') return 'A checkbox takes true or false';
      return item.required && !value ? 'Check this off' : null;
    case 'temp':
      if (value == null) return item.required ? 'Enter a temperature' : null;
      return temperatureSchema.safeParse(value).error?.issues[0]?.message ?? null;
    case 'text':
      if (value != null && typeof value !== 'string') return 'This item takes text';
      return item.required && !value?.trim() ? 'Enter an answer' : null;
    case 'photo':
      return value == null ? null : 'A photo item takes an attachment, not a value';
  }
}

/** The one rule by which the phone and the server both validate an answer. */
export function findAnswerError(item: TemplateItem, answer: AnswerFields = {}): AnswerError | null {
  if (answer.skipReason != null) {
    const message = findSkipError(item, answer);
    return message ? { field: 'skipReason', message } : null;
  }
  const message = findValueError(item, answer);
  if (message) return { field: 'value', message };
  if (item.type === 'photo' && item.required && !answer.attachmentId) {
    return { field: 'attachmentId', message: 'Add a photo' };
  }
  if (isAnswerOutOfRange(item, answer) && !isNoteLongEnough(answer.correctiveNote)) {
    return {
      field: 'correctiveNote',
      message: answer.correctiveNote?.trim()
        ? `Add a corrective action of at least ${MIN_NOTE_LENGTH} characters`
        : 'Add a corrective action',
    };
  }
  return null;
}

/** The temperature in °F of a run that has exactly one, otherwise null. */
export function getSingleReading(answers: AnswerInput[]): number | null {
  const readings = answers.flatMap(({ value }) => (typeof value === 'number' ? [value] : []));
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

export function findCorrectionReasonError(reason: string | null | undefined): string | null {
  return isNoteLongEnough(reason) ? null : SHORT_REASON_MESSAGE;
}
