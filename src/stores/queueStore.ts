import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { QueueItem } from '../types/queue';
import { ApiError, isClientError } from '../utils/apiError';
import { selectOwnerId, useSessionStore } from './sessionStore';
import { storage } from './storage';

/** `items` are in sending order. */
type QueueState = { items: QueueItem[] };

type ItemV1 = Omit<
  QueueItem,
  'retryProblem' | 'unconfirmedVersion' | 'isDiscarded' | 'savedRecordId'
>;

/** Version 1 did not record attempts, so the server may have any uploaded item that it has not rejected. */
function migrateItemV1(item: ItemV1): QueueItem {
  const isUploaded = item.photos.every(photo => photo.uploadUrl !== null);
  const isRejected = item.problem !== null && isClientError(new ApiError(item.problem));
  return {
    ...item,
    retryProblem: null,
    unconfirmedVersion: isUploaded && !isRejected ? 'current' : null,
    isDiscarded: false,
    savedRecordId: null,
  };
}

export const useQueueStore = create<QueueState>()(
  persist((): QueueState => ({ items: [] }), {
    name: 'queue',
    version: 2,
    migrate: stateV1 => ({ items: (stateV1 as { items: ItemV1[] }).items.map(migrateItemV1) }),
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

type DeliveryState = { clientId: string | null; uploadProgress: number | null };

/** The item that is being sent. It is separate because every change to the queue is written to storage. */
export const useDeliveryStore = create<DeliveryState>(() => ({
  clientId: null,
  uploadProgress: null,
}));

/** Lists the items of the current user or guest. */
export function listOwnItems(): QueueItem[] {
  const ownerId = selectOwnerId(useSessionStore.getState());
  return useQueueStore.getState().items.filter(item => item.ownerId === ownerId);
}

export function findOwnItem(clientId: string): QueueItem | undefined {
  return listOwnItems().find(item => item.clientId === clientId);
}

/** Applies `update` at once, and resolves when the result is in storage. */
export async function updateItems(update: (items: QueueItem[]) => QueueItem[]): Promise<void> {
  await useQueueStore.setState(({ items }) => ({ items: update(items) }));
}

export function updateItem(clientId: string, changes: Partial<QueueItem>): Promise<void> {
  return updateItems(items =>
    items.map(item => (item.clientId === clientId ? { ...item, ...changes } : item)),
  );
}
