import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { ErrorResponse } from '@sidetowel/shared';
import type { Response } from 'express';
import { QueryFailedError } from 'typeorm';
import { z } from 'zod';
import { InvalidFieldsException } from './exceptions';

const SQLSTATE_DATA_EXCEPTION_CLASS = '22';
const SQLSTATE_FOREIGN_KEY_VIOLATION = '23503';

/** The shape of the errors that Express middleware raises for a malformed request. */
const middlewareErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function toClientError(error: unknown): (ErrorResponse & { status: number }) | undefined {
  if (error instanceof HttpException) {
    const fields = error instanceof InvalidFieldsException ? error.fields : undefined;
    return { status: error.getStatus(), message: error.message, fields };
  }
  const sqlState = error instanceof QueryFailedError ? String(error.driverError.code) : '';
  // Input that passes a schema can still be invalid for PostgreSQL, such as a cursor's values.
  if (sqlState.startsWith(SQLSTATE_DATA_EXCEPTION_CLASS)) {
    const message = 'The request holds a value that cannot be read';
    return { status: HttpStatus.UNPROCESSABLE_ENTITY, message, fields: {} };
  }
  if (sqlState === SQLSTATE_FOREIGN_KEY_VIOLATION) {
    return { status: HttpStatus.CONFLICT, message: 'Something this refers to was just deleted' };
  }
  return middlewareErrorSchema.safeParse(error).data;
}

/** Gives every error the `{ message, fields }` shape and keeps internal details out of it. */
@Catch()
export class ErrorResponseFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorResponseFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const clientError = toClientError(error);
    if (!clientError) this.logger.error(error);
    else if (error instanceof QueryFailedError) this.logger.warn(error);
    if (response.headersSent) {
      // Closing the connection tells the client that a streamed body is incomplete.
      response.destroy();
      return;
    }
    const { status, ...body } = clientError ?? {
      status: HttpStatus.INTERNAL_SERVER_ERROR,
      message: 'Something went wrong on the server',
    };
    response.status(status).type('json').json(body);
  }
}
