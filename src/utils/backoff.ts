const FIRST_RETRY_DELAY_MS = 1000;

/** Doubles with each failure. The random factor keeps phones from retrying all at once. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (1 - Math.random() / 2);
}
