const MEGABYTE = 1024 * 1024;

/** Checked by the server on every request, and by the app before it queues a mutation. */
export const LIMITS = {
  jsonBodyBytes: 2 * MEGABYTE,
  mutationsPerPush: 200,
  linesPerSale: 200,
  /** Minor units. */
  amount: 1_000_000_000_000,
  qty: 1_000_000,
  nameLength: 200,
  noteLength: 20_000,
  photoBytes: 10 * MEGABYTE,
  importBytes: 20 * MEGABYTE,
  importRows: 50_000,
  reportRangeYears: 10,
  failedAttempts: 10,
  failedAttemptWindowMinutes: 15,
  requestsPerMinute: 6_000,
} as const;

/** Days that a closed record stays in a device's local copy. */
export const RETENTION_DAYS = 35;
