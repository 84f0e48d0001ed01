import type { z } from 'zod';

/** Messages keyed by dotted field path, such as `items.0.maxTemp`. */
export type FieldErrors = Record<string, string>;

/** The body of every error response. `fields` is present on a 422. */
export interface ErrorResponse {
  message: string;
  fields?: FieldErrors;
}

interface ValidationIssue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
}

/** Keeps the first message of each field. */
export function toFieldErrors(issues: readonly ValidationIssue[]): FieldErrors {
  const messages = new Map<string, string>();
  for (const { path = [], message } of issues) {
    const keys = path.map(segment => String(typeof segment === 'object' ? segment.key : segment));
    const field = keys.join('.');
    if (!messages.has(field)) messages.set(field, message);
  }
  return Object.fromEntries(messages);
}

export function getFieldErrors(schema: z.ZodType, input: unknown): FieldErrors {
  return toFieldErrors(schema.safeParse(input).error?.issues ?? []);
}
