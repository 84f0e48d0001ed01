import { applyDecorators, UseGuards } from '@nestjs/common';
import { SkipThrottle, Throttle, ThrottlerGuard } from '@nestjs/throttler';
import { emailSchema, toFieldErrors } from '@sidetowel/shared';
import { z } from 'zod';
import { InvalidFieldsException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { ACCOUNT_LIMITS, getAccountKey, type ThrottledAction } from './throttle-limits';

const emailBodySchema = z.object({ email: emailSchema });

/** Guards run before validation pipes, so the email is validated and normalized here. */
function getRequestAccount({ user, body }: { user?: Actor; body?: unknown }): string {
  if (user) return user.id;
  const { data, error } = emailBodySchema.safeParse(body);
  if (error) throw new InvalidFieldsException(toFieldErrors(error.issues));
  return data.email;
}

/** Limits a route per account and per IP address. */
export function ThrottleAccount(action: ThrottledAction) {
  return applyDecorators(
    UseGuards(ThrottlerGuard),
    Throttle({
      default: {
        ...ACCOUNT_LIMITS[action],
        getTracker: getRequestAccount,
        generateKey: (_context, account) => getAccountKey(action, account),
      },
    }),
  );
}

/** Limits a route per IP address only, for a request that identifies no account. */
export function ThrottleAddress() {
  return applyDecorators(UseGuards(ThrottlerGuard), SkipThrottle({ default: true }));
}
