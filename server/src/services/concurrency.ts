import { setTimeout as delay } from 'node:timers/promises';

import { KeyedLimiter } from './KeyedLimiter';

// What one server instance runs at once. Requests over a limit wait here, without holding one of
// the pool's connections, so that they delay neither sales nor other businesses.

/** One write holds the business's lock, and the next waits for it in PostgreSQL. */
const writeLimiter = new KeyedLimiter(2);
/** A commit wakes every device of the business. One that waits gets more changes in its answer. */
const longPollLimiter = new KeyedLimiter(1);
const businessReportLimiter = new KeyedLimiter(2);
const instanceReportLimiter = new KeyedLimiter(6);
/** Applies while the write load is high. */
const serialReportLimiter = new KeyedLimiter(1);

const HIGH_WRITES_PER_SECOND = 10;
/** The start times of the latest writes, oldest first. */
const latestWriteTimes: number[] = [];

const WRITE_CHECK_INTERVAL_MS = 5;
const MAX_WRITE_WAIT_MS = 100;

export function limitWrites<Result>(
  businessId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  latestWriteTimes.push(performance.now());
  if (latestWriteTimes.length > HIGH_WRITES_PER_SECOND) latestWriteTimes.shift();
  return writeLimiter.run(businessId, write);
}

/** While this holds, reports run one at a time on one core, which leaves the others to sales. */
export function isWriteLoadHigh(): boolean {
  const oldestTime = latestWriteTimes.at(-HIGH_WRITES_PER_SECOND);
  return oldestTime !== undefined && performance.now() - oldestTime < 1_000;
}

export function limitLongPolls<Result>(
  businessId: string,
  pull: () => Promise<Result>,
): Promise<Result> {
  return longPollLimiter.run(businessId, pull);
}

export function limitReports<Result>(
  businessId: string,
  read: () => Promise<Result>,
): Promise<Result> {
  return businessReportLimiter.run(businessId, () => {
    const limiter = isWriteLoadHigh() ? serialReportLimiter : instanceReportLimiter;
    return limiter.run('all', read);
  });
}

/**
 * Waits, for at most `MAX_WRITE_WAIT_MS`, until no write is running. Call it between steps that
 * occupy the event loop: each step would delay each query of a write that holds its business's lock.
 */
export async function yieldToWrites(): Promise<void> {
  const deadline = performance.now() + MAX_WRITE_WAIT_MS;
  while (!writeLimiter.isIdle && performance.now() < deadline) await delay(WRITE_CHECK_INTERVAL_MS);
}
