import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from './pool.js';
import { startHeartbeat } from './sockets.js';

export type AdvisoryLock = { release: () => Promise<void> };

/**
 * Named locks that all server processes share. They belong to one PostgreSQL session, so they end
 * when the process is killed, and after `idle_session_timeout` when its heartbeat stops.
 */
export class AdvisoryLocks {
  /** A pool of one runs its queries in turn, and replaces a lost connection. */
  private readonly session: pg.Pool;
  /** PostgreSQL would grant a session its own lock again. */
  private readonly heldNames = new Set<string>();

  constructor(databaseUrl: string, logger: Logger) {
    this.session = createPool(databaseUrl, logger, { size: 1 });
  }

  /** Returns null when this process or another one holds the lock. */
  async tryAcquireLock(name: string): Promise<AdvisoryLock | null> {
    if (this.heldNames.has(name)) {
      return null;
    }
    this.heldNames.add(name);
    let lock: AdvisoryLock | null = null;
    try {
      const { rowCount } = await this.session.query(
        'select where pg_try_advisory_lock(hashtextextended($1, 0))',
        [name],
      );
      lock = rowCount === 1 ? this.holdLock(name) : null;
      return lock;
    } finally {
      if (!lock) {
        this.heldNames.delete(name);
      }
    }
  }

  close(): Promise<void> {
    return this.session.end();
  }

  private holdLock(name: string): AdvisoryLock {
    const stopHeartbeat = startHeartbeat(this.session);
    return {
      release: async () => {
        stopHeartbeat();
        this.heldNames.delete(name);
        await this.session.query('select pg_advisory_unlock(hashtextextended($1, 0))', [name]);
      },
    };
  }
}
