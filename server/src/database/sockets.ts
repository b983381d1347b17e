import { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { SilentConnectionError } from './availability.js';

const HEARTBEAT_INTERVAL_MS = 5000;

type Queryable = { query: (sql: string) => Promise<unknown> };

/**
 * Returns a socket that fails after `timeoutMs` without traffic, so that its pool discards it.
 * pg's `query_timeout` would only reject the query, and leave the connection in the pool.
 */
export function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy(new SilentConnectionError(timeoutMs)));
}

async function sendHeartbeats(session: Queryable, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal });
    await session.query('select 1');
  }
}

/**
 * Keeps a session that only listens or holds a lock within the socket timeout, until a query
 * fails or the returned function is called.
 */
export function startHeartbeat(session: Queryable): () => void {
  const controller = new AbortController();
  // The connection's "error" event reports a failure.
  sendHeartbeats(session, controller.signal).catch(() => undefined);
  return () => controller.abort();
}
