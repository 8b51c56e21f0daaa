import pg from "pg";
import type { Logger } from "pino";
import { CONNECTION_TIMEOUT_MS } from "../db/pool.js";
import { CHANGE_CHANNEL } from "../sync/cursor.js";

const RECONNECT_DELAY_MS = 1_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

export interface Subscriber {
  /** `sourceTokenId` is the token that made the change, if that is known. */
  onChange(sourceTokenId?: string): void;
  onClose(): void;
}

/** Delivers the changes of all instances to this one's subscribers, through LISTEN/NOTIFY. */
export class ChangeFeed {
  private readonly subscribersByUserId = new Map<string, Set<Subscriber>>();
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Never rejects: a failed or lost connection is retried until `close`. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on("error", error => this.reconnect(client, error));
    client.on("notification", ({ payload = "" }) => {
      const [userId = "", sourceTokenId] = payload.split(" ");
      this.subscribersByUserId
        .get(userId)
        ?.forEach(subscriber => subscriber.onChange(sourceTokenId));
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      // Notifications are not queued for a disconnected listener, so anyone may have missed one.
      this.listSubscribers().forEach(subscriber => subscriber.onChange());
    } catch (error) {
      this.reconnect(client, error);
    }
  }

  /** Returns the function that unsubscribes. */
  subscribe(userId: string, subscriber: Subscriber): () => void {
    const subscribers = this.subscribersByUserId.get(userId) ?? new Set();
    this.subscribersByUserId.set(userId, subscribers.add(subscriber));
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        this.subscribersByUserId.delete(userId);
      }
    };
  }

  countSubscribers(userId: string): number {
    return this.subscribersByUserId.get(userId)?.size ?? 0;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.listSubscribers().forEach(subscriber => subscriber.onClose());
    await this.client?.end();
  }

  private listSubscribers(): Subscriber[] {
    return [...this.subscribersByUserId.values()].flatMap(subscribers => [...subscribers]);
  }

  private reconnect(failedClient: pg.Client, error: unknown): void {
    // One failure can be reported twice: as an event and as a rejection.
    if (this.isClosed || this.client !== failedClient) return;
    this.client = undefined;
    this.logger.warn({ err: error }, "Change feed disconnected");
    void failedClient.end();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
