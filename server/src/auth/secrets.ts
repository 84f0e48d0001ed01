import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash is enough for a random token, unlike for a password. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A random code that is short enough to type. */
export function createCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Runs Argon2 even without `storedHash`, so that response time does not reveal its absence. */
export async function verifySecret(
  storedHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, secret);
  await hash(secret);
  return false;
}
