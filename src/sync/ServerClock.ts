import type { Clock } from '@/platform/clock';
import type { KeyValueStorage } from '@/platform/types';

import { readJson, writeJson } from './jsonStorage';
import { CLOCK_OFFSET_KEY } from './storageKeys';

/** The device's clock, corrected by the time that the server reports. */
export class ServerClock {
  private offsetMs = 0;
  private storedOffsetMs = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly deviceClock: Clock,
  ) {}

  async load(): Promise<void> {
    this.storedOffsetMs = (await readJson<number>(this.storage, CLOCK_OFFSET_KEY)) ?? 0;
    this.offsetMs = this.storedOffsetMs;
  }

  getNow(): Date {
    return new Date(this.deviceClock.now() + this.offsetMs);
  }

  /** `sentAtMs` is the device's time when it sent the request that was just answered. */
  correct(serverTime: string, sentAtMs: number): void {
    const serverMs = Date.parse(serverTime);
    const receivedAtMs = this.deviceClock.now();
    // An answer can be handled late, as when the app was suspended. So the offset changes only
    // if it puts the server's time outside the request.
    const isPlausible =
      sentAtMs + this.offsetMs <= serverMs && serverMs <= receivedAtMs + this.offsetMs;
    if (!isPlausible) this.offsetMs = serverMs - receivedAtMs;
  }

  async save(): Promise<void> {
    const { offsetMs } = this;
    if (offsetMs === this.storedOffsetMs) return;
    await writeJson(this.storage, CLOCK_OFFSET_KEY, offsetMs);
    this.storedOffsetMs = offsetMs;
  }
}
