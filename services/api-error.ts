import type { ErrorResponse } from '@sidetowel/shared';
import { z } from 'zod';

/** A plain object, so that Redux can store it. `status` is null when the API did not answer. */
export interface ApiError extends ErrorResponse {
  status: number | null;
}

export const UNREACHABLE_ERROR: ApiError = {
  status: null,
  message: 'This needs a connection. Check your signal and try again.',
};

const errorResponseSchema = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
const apiErrorSchema = errorResponseSchema.extend({ status: z.number().nullable() });

/** A body of another shape came from a proxy or a Wi-Fi login page, whatever its status. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const response = errorResponseSchema.safeParse(body).data;
  return response ? { ...response, status } : UNREACHABLE_ERROR;
}

/** Normalizes a caught value. */
export function toApiError(error: unknown): ApiError {
  return (
    apiErrorSchema.safeParse(error).data ?? {
      status: null,
      message: 'Something went wrong. Try again.',
    }
  );
}

/** True when sending the same request again can succeed. */
export function isTransientError({ status }: ApiError): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}
