/** Runs `task` after every earlier task with the same `lockName` has ended. */
export type RunExclusive = <Result>(
  lockName: string,
  task: () => Promise<Result>,
) => Promise<Result>;

export function createMutex(): RunExclusive {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (lockName, task) => {
    const result = Promise.allSettled([lastTasks.get(lockName)]).then(task);
    lastTasks.set(lockName, result);
    return result;
  };
}
