import { StandardSchemaValidationPipe, type ArgumentMetadata } from '@nestjs/common';
import { toFieldErrors } from '@sidetowel/shared';
import { InvalidFieldsException } from './exceptions';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Deletes the property at `fieldPath` if it is null, and returns whether it did. */
function deleteNullField(input: unknown, fieldPath: string): boolean {
  const keys = fieldPath.split('.');
  const fieldName = keys.pop() ?? '';
  const parent = keys.reduce((value, key) => (isObject(value) ? value[key] : undefined), input);
  if (!isObject(parent) || Array.isArray(parent) || parent[fieldName] !== null) return false;
  return Reflect.deleteProperty(parent, fieldName);
}

/**
 * Validates a parameter against its zod schema. Null in a field that is not nullable is read as an
 * omitted field, because many clients serialize an unset field as null.
 */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ exceptionFactory: issues => new InvalidFieldsException(toFieldErrors(issues)) });
  }

  override async transform<Input>(input: Input, metadata: ArgumentMetadata): Promise<Input> {
    try {
      return await super.transform(input, metadata);
    } catch (error) {
      if (!(error instanceof InvalidFieldsException)) throw error;
      if (metadata.type === 'body' && input === undefined) {
        throw new InvalidFieldsException({ body: 'Send a body of the type application/json' });
      }
      const deletedPaths = Object.keys(error.fields).filter(path => deleteNullField(input, path));
      if (deletedPaths.length === 0) throw error;
      return super.transform(input, metadata);
    }
  }
}
