import { t } from 'i18next';
import { useEffect } from 'react';
import { useQueueStore } from '../../stores/queueStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { QueueItem } from '../../types/queue';
import { showToast } from '../../utils/toasts';

function countFailedRequests(items: QueueItem[]): number {
  return items.filter(item => item.kind === 'request' && item.problem !== null).length;
}

/** Tells the user when a queued request fails, which can happen on any screen. */
export function useFailedRequestToast(): void {
  useEffect(
    () =>
      useQueueStore.subscribe(({ items }, previous) => {
        if (countFailedRequests(items) > countFailedRequests(previous.items)) {
          const audience = useSessionStore.getState().user ? 'user' : 'guest';
          showToast(t(`requestForms.unsent.failedToast.${audience}`), 'danger');
        }
      }),
    [],
  );
}
