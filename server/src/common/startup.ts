import { setTimeout } from 'node:timers/promises';

// Shorter than the 30 s after which Kubernetes kills a process.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** A failure that the operator can correct. It is printed without a stack trace. */
export class StartupError extends Error {}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

async function rejectAfterShutdownTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs);
  throw new Error(`The shutdown exceeded ${timeoutMs} ms, and unfinished work was abandoned`);
}

/**
 * Calls `stop` once, on the first SIGINT or SIGTERM, and then exits. The exit code is 1 when `stop`
 * exceeds `timeoutMs`.
 */
export function stopOnSignal(stop: () => Promise<void>, timeoutMs = SHUTDOWN_TIMEOUT_MS): void {
  const signalReceived = new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void runEntryPoint(async () => {
    await signalReceived;
    await Promise.race([stop(), rejectAfterShutdownTimeout(timeoutMs)]);
    process.exit(0);
  });
}
