import { setTimeout } from 'node:timers/promises';
import { inspect, isDeepStrictEqual } from 'node:util';

const DEFAULT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;

/** Prints the result. A mismatch makes the exit code 1, and later checks still run. */
export function checkEqual<Value>(description: string, actual: Value, expected: Value): void {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`  PASS ${description}: ${inspect(actual)}`);
    return;
  }
  console.log(`  FAIL ${description}: ${inspect(actual)}, expected ${inspect(expected)}`);
  process.exitCode = 1;
}

/** Checks that at most `maxMs` have passed since `startTime`. */
export function checkElapsedTime(description: string, startTime: number, maxMs: number): void {
  const elapsedMs = Date.now() - startTime;
  checkEqual(`${description} after ${elapsedMs} ms, within ${maxMs} ms`, elapsedMs <= maxMs, true);
}

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
