import pg from 'pg';
import type { Logger } from 'pino';
import { createSocket } from './sockets.js';

/** Migrations open their own connections, which have none of these timeouts. */
export const DATABASE_TIMEOUTS = {
  /** For opening a connection, and for waiting until the pool has a free one. */
  connectionMs: 10_000,
  /** Short, because each request that waits for a lock occupies one of the pool's connections. */
  lockMs: 3000,
  statementMs: 15_000,
  /** Releases the locks of a transaction whose process has frozen or lost its network. */
  idleTransactionMs: 15_000,
  /**
   * Longer than `statementMs`, so that only a dead connection reaches it. A pool can return an
   * idle connection for another 10 s, so all dead connections are replaced within 30 s.
   */
  socketMs: 18_000,
};

export type DatabaseTimeouts = typeof DATABASE_TIMEOUTS;

const KEEP_ALIVE_DELAY_MS = 10_000;

/** A wait of `minDelayMs` for a connection marks the pool as congested for `durationMs`. */
export const CONGESTION = { minDelayMs: 20, durationMs: 1000 };

/** A pool that measures how long its callers wait for a connection. */
export class DatabasePool extends pg.Pool {
  private congestionEndTime = 0;

  async acquireClient(): Promise<pg.PoolClient> {
    const startTime = performance.now();
    try {
      return await this.connect();
    } finally {
      const endTime = performance.now();
      if (this.waitingCount > 0 && endTime - startTime > CONGESTION.minDelayMs) {
        this.congestionEndTime = endTime + CONGESTION.durationMs;
      }
    }
  }

  /** True while requests compete for the CPU or for PostgreSQL, so that deferrable work can yield. */
  isCongested(): boolean {
    return performance.now() < this.congestionEndTime;
  }
}

export function createClientConfig(
  databaseUrl: string,
  timeouts = DATABASE_TIMEOUTS,
): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeouts.connectionMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    stream: () => createSocket(timeouts.socketMs),
  };
}

/**
 * These are not start-up parameters of the connection, because PgBouncer rejects those.
 * JIT is off, because it can spend 600 ms on compiling a statement that then runs for 20 ms.
 */
export async function configureSession(
  client: pg.ClientBase,
  timeouts = DATABASE_TIMEOUTS,
): Promise<void> {
  await client.query(`
    set lock_timeout = ${timeouts.lockMs};
    set statement_timeout = ${timeouts.statementMs};
    set idle_in_transaction_session_timeout = ${timeouts.idleTransactionMs};
    set idle_session_timeout = ${timeouts.socketMs};
    set jit = off;
  `);
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { size, timeouts }: { size: number; timeouts?: DatabaseTimeouts },
): DatabasePool {
  const pool = new DatabasePool({
    ...createClientConfig(databaseUrl, timeouts),
    max: size,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits this hook.
    onConnect: client => configureSession(client, timeouts),
  });

  // An unhandled "error" event from a dropped connection would terminate the process. The pool
  // repeats the event of an idle client, which the client's listener has logged.
  pool.on('error', () => undefined);
  pool.on('connect', client =>
    client.on('error', error => logger.error(`PostgreSQL connection failed: ${error.message}`)),
  );
  return pool;
}
