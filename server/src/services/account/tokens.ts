import { createHash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are random, so a fast hash protects them. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
