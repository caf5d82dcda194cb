import { EventEmitter } from 'node:events';

import { Client } from 'pg';
import type { Logger } from 'pino';

export const CHANGE_CHANNEL = 'business_changed';

const RECONNECT_DELAY_MS = 1_000;

/** Tells this server instance when any instance commits a change to a business. */
export class ChangeListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client: Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
  subscribe(businessId: string, listener: () => void): () => void {
    this.emitter.on(businessId, listener);
    return () => this.emitter.off(businessId, listener);
  }

  async connect(): Promise<void> {
    const client = new Client({ connectionString: this.databaseUrl });
    this.client = client;
    client.on('notification', ({ payload }) => this.emitter.emit(payload ?? ''));
    client.on('error', (error) => this.logger.warn({ err: error }, 'change listener failed'));
    client.once('end', () => this.scheduleReconnect());
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    // Notifications sent while this instance was disconnected are lost.
    this.notifyAllSubscribers();
  }

  /** Also ends every open long poll. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAllSubscribers();
    await this.client?.end();
  }

  private notifyAllSubscribers(): void {
    for (const businessId of this.emitter.eventNames()) this.emitter.emit(businessId);
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      // A failed attempt emits `end`, which schedules the next one.
      this.connect().catch((error: unknown) =>
        this.logger.warn({ err: error }, 'change listener could not reconnect'),
      );
    }, RECONNECT_DELAY_MS);
  }
}
