interface TaskGroup {
  runningCount: number;
  waiters: (() => void)[];
}

/** Runs at most `limit` tasks of one key at a time, in the order of their arrival. */
export class KeyedLimiter {
  private readonly groups = new Map<string, TaskGroup>();

  constructor(private readonly limit: number) {}

  get isIdle(): boolean {
    return this.groups.size === 0;
  }

  async run<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const group = this.groups.get(key) ?? { runningCount: 0, waiters: [] };
    this.groups.set(key, group);
    if (group.runningCount < this.limit) group.runningCount += 1;
    else await new Promise<void>((resolve) => group.waiters.push(resolve));

    try {
      return await task();
    } finally {
      this.release(key, group);
    }
  }

  private release(key: string, group: TaskGroup): void {
    const resumeWaiter = group.waiters.shift();
    if (resumeWaiter) return resumeWaiter();

    group.runningCount -= 1;
    if (group.runningCount === 0) this.groups.delete(key);
  }
}
