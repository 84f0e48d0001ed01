import { Injectable, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import type { Role } from '@sidetowel/shared';
import { NotAllowedException } from '../common/exceptions';
import { ALLOWED_ROLES_KEY, getRequestActor, IS_PUBLIC_KEY } from './decorators';

@Injectable()
export class SessionGuard extends AuthGuard('bearer') {
  constructor(private readonly reflector: Reflector) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean | undefined>(IS_PUBLIC_KEY, targets)) return true;

    // Throws a 401 unless the request has a valid session.
    await super.canActivate(context);

    const roles = this.reflector.getAllAndOverride<Role[] | undefined>(ALLOWED_ROLES_KEY, targets);
    if (roles && !roles.includes(getRequestActor(context).role)) throw new NotAllowedException();
    return true;
  }
}
