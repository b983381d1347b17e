import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';
import type { OfflineQueue } from '../../services/queue/OfflineQueue';
import { useDeliveryStore, useQueueStore } from '../../stores/queueStore';
import { selectOwnerId, useSessionStore } from '../../stores/sessionStore';
import type { QueueEntry, QueueItem, QueueKind } from '../../types/queue';
import { ApiError } from '../../utils/apiError';
import { getEntryStatus } from '../../utils/queue/entries';
import { cacheSentMessage } from '../chats/messageCache';

export const QueueContext = createContext<OfflineQueue | null>(null);

export function useQueue(): OfflineQueue {
  const queue = useContext(QueueContext);
  if (!queue) {
    throw new Error('useQueue was called outside QueueProvider');
  }
  return queue;
}

/** Lists the unsent items of the current user or guest, oldest first. */
export function useUnsentItems(): QueueItem[] {
  const ownerId = useSessionStore(selectOwnerId);
  const items = useQueueStore(state => state.items);
  return useMemo(() => items.filter(item => item.ownerId === ownerId), [items, ownerId]);
}

/**
 * Lists the unsent items of `kind` with their statuses, oldest first. The server may already have
 * one of them, so a list omits an entry whose client id is on one of its records.
 */
export function useQueueEntries<Kind extends QueueKind>(kind: Kind): QueueEntry<Kind>[] {
  const items = useUnsentItems();
  const delivery = useDeliveryStore();

  return useMemo(() => {
    function toEntry(item: QueueItem<Kind>): QueueEntry<Kind> {
      const isSending = item.clientId === delivery.clientId;
      return {
        ...item,
        status: getEntryStatus(item, isSending),
        uploadProgress: isSending ? delivery.uploadProgress : null,
        error: item.problem && new ApiError(item.problem),
      };
    }
    return items.filter((item): item is QueueItem<Kind> => item.kind === kind).map(toEntry);
  }, [items, delivery, kind]);
}

/** From 0 to 1 while an item with photos is being sent; otherwise null. */
export function useUploadProgress(): number | null {
  return useDeliveryStore(state => state.uploadProgress);
}

/** Refetches the queries that each sent item has changed. */
export function useRefetchAfterSend(): void {
  const queue = useQueue();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function refetchTopic(topic: string): Promise<void> {
      // Invalidation alone would reuse a first load that started before the item arrived.
      await queryClient.cancelQueries({ queryKey: [topic] });
      await queryClient.invalidateQueries({ queryKey: [topic] });
    }
    return queue.onItemSent((topics, record) => {
      if ('threadId' in record) {
        cacheSentMessage(queryClient, record);
      }
      return Promise.all(topics.map(refetchTopic));
    });
  }, [queue, queryClient]);
}
