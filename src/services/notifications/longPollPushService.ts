import { focusManager, onlineManager } from '@tanstack/react-query';
import type { PushListener, PushService } from '../../platform/types';
import type { PollResult } from '../../types/notifications';
import type { Unsubscribe } from '../../types/subscriptions';
import { getBackoffDelayMs } from '../../utils/backoff';
import { pollPushMessage } from './notificationService';

// Merges a burst of changes into one message, and so into one refetch.
const POLL_INTERVAL_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;

export function getPollDelayMs(failureCount: number): number {
  return failureCount === 0
    ? POLL_INTERVAL_MS
    : getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS);
}

/** Polls the API while the app is registered, in the foreground and online. */
export class LongPollPushService implements PushService {
  private readonly listeners = new Set<PushListener>();
  private cursor: string | undefined;
  private abortController: AbortController | undefined;
  private nextPollTimer: ReturnType<typeof setTimeout> | undefined;

  register(): Unsubscribe {
    const updatePolling = (): void => {
      this.stopPolling();
      if (focusManager.isFocused() && onlineManager.isOnline()) {
        this.startPolling();
      }
    };
    const unsubscribeFromFocus = focusManager.subscribe(updatePolling);
    const unsubscribeFromNetwork = onlineManager.subscribe(updatePolling);
    updatePolling();

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      this.stopPolling();
      this.cursor = undefined;
    };
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private startPolling(): void {
    this.abortController = new AbortController();
    void this.runPoll(this.abortController.signal, 0);
  }

  private stopPolling(): void {
    this.abortController?.abort();
    clearTimeout(this.nextPollTimer);
  }

  private async runPoll(signal: AbortSignal, previousFailureCount: number): Promise<void> {
    const result = await pollPushMessage({ cursor: this.cursor }, signal).catch(() => null);
    if (signal.aborted) {
      return;
    }

    const failureCount = result ? 0 : previousFailureCount + 1;
    this.nextPollTimer = setTimeout(
      () => void this.runPoll(signal, failureCount),
      getPollDelayMs(failureCount),
    );
    if (result) {
      this.handleResult(result);
    }
  }

  private handleResult({ cursor, message }: PollResult): void {
    this.cursor = cursor;
    if (message) {
      this.listeners.forEach(listener => listener(message));
    }
  }
}
