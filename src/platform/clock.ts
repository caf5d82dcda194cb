export interface Clock {
  /** Milliseconds since the Unix epoch, by the device's clock. */
  now(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
