import pg from 'pg';
import { configureSession, createClientConfig } from '../../database/pool.js';
import { startHeartbeat } from '../../database/sockets.js';
import type { Dependencies } from '../../dependencies.js';
import type { PollRegistry } from './pollRegistry.js';
import { PUSH_CHANNEL } from './push.repository.js';

const RECONNECT_DELAY_MS = 1000;

/** The process's one LISTEN connection. It wakes the polls that a NOTIFY addresses. */
export class PushListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly pollRegistry: PollRegistry,
  ) {}

  /** Connects, and connects again whenever the connection ends before `stop`. */
  async start(): Promise<void> {
    const client = this.createClient();
    this.client = client;
    try {
      await client.connect();
      await configureSession(client);
      await client.query(`LISTEN ${PUSH_CHANNEL}`);
      const stopHeartbeat = startHeartbeat(client);
      client.once('end', stopHeartbeat);
      // PostgreSQL does not keep the notifications that were sent while no connection listened.
      this.pollRegistry.wakePolls(['everyone']);
    } catch (error) {
      this.logFailure(error);
      await client.end();
    }
  }

  /** Also completes the waiting polls, so that they do not delay the shutdown. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.pollRegistry.close();
    await this.client?.end();
  }

  private createClient(): pg.Client {
    const client = new pg.Client({
      ...createClientConfig(this.dependencies.config.DATABASE_URL),
      application_name: 'quadra_push_listener',
    });
    client.on('notification', ({ payload = '' }) => {
      this.pollRegistry.wakePolls(payload.split(','));
    });
    client.on('error', error => this.logFailure(error));
    client.once('end', () => {
      if (!this.isStopped) {
        this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
      }
    });
    return client;
  }

  private logFailure(error: unknown): void {
    this.dependencies.logger.error(`The push listener's connection failed: ${String(error)}`);
  }
}
