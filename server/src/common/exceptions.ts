import {
  ForbiddenException,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import type { FieldErrors } from '@sidetowel/shared';

/** A 422. `message` repeats the first field error for callers that show a single line. */
export class InvalidFieldsException extends UnprocessableEntityException {
  constructor(readonly fields: FieldErrors) {
    super(Object.values(fields)[0]);
  }
}

export class NotAllowedException extends ForbiddenException {
  constructor() {
    super('Not allowed');
  }
}

export class RecordNotFoundException extends NotFoundException {
  constructor() {
    super('Not found');
  }
}
