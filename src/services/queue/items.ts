import type { FileStore } from '../../platform/types';
import { findOwnItem, updateItems, useQueueStore } from '../../stores/queueStore';
import { GUEST_OWNER_ID, selectOwnerId, useSessionStore } from '../../stores/sessionStore';
import type { QueueDraft, QueueItem, QueueKind, QueuePhoto } from '../../types/queue';
import { createClientId } from '../../utils/clientId';
import { matchesFields } from '../../utils/fieldValues';
import { QueueItemError } from './failures';

/** Keeps the files of stored items. One that cannot be deleted only wastes space, so that is no error. */
export async function deleteUnusedPhotos(
  fileStore: FileStore,
  photos: QueuePhoto[],
): Promise<void> {
  const usedUris = useQueueStore.getState().items.flatMap(listPhotoUris);
  const unusedPhotos = photos.filter(({ file }) => !usedUris.includes(file.uri));
  await Promise.allSettled(unusedPhotos.map(({ file }) => fileStore.deletePersistedFile(file)));
}

function listPhotoUris(item: QueueItem): string[] {
  return item.photos.map(({ file }) => file.uri);
}

function hasSameContent(item: QueueItem, { payload, photos = [] }: QueueDraft<QueueKind>): boolean {
  return matchesFields(
    { payload, photoUris: photos.map(file => file.uri) },
    { payload: item.payload, photoUris: listPhotoUris(item) },
  );
}

export function findReplacedItem({
  replacedClientId,
}: QueueDraft<QueueKind>): QueueItem | undefined {
  return replacedClientId === undefined ? undefined : findOwnItem(replacedClientId);
}

/** Removes `removedItem` and appends `addedItem`, in one write. */
export function replaceItem(
  removedItem: QueueItem | undefined,
  addedItem: QueueItem | undefined,
): Promise<void> {
  const clientIds = [removedItem?.clientId, addedItem?.clientId];
  return updateItems(items =>
    items.filter(item => !clientIds.includes(item.clientId)).concat(addedItem ?? []),
  );
}

/** An edit keeps the client id, so that it cannot make a second record unless the user knows of the first. */
function getIdentity(
  draft: QueueDraft<QueueKind>,
  replacedItem: QueueItem | undefined,
): Pick<QueueItem, 'clientId' | 'unconfirmedVersion'> {
  if (!replacedItem || replacedItem.savedRecordId !== null) {
    return { clientId: createClientId(), unconfirmedVersion: null };
  }
  const { clientId, unconfirmedVersion } = replacedItem;
  const isEarlierUnconfirmed = unconfirmedVersion !== null && !hasSameContent(replacedItem, draft);
  return { clientId, unconfirmedVersion: isEarlierUnconfirmed ? 'earlier' : unconfirmedVersion };
}

/** Resolves to the item's client id once the item and copies of its photos are in storage. */
export async function addItem(fileStore: FileStore, draft: QueueDraft<QueueKind>): Promise<string> {
  const { kind, payload, photos: files = [] } = draft;
  const ownerId = selectOwnerId(useSessionStore.getState());
  if (ownerId === null) {
    throw new Error(`An item of kind "${kind}" was queued without a user or a guest`);
  }

  const replacedItem = findReplacedItem(draft);
  const item: QueueItem = {
    ...getIdentity(draft, replacedItem),
    kind,
    ownerId,
    createdAt: new Date().toISOString(),
    payload,
    photos: [],
    serverErrorCount: 0,
    problem: null,
    retryProblem: null,
    isDiscarded: false,
    savedRecordId: null,
  };
  try {
    for (const file of files) {
      const isCopy = replacedItem && listPhotoUris(replacedItem).includes(file.uri);
      item.photos.push({
        file: isCopy ? file : await fileStore.persistFile(file),
        uploadUrl: null,
      });
    }
    await replaceItem(replacedItem, item);
    return item.clientId;
  } catch (error) {
    await Promise.allSettled([
      replaceItem(item, replacedItem),
      deleteUnusedPhotos(fileStore, item.photos),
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
  await deleteUnusedPhotos(fileStore, photos);
}

/** Passes a guest's items to `userId`, and erases those of any other user. */
export async function claimItems(fileStore: FileStore, userId: string): Promise<void> {
  await updateItems(items =>
    items.map(item => (item.ownerId === GUEST_OWNER_ID ? { ...item, ownerId: userId } : item)),
  );
  await removeItems(fileStore, item => item.ownerId !== userId);
}
