import { createHmac, hash, randomInt, timingSafeEqual } from 'node:crypto';

export function generateNumericCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** A short code needs a keyed hash: an unkeyed one is reversed by trying every code. */
export function hashCode(secret: string, scope: string, code: string): string {
  return createHmac('sha256', secret).update(`${scope}:${code}`).digest('hex');
}

export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
