import type { FileStore } from '../../platform/types';
import { updateItems, useQueueStore } from '../../stores/queueStore';
import { GUEST_OWNER_ID, selectOwnerId, useSessionStore } from '../../stores/sessionStore';
import type { QueueDraft, QueueItem, QueueKind, QueuePhoto } from '../../types/queue';
import { createClientId } from '../../utils/clientId';
import { QueueItemError } from './failures';

/** A file that cannot be deleted only wastes space, so the error is ignored. */
async function deletePhotos(fileStore: FileStore, photos: QueuePhoto[]): Promise<void> {
  await Promise.allSettled(photos.map(({ file }) => fileStore.deletePersistedFile(file)));
}

/** Resolves to the new item's client id once the item and copies of its photos are in storage. */
export async function addItem(
  fileStore: FileStore,
  { kind, payload, photos: files = [] }: QueueDraft<QueueKind>,
): Promise<string> {
  const ownerId = selectOwnerId(useSessionStore.getState());
  if (ownerId === null) {
    throw new Error(`An item of kind "${kind}" was queued without a user or a guest`);
  }

  const clientId = createClientId();
  const createdAt = new Date().toISOString();
  const photos: QueuePhoto[] = [];
  try {
    for (const file of files) {
      photos.push({ file: await fileStore.persistFile(file), uploadUrl: null });
    }
    await updateItems(items => [
      ...items,
      { kind, clientId, ownerId, createdAt, payload, photos, serverErrorCount: 0, problem: null },
    ]);
    return clientId;
  } catch (error) {
    await Promise.allSettled([
      updateItems(items => items.filter(item => item.clientId !== clientId)),
      deletePhotos(fileStore, photos),
    ]);
    throw new QueueItemError('queue_storage_failed', `Item was not stored: ${String(error)}`);
  }
}

export async function removeItems(
  fileStore: FileStore,
  shouldRemove: (item: QueueItem) => boolean,
): Promise<void> {
  const removedItems = useQueueStore.getState().items.filter(shouldRemove);
  const photos = removedItems.flatMap(item => item.photos);
  await updateItems(items => items.filter(item => !shouldRemove(item)));
  await deletePhotos(fileStore, photos);
}

/** Passes a guest's items to `userId`, and erases those of any other user. */
export async function claimItems(fileStore: FileStore, userId: string): Promise<void> {
  await updateItems(items =>
    items.map(item => (item.ownerId === GUEST_OWNER_ID ? { ...item, ownerId: userId } : item)),
  );
  await removeItems(fileStore, item => item.ownerId !== userId);
}
