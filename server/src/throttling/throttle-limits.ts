import { HOUR_MS, MINUTE_MS } from '@sidetowel/shared';
import { hashToken } from '../auth/secrets';

/** Applies to each throttled route. It is high because a restaurant's staff share one IP address. */
export const ADDRESS_LIMIT = { limit: 1000, ttl: 15 * MINUTE_MS };

export const ACCOUNT_LIMITS = {
  sign_in: { limit: 10, ttl: 15 * MINUTE_MS },
  confirm_password: { limit: 10, ttl: 15 * MINUTE_MS },
  request_reset_code: { limit: 5, ttl: HOUR_MS },
  submit_reset_code: { limit: 10, ttl: HOUR_MS },
  send_invite: { limit: 300, ttl: HOUR_MS },
};

export type ThrottledAction = keyof typeof ACCOUNT_LIMITS;

export const THROTTLED_ACTIONS = Object.keys(ACCOUNT_LIMITS) as ThrottledAction[];

/** `account` is the id of the signed-in user, or on a public route the email in the request. */
export function getAccountKey(action: ThrottledAction, account: string): string {
  return hashToken(`${action} ${account}`);
}
