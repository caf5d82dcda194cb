import { subMinutes } from 'date-fns';

import { executeStatement, selectRow } from '../../database/queries';
import { ApiError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { AppContext } from '../context';
import { hashToken } from './tokens';

export interface AttemptKey {
  action: 'password' | 'resetRequest' | 'resetCode' | 'inviteCode';
  email: string;
  clientAddress: string;
}

function buildParameters(
  context: AppContext,
  { action, email, clientAddress }: AttemptKey,
): Record<string, unknown> {
  const now = context.clock.now();
  return {
    keyHash: hashToken(`${action} ${email} ${clientAddress}`),
    now,
    windowStart: subMinutes(now, LIMITS.failedAttemptWindowMinutes),
  };
}

export async function assertNotThrottled(context: AppContext, key: AttemptKey): Promise<void> {
  const { attemptCount } = await selectRow<{ attemptCount: number }>(
    context,
    `SELECT count(*) AS "attemptCount" FROM failed_attempts
     WHERE key_hash = $keyHash AND attempted_at > $windowStart`,
    buildParameters(context, key),
  );
  if (attemptCount >= LIMITS.failedAttempts) {
    const minutes = LIMITS.failedAttemptWindowMinutes;
    throw new ApiError(
      429,
      'too_many_attempts',
      `the limit is ${LIMITS.failedAttempts} attempts in ${minutes} minutes`,
      { minutes },
    );
  }
}

export function recordAttempt(context: AppContext, key: AttemptKey): Promise<void> {
  return executeStatement(
    context,
    `WITH expired AS (DELETE FROM failed_attempts WHERE attempted_at <= $windowStart)
     INSERT INTO failed_attempts (key_hash, attempted_at) VALUES ($keyHash, $now)`,
    buildParameters(context, key),
  );
}

/** Runs `verify`, which returns null for a wrong password or code, within the attempt limit. */
export async function verifyWithThrottle<Result>(
  context: AppContext,
  key: AttemptKey,
  verify: () => Promise<Result | null>,
): Promise<Result | null> {
  await assertNotThrottled(context, key);
  const result = await verify();
  // Again, because parallel guesses all pass the first check.
  await assertNotThrottled(context, key);
  if (result === null) await recordAttempt(context, key);
  return result;
}
