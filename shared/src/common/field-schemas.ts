import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 500;
export const MAX_NOTE_LENGTH = 5000;

export const idSchema = z.uuid('This is not a valid id').toLowerCase();

/** A list of ids without duplicates. */
export const idListSchema = z
  .array(idSchema)
  .max(1000, 'Choose 1,000 at most')
  .overwrite(ids => [...new Set(ids)]);

export function getMaxLengthMessage(maxLength: number): string {
  return `Use ${maxLength.toLocaleString('en-US')} characters at most`;
}

/** Trimmed text. NUL and lone surrogates are removed because PostgreSQL cannot store them. */
export function createTextSchema(maxLength: number, missingMessage = 'Enter some text') {
  return z
    .string(missingMessage)
    .overwrite(text => text.replace(/[\0\ud800-\udfff]/gu, ''))
    .trim()
    .max(maxLength, getMaxLengthMessage(maxLength));
}

export function createRequiredTextSchema(maxLength: number, missingMessage: string) {
  return createTextSchema(maxLength, missingMessage).min(1, missingMessage);
}

function getIntegerRangeMessage(min: number, max: number): string {
  return `Use a whole number from ${min} to ${max}`;
}

export function createIntegerSchema(
  min: number,
  max: number,
  message = getIntegerRangeMessage(min, max),
) {
  return z.int(message).min(min, message).max(max, message);
}

/** An integer that a query string carries as text. */
export function createQueryIntegerSchema(min: number, max: number) {
  const message = getIntegerRangeMessage(min, max);
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

/** A boolean that a query string carries as `true` or `false`. */
export const queryBooleanSchema = z.stringbool('Use true or false');
