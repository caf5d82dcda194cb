import type { Clock } from '@/platform/clock';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Runs a task, never twice at once, and retries it with exponential backoff until it succeeds. */
export class RetryLoop {
  private isStarted = false;
  private isRunning = false;
  private isRunRequested = false;
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  /** With `repeatDelayMs` the task also repeats after each success. */
  constructor(
    private readonly clock: Clock,
    private readonly task: () => Promise<void>,
    private readonly repeatDelayMs?: number,
  ) {}

  start(): void {
    this.isStarted = true;
    this.requestRun();
  }

  stop(): void {
    this.isStarted = false;
    this.cancelTimer?.();
  }

  /** Runs the task now, or as soon as the current run ends. */
  requestRun(): void {
    if (!this.isStarted) return;
    if (this.isRunning) this.isRunRequested = true;
    else void this.run();
  }

  private async run(): Promise<void> {
    this.cancelTimer?.();
    this.isRunning = true;
    this.isRunRequested = false;
    const [outcome] = await Promise.allSettled([this.task()]);
    this.isRunning = false;
    this.failureCount = outcome.status === 'rejected' ? this.failureCount + 1 : 0;

    const delayMs = this.getNextDelayMs();
    if (this.isStarted && delayMs !== undefined) {
      this.cancelTimer = this.clock.startTimer(() => this.requestRun(), delayMs);
    }
  }

  private getNextDelayMs(): number | undefined {
    if (this.isRunRequested) return 0;
    if (this.failureCount === 0) return this.repeatDelayMs;
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
  }
}
