import type { FileStore } from '../../platform/types';
import { useOfflineFileStore, type OfflinePhoto } from '../../stores/offlineFileStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { LocalFile, RemoteFile } from '../../types/files';
import { getAccessKey, hasLostAccess } from '../../utils/memberships/accessKey';
import { createStatusError } from './downloadService';
import { requestPersistedFile } from './offlineFiles';

const OFFLINE_PHOTO_MAX_COUNT = 300;

function listPhotos(): OfflinePhoto[] {
  return useOfflineFileStore.getState().photos;
}

async function replacePhotos(fileStore: FileStore, photos: OfflinePhoto[]): Promise<void> {
  const removedPhotos = listPhotos().filter(photo => !photos.includes(photo));
  await useOfflineFileStore.setState({ photos });
  await Promise.all(removedPhotos.map(({ file }) => fileStore.deletePersistedFile(file)));
}

async function downloadPhoto(fileStore: FileStore, remoteFile: RemoteFile): Promise<LocalFile> {
  const { path } = remoteFile;
  const accessKey = getAccessKey(useSessionStore.getState().user);
  const { status, file } = await requestPersistedFile(fileStore, remoteFile);
  if (!file) {
    throw createStatusError(path, status);
  }
  const photos = [{ path, file, accessKey }, ...listPhotos().filter(photo => photo.path !== path)];
  await replacePhotos(fileStore, photos.slice(0, OFFLINE_PHOTO_MAX_COUNT));
  return file;
}

/** Resolves to a URI that an Image can load. The photo is downloaded unless it is stored. */
export async function openRemotePhoto(
  fileStore: FileStore,
  remoteFile: RemoteFile,
): Promise<string> {
  const storedPhoto = listPhotos().find(photo => photo.path === remoteFile.path);
  const storedUri = storedPhoto && (await fileStore.resolveUri(storedPhoto.file).catch(() => null));
  return storedUri ?? fileStore.resolveUri(await downloadPhoto(fileStore, remoteFile));
}

/** Erases the photos that were downloaded under a membership that has since been revoked. */
export function eraseInaccessiblePhotos(fileStore: FileStore): Promise<void> {
  const accessKey = getAccessKey(useSessionStore.getState().user);
  return replacePhotos(
    fileStore,
    listPhotos().filter(photo => !hasLostAccess(photo.accessKey, accessKey)),
  );
}
