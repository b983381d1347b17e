import type { RequestHandler } from 'express';
import { ServerBusyError } from '../common/errors.js';
import type { DatabasePool } from '../database/pool.js';

export const QUEUE_LIMITS = {
  maxLength: 500,
  /** A request waits in the queue once for each of its queries, which can be ten times. */
  maxDelayMs: 250,
  /** A shorter queue drains at once when a pause or a lock wait ends, so its delay is ignored. */
  minLengthForDelay: 100,
};

/** Nearly every request needs a connection, so the queue grows whether the CPU or PostgreSQL is slow. */
function isOverloaded(pool: DatabasePool): boolean {
  const { maxLength, maxDelayMs, minLengthForDelay } = QUEUE_LIMITS;
  return (
    pool.waitingCount >= maxLength ||
    (pool.waitingCount >= minLengthForDelay && pool.getQueueDelayMs() > maxDelayMs)
  );
}

/** Rejects new requests during an overload, so that the accepted ones finish in time. */
export function createLoadShedder(pool: DatabasePool): RequestHandler {
  return (req, _res, next) => {
    // A failed health check would restart a process that is only busy.
    if (isOverloaded(pool) && !req.path.startsWith('/health')) {
      throw new ServerBusyError(`${pool.waitingCount} queries are waiting for a connection`);
    }
    next();
  };
}
