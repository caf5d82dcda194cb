import { createMutex, type RunExclusive } from './mutex';

/** A phone runs one instance of the app, so a lock within the process is enough. */
export const runExclusive: RunExclusive = createMutex();
