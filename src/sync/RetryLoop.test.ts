import { ManualClock } from '@test/ManualClock';

import { RetryLoop } from './RetryLoop';

it('doubles the delay after each failure, up to 30 seconds', async () => {
  const clock = new ManualClock();
  const task = jest.fn().mockRejectedValue(new Error('unreachable'));
  new RetryLoop(clock, task).start();

  for (const delayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
    await clock.fireTimer(delayMs);
  }

  expect(task).toHaveBeenCalledTimes(8);
});

it('runs once more for all the requests made during a run', async () => {
  const clock = new ManualClock();
  const task = jest.fn().mockResolvedValue(undefined);
  const loop = new RetryLoop(clock, task);

  loop.start();
  loop.requestRun();
  loop.requestRun();
  await clock.fireTimer(0);

  expect(task).toHaveBeenCalledTimes(2);
});
