import { MINUTE_MS } from '../../utils/dates';
import { useCurrentTime } from './useCurrentTime';

/** Returns the whole minutes since an ISO 8601 timestamp, and keeps the value current. */
export function useMinutesSince(timestamp: string): number {
  const nowMs = useCurrentTime();
  return Math.max(0, Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS));
}
