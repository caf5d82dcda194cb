import type { Clock } from '@/platform/clock';

import { TEST_NOW } from './records';

interface Timer {
  callback: () => void;
  delayMs: number;
}

/** A clock whose time and timers move only when the test says so. */
export class ManualClock implements Clock {
  nowMs = Date.parse(TEST_NOW);
  private readonly timers = new Set<Timer>();
  private onTimerStarted: () => void = () => undefined;

  now(): number {
    return this.nowMs;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { callback, delayMs };
    this.timers.add(timer);
    this.onTimerStarted();
    return () => this.timers.delete(timer);
  }

  /** Waits until a timer of `delayMs` is running, and fires the oldest such timer. */
  async fireTimer(delayMs: number): Promise<void> {
    for (;;) {
      const timer = [...this.timers].find((candidate) => candidate.delayMs === delayMs);
      if (timer) {
        this.timers.delete(timer);
        timer.callback();
        return;
      }
      await new Promise<void>((resolve) => (this.onTimerStarted = resolve));
    }
  }
}
