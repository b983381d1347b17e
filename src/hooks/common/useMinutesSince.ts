import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;
const UPDATE_INTERVAL_MS = 10_000;

/** Returns the whole minutes since an ISO 8601 timestamp, and keeps the value current. */
export function useMinutesSince(timestamp: string): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS));
}
