import type { RequestHandler } from 'express';
import type pg from 'pg';
import { ServerBusyError } from '../common/errors.js';

export const MAX_WAITING_QUERY_COUNT = 500;

/**
 * Rejects new requests while the pool's queue is full. Nearly every request needs a connection, so
 * that queue grows whether the CPU or PostgreSQL is the bottleneck.
 */
export function createLoadShedder(pool: pg.Pool): RequestHandler {
  return (req, _res, next) => {
    // A failed health check would restart a process that is only busy.
    if (pool.waitingCount >= MAX_WAITING_QUERY_COUNT && !req.path.startsWith('/health')) {
      throw new ServerBusyError(`${pool.waitingCount} queries are waiting for a connection`);
    }
    next();
  };
}
