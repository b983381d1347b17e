import { t } from 'i18next';
import { useEffect } from 'react';
import { useOpenThreadStore } from '../../stores/openThreadStore';
import { useQueueStore } from '../../stores/queueStore';
import type { QueueItem } from '../../types/queue';
import { showToast } from '../../utils/toasts';

function countFailedMessages(items: QueueItem[]): number {
  return items.filter(item => item.kind === 'message' && item.problem !== null).length;
}

/** Tells the user when a queued message fails while no thread is on the screen. */
export function useFailedMessageToast(): void {
  useEffect(
    () =>
      useQueueStore.subscribe(({ items }, previous) => {
        const hasNewFailure = countFailedMessages(items) > countFailedMessages(previous.items);
        if (hasNewFailure && !useOpenThreadStore.getState().threadId) {
          showToast(t('threads.sendFailed'), 'danger');
        }
      }),
    [],
  );
}
