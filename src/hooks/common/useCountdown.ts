import { useEffect, useState } from 'react';

/** Returns the whole seconds until `endTimeMs`. It stays correct after the app was suspended. */
export function useCountdown(endTimeMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = nowMs < endTimeMs;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.max(0, Math.ceil((endTimeMs - nowMs) / 1000));
}
