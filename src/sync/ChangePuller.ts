import { readData, type ApiClient } from '@/api/client';
import type { Clock } from '@/platform/clock';

import type { CopyPosition, PulledChange } from './LocalCopy';
import type { ServerClock } from './ServerClock';

export interface PullRequest {
  cursor: string | undefined;
  deviceId: string;
  isQueueEmpty: boolean;
  /** How long the server may wait for a change. */
  timeoutSeconds: number;
  signal: AbortSignal | undefined;
}

export interface PulledPages {
  changes: PulledChange[];
  /** The changes are a whole copy that replaces the old one. */
  isReset: boolean;
  position: CopyPosition;
}

/** Collects the pages of a pull. After a failure it resumes from the last page received. */
export class ChangePuller {
  private pages: PulledPages | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly clock: Clock,
    private readonly serverClock: ServerClock,
    private readonly onProgress: () => void,
  ) {}

  get pulledRecordCount(): number {
    return this.pages?.changes.length ?? 0;
  }

  async pullPages(request: PullRequest): Promise<PulledPages> {
    const { cursor, deviceId, isQueueEmpty, signal } = request;
    for (;;) {
      const since = this.pages?.position.cursor ?? cursor;
      const query = {
        since,
        deviceId,
        isQueueEmpty: `${isQueueEmpty}` as const,
        timeoutSeconds: this.pages ? 0 : request.timeoutSeconds,
      };
      const sentAtMs = this.clock.now();
      const page = await readData(this.api.GET('/sync', { params: { query }, signal }));
      this.serverClock.correct(page.serverTime, sentAtMs);

      const startsNewCopy = page.requiresReset || since === undefined;
      const earlierPages = startsNewCopy ? null : this.pages;
      const pages: PulledPages = {
        changes: (earlierPages?.changes ?? []).concat(page.records),
        isReset: earlierPages?.isReset ?? startsNewCopy,
        position: {
          cursor: page.cursor,
          version: page.version,
          scope: page.scope,
          syncedAt: page.serverTime,
        },
      };
      this.pages = page.hasMore ? pages : null;
      if (!page.hasMore) return pages;
      this.onProgress();
    }
  }
}
