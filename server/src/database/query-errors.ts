import { QueryFailedError } from 'typeorm';

const SQLSTATE_UNIQUE_VIOLATION = '23505';

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof QueryFailedError && error.driverError.code === SQLSTATE_UNIQUE_VIOLATION;
}
