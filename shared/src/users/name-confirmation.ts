import { z } from 'zod';
import {
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
  normalizeSearchText,
  type FieldErrors,
} from '../common';

/** The body of a request that permanently deletes a record. */
export const nameConfirmationSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Type the name to confirm'),
});
export type NameConfirmationInput = z.output<typeof nameConfirmationSchema>;

/** iOS types a curly apostrophe where other keyboards type a straight one. */
function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** Null when `typedName` equals `expectedName`, ignoring case, accents and spacing. */
export function findNameMismatch(typedName: string, expectedName: string): FieldErrors | null {
  if (normalizeName(typedName) === normalizeName(expectedName)) return null;
  return { name: `Type “${expectedName}” to confirm` };
}
