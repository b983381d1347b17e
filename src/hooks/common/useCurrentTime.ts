import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** Returns the milliseconds since the epoch, and keeps the value current. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return nowMs;
}
