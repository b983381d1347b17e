import { focusManager } from '@tanstack/react-query';
import { useQueueStore } from '../../stores/queueStore';
import type { QueueItem } from '../../types/queue';
import type { Unsubscribe } from '../../types/subscriptions';
import { getSendDeadline } from '../../utils/requests/requestRules';
import { QueueItemError } from './failures';
import type { OfflineQueue } from './OfflineQueue';

function createExpiryError(clientId: string): QueueItemError {
  const detail = `Taxi order ${clientId} was not sent before its deadline`;
  return new QueueItemError('taxi_order_expired', detail);
}

export function assertNotExpired(item: QueueItem<'request'>): void {
  const deadline = getSendDeadline(item);
  if (deadline !== null && Date.now() > deadline.getTime()) {
    throw createExpiryError(item.clientId);
  }
}

function isQueuedAndUnsent(item: QueueItem): item is QueueItem<'request'> {
  return item.kind === 'request' && item.problem === null && item.unconfirmedVersion === null;
}

/** Fails each order at its deadline, offline too. One that the server may have waits for a connection. */
export function monitorTaxiDeadlines(queue: OfflineQueue): Unsubscribe {
  let timers: ReturnType<typeof setTimeout>[] = [];

  function scheduleFailures(): void {
    timers.forEach(clearTimeout);
    timers = [];
    for (const item of useQueueStore.getState().items.filter(isQueuedAndUnsent)) {
      const deadline = getSendDeadline(item);
      if (deadline !== null) {
        const failOrder = (): void =>
          void queue.failItem(item.clientId, createExpiryError(item.clientId));
        timers.push(setTimeout(failOrder, Math.max(deadline.getTime() - Date.now(), 0)));
      }
    }
  }

  scheduleFailures();
  // Timers do not advance while the phone sleeps.
  const subscriptions = [
    useQueueStore.subscribe(scheduleFailures),
    focusManager.subscribe(scheduleFailures),
  ];
  return () => {
    timers.forEach(clearTimeout);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
