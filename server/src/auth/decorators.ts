import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Role } from '@sidetowel/shared';
import type { Actor } from '../scope/actor';

export const IS_PUBLIC_KEY = 'isPublic';
export const ALLOWED_ROLES_KEY = 'allowedRoles';

/** Opts a route out of the global session guard. */
export const Public = () => applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));

export const AllowRoles = (...roles: Role[]) => SetMetadata(ALLOWED_ROLES_KEY, roles);

export function getRequestActor(context: ExecutionContext): Actor {
  return context.switchToHttp().getRequest<{ user: Actor }>().user;
}

export const CurrentActor = createParamDecorator((_, context) => getRequestActor(context));
