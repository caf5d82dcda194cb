import { setImmediate as flushTasks } from 'node:timers/promises';

import { KeyedLimiter } from './KeyedLimiter';

function createTaskRunner(limit: number) {
  const limiter = new KeyedLimiter(limit);
  const startedNames: string[] = [];
  const finishers = new Map<string, () => void>();
  return {
    limiter,
    startedNames,
    startTask(key: string, name: string) {
      void limiter.run(key, () => {
        startedNames.push(name);
        return new Promise<void>((resolve) => finishers.set(name, resolve));
      });
    },
    async finishTask(name: string) {
      finishers.get(name)?.();
      await flushTasks();
    },
  };
}

it('starts the oldest waiting task when a running one finishes', async () => {
  const { startedNames, startTask, finishTask } = createTaskRunner(2);
  for (const name of ['first', 'second', 'third', 'fourth']) startTask('a', name);

  await finishTask('second');

  expect(startedNames).toEqual(['first', 'second', 'third']);
});

it('does not make a task wait for the tasks of another key', () => {
  const { startedNames, startTask } = createTaskRunner(1);

  startTask('a', 'first');
  startTask('a', 'second');
  startTask('b', 'other');

  expect(startedNames).toEqual(['first', 'other']);
});

it('runs the next task after one fails', async () => {
  const limiter = new KeyedLimiter(1);

  const failure = limiter.run('a', () => Promise.reject(new Error('task failed')));
  const success = limiter.run('a', async () => 'done');

  await expect(failure).rejects.toThrow('task failed');
  expect(await success).toBe('done');
});

it('is idle after the last task', async () => {
  const { limiter, startTask, finishTask } = createTaskRunner(1);
  startTask('a', 'first');
  startTask('a', 'second');

  await finishTask('first');
  expect(limiter.isIdle).toBe(false);
  await finishTask('second');
  expect(limiter.isIdle).toBe(true);
});
