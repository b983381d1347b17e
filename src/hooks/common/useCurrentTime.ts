import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** Returns the milliseconds since the epoch, and keeps the value current. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    // Timers do not run while the app is suspended.
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return nowMs;
}
