import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from './startup.js';

const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than the usual 60 s of clients and proxies, so that they never reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Past Node's default of 511, a burst of connections is dropped, and TCP retries each after seconds.
const LISTEN_BACKLOG = 4096;

type HttpServerOptions = { drainTimeoutMs?: number };

export type RunningServer = {
  port: number;
  stop: () => Promise<void>;
};

/** Listens on `port`; 0 selects a free one. Stopping waits `drainTimeoutMs` for active requests. */
export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
  { drainTimeoutMs = DRAIN_TIMEOUT_MS }: HttpServerOptions = {},
): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  try {
    await once(server.listen(port, host, LISTEN_BACKLOG), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on ${host}:${port}: ${String(error)}`);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      // close() leaves open a keep-alive connection whose request finishes after the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
