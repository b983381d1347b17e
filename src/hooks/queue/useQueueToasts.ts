import { t } from 'i18next';
import { useEffect } from 'react';
import { useOpenThreadStore } from '../../stores/openThreadStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { QueueKind, QueueNotice } from '../../types/queue';
import { showToast } from '../../utils/toasts';
import { useQueue } from './useQueue';

function showNotice(kind: QueueKind, notice: QueueNotice): void {
  const isShownUnderBubble = kind === 'message' && notice !== 'already_delivered';
  if (isShownUnderBubble && useOpenThreadStore.getState().threadId) {
    return;
  }
  const requestContext = useSessionStore.getState().user ? undefined : 'guest';
  const message = t(`queue.notices.${notice}`, {
    context: kind === 'message' ? kind : requestContext,
  });
  showToast(message, notice === 'cancelled' ? 'success' : 'danger');
}

/** Shows the outcome of a queued item, which can arrive on any screen. */
export function useQueueToasts(): void {
  const queue = useQueue();
  useEffect(() => queue.onNotice(showNotice), [queue]);
}
