import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { startHttpServer } from '../src/common/httpServer.js';

const STARTUP_TIMEOUT_MS = 60_000;
const STARTUP_POLL_INTERVAL_MS = 100;

export type ServerProcess = {
  url: string;
  readRssMegabytes: () => number;
  isRunning: () => boolean;
  /** Resolves with the exit code, which is null when a signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

export async function findFreePort(): Promise<number> {
  const server = await startHttpServer(() => undefined, '127.0.0.1', 0);
  await server.stop();
  return server.port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starting `ps` blocks the caller for milliseconds, which would show in its measured latency. */
function readRssKilobytes(pid: string): number {
  return process.platform === 'linux'
    ? Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1])
    : Number(execFileSync('ps', ['-o', 'rss=', '-p', pid]));
}

/**
 * Runs Node with `nodeArguments` in the server's directory, and waits until it responds to GET /health
 * on `environment.PORT`, or on a free port.
 */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('..', import.meta.url),
    env: { ...environment, NODE_ENV: 'production', HOST: '127.0.0.1', PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (!isRunning() || Date.now() > deadline) {
      child.kill();
      throw new Error(`"node ${nodeArguments.join(' ')}" did not start listening`);
    }
    await setTimeout(STARTUP_POLL_INTERVAL_MS);
  }

  return {
    url,
    readRssMegabytes: () => readRssKilobytes(String(child.pid)) / 1024,
    isRunning,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
