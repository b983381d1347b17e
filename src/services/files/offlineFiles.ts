import { onlineManager } from '@tanstack/react-query';
import type { DownloadResult, FileStore } from '../../platform/types';
import {
  findOfflineCopy,
  listOfflineCopies,
  useOfflineFileStore,
  type OfflineCopy,
} from '../../stores/offlineFileStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { RemoteFile } from '../../types/files';
import { ApiError, isAccessError } from '../../utils/apiError';
import { getAccessKey, hasLostAccess } from '../../utils/memberships/accessKey';
import {
  checkFileAccess,
  createStatusError,
  requestFile,
  type DownloadOptions,
} from './downloadService';

export const OFFLINE_COPY_MAX_COUNT = 50;
const ACCESS_CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

export type OpenedFile = OfflineCopy & {
  /** A URI that a viewer can load. */
  resolvedUri: string;
  /** False when the server could not be asked whether the file has changed. */
  isCurrent: boolean;
};

type OpenOptions = Pick<DownloadOptions, 'signal' | 'onProgress'>;

function createAccessCheck(): OfflineCopy['accessCheck'] {
  return { timeMs: Date.now(), accessKey: getAccessKey(useSessionStore.getState().user) };
}

function listOtherCopies(path: string): OfflineCopy[] {
  return listOfflineCopies().filter(copy => copy.path !== path);
}

/** Stores `copies`, and then deletes the files that are no longer among them. */
async function replaceCopies(fileStore: FileStore, copies: OfflineCopy[]): Promise<void> {
  const retainedUris = copies.map(({ file }) => file.uri);
  const removedCopies = listOfflineCopies().filter(({ file }) => !retainedUris.includes(file.uri));
  await useOfflineFileStore.setState({ copies });
  await Promise.all(removedCopies.map(({ file }) => fileStore.deletePersistedFile(file)));
}

function eraseOfflineCopy(fileStore: FileStore, path: string): Promise<void> {
  return replaceCopies(fileStore, listOtherCopies(path));
}

export async function eraseDownloads(fileStore: FileStore): Promise<void> {
  await Promise.all([
    useOfflineFileStore.setState({ copies: [], photos: [] }),
    fileStore.deleteDownloads(),
  ]);
}

/** Returns null when there is no copy, or when its file is missing. */
async function openStoredCopy(fileStore: FileStore, path: string): Promise<OpenedFile | null> {
  const copy = findOfflineCopy(path);
  const resolvedUri = copy && (await fileStore.resolveUri(copy.file).catch(() => null));
  return resolvedUri ? { ...copy, resolvedUri, isCurrent: false } : null;
}

/** Discards a download that completes after sign-out has erased the stored files. */
export async function requestPersistedFile(
  fileStore: FileStore,
  remoteFile: RemoteFile,
  options: DownloadOptions = {},
): Promise<DownloadResult> {
  const { accessToken } = useSessionStore.getState();
  const download = await requestFile(fileStore, remoteFile, { ...options, isPersisted: true });
  if (useSessionStore.getState().accessToken === accessToken) {
    return download;
  }
  if (download.file) {
    await fileStore.deletePersistedFile(download.file);
  }
  throw new Error(`The session ended during the download of ${remoteFile.path}`);
}

async function refreshCopy(
  fileStore: FileStore,
  remoteFile: RemoteFile,
  storedCopy: OfflineCopy | null,
  options: OpenOptions,
): Promise<OpenedFile> {
  const { path } = remoteFile;
  const accessCheck = createAccessCheck();
  const download = await requestPersistedFile(fileStore, remoteFile, {
    ...options,
    etag: storedCopy?.etag,
  });

  const { file, etag } = download.status === 304 && storedCopy ? storedCopy : download;
  if (!file) {
    throw createStatusError(path, download.status);
  }

  const copy = { path, file, etag, accessCheck, updatedAtMs: Date.now() };
  await replaceCopies(fileStore, [copy, ...listOtherCopies(path)].slice(0, OFFLINE_COPY_MAX_COUNT));
  return { ...copy, resolvedUri: await fileStore.resolveUri(file), isCurrent: true };
}

function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === undefined || error.status === 429 || error.status >= 500)
  );
}

/** Opens the server's current file and keeps a copy, which is opened when the server is unavailable. */
export async function openRemoteFile(
  fileStore: FileStore,
  remoteFile: RemoteFile,
  options: OpenOptions = {},
): Promise<OpenedFile> {
  const storedCopy = await openStoredCopy(fileStore, remoteFile.path);
  if (storedCopy && !onlineManager.isOnline()) {
    return storedCopy;
  }

  try {
    return await refreshCopy(fileStore, remoteFile, storedCopy, options);
  } catch (error) {
    if (storedCopy && isTransientError(error)) {
      return storedCopy;
    }
    if (isAccessError(error)) {
      await eraseOfflineCopy(fileStore, remoteFile.path);
    }
    throw error;
  }
}

async function checkCopies(fileStore: FileStore, copies: OfflineCopy[]): Promise<void> {
  const accessCheck = createAccessCheck();
  for (const { path, accessCheck: lastCheck } of copies) {
    try {
      await checkFileAccess(path);
      await replaceCopies(
        fileStore,
        listOfflineCopies().map(copy => (copy.path === path ? { ...copy, accessCheck } : copy)),
      );
    } catch (error) {
      // After a revocation, a copy is kept only if the server confirms it.
      if (isAccessError(error) || hasLostAccess(lastCheck.accessKey, accessCheck.accessKey)) {
        await eraseOfflineCopy(fileStore, path);
      }
    }
  }
}

/** Revalidates each copy that was last checked a day ago, or under other memberships. */
export function eraseInaccessibleCopies(fileStore: FileStore): Promise<void> {
  const { accessKey, timeMs } = createAccessCheck();
  const dueCopies = listOfflineCopies().filter(
    ({ accessCheck }) =>
      accessCheck.accessKey !== accessKey || timeMs - accessCheck.timeMs > ACCESS_CHECK_INTERVAL_MS,
  );
  return checkCopies(fileStore, dueCopies);
}

/** Revalidates each copy whose API path starts with `pathPrefix`. */
export function eraseWithdrawnCopies(fileStore: FileStore, pathPrefix: string): Promise<void> {
  return checkCopies(
    fileStore,
    listOfflineCopies().filter(({ path }) => path.startsWith(pathPrefix)),
  );
}
