import { createHash, randomBytes } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash is enough for a random token, unlike for a password. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
