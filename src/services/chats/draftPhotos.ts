import type { FileStore } from '../../platform/types';
import { useDraftStore, type DraftPhoto } from '../../stores/draftStore';
import { GUEST_OWNER_ID } from '../../stores/sessionStore';
import type { LocalFile } from '../../types/files';
import { QueueItemError } from '../queue/failures';

async function updatePhotos(update: (photos: DraftPhoto[]) => DraftPhoto[]): Promise<void> {
  await useDraftStore.setState(({ photos }) => ({ photos: update(photos) }));
}

/** Stores copies, because the system can evict a picked file. */
export async function addDraftPhotos(
  fileStore: FileStore,
  draftKey: Omit<DraftPhoto, 'file'>,
  files: LocalFile[],
): Promise<void> {
  try {
    for (const file of files) {
      const copy = await fileStore.persistFile(file);
      await updatePhotos(photos => [...photos, { ...draftKey, file: copy }]);
    }
  } catch (error) {
    throw new QueueItemError('queue_storage_failed', `Photo was not stored: ${String(error)}`);
  }
}

/** A file that cannot be deleted only wastes space, so that error is ignored. */
export async function removeDraftPhotos(
  fileStore: FileStore,
  shouldRemove: (photo: DraftPhoto) => boolean,
): Promise<void> {
  const removedPhotos = useDraftStore.getState().photos.filter(shouldRemove);
  await updatePhotos(photos => photos.filter(photo => !shouldRemove(photo)));
  await Promise.allSettled(removedPhotos.map(({ file }) => fileStore.deletePersistedFile(file)));
}

/** Passes a guest's photos to `userId`, and erases those of any other user. */
export async function claimDraftPhotos(fileStore: FileStore, userId: string): Promise<void> {
  await updatePhotos(photos =>
    photos.map(photo => (photo.ownerId === GUEST_OWNER_ID ? { ...photo, ownerId: userId } : photo)),
  );
  await removeDraftPhotos(fileStore, photo => photo.ownerId !== userId);
}
