import { createHash, randomBytes, randomInt } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are random, so a fast hash protects them. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

// Without 0, 1, I and O, which people mistype.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

/** Returns a single-use code for an e-mail. */
export function generateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}
