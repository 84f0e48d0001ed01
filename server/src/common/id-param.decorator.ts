import { Param } from '@nestjs/common';
import { idSchema } from '@sidetowel/shared';

/** A path parameter that must be a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
