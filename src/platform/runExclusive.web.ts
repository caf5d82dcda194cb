import { createMutex, type RunExclusive } from './mutex';

const runWithWebLock: RunExclusive = async (lockName, task) =>
  navigator.locks.request(`pawtally.${lockName}`, task);

/** Excludes other tabs too. Web Locks exist only on HTTPS and localhost. */
export const runExclusive: RunExclusive = window.isSecureContext ? runWithWebLock : createMutex();
