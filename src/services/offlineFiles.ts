import { onlineManager } from '@tanstack/react-query';
import type { FileStore } from '../platform/types';
import {
  findOfflineCopy,
  listOfflineCopies,
  useOfflineFileStore,
  type OfflineCopy,
} from '../stores/offlineFileStore';
import { useSessionStore } from '../stores/sessionStore';
import type { User } from '../types/api';
import { ApiError, isAccessError } from '../utils/apiError';
import { getActiveMemberships } from '../utils/memberships/memberships';
import {
  checkFileAccess,
  createStatusError,
  requestFile,
  type DownloadOptions,
  type RemoteFile,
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

/** Returns a value that changes whenever `user` gains or loses a role or a membership. */
export function getAccessKey(user: User | null): string {
  return user ? [...user.roles, ...getActiveMemberships(user).map(({ id }) => id)].join() : '';
}

function createAccessCheck(): OfflineCopy['accessCheck'] {
  return { timeMs: Date.now(), accessKey: getAccessKey(useSessionStore.getState().user) };
}

function listOtherCopies(path: string): OfflineCopy[] {
  return listOfflineCopies().filter(copy => copy.path !== path);
}

/** Stores `copies`, and then deletes the files that are no longer among them. */
async function replaceCopies(fileStore: FileStore, copies: OfflineCopy[]): Promise<void> {
  const keptUris = copies.map(({ file }) => file.uri);
  const removedCopies = listOfflineCopies().filter(({ file }) => !keptUris.includes(file.uri));
  await useOfflineFileStore.setState({ copies });
  await Promise.all(removedCopies.map(({ file }) => fileStore.deletePersistedFile(file)));
}

export function eraseOfflineCopy(fileStore: FileStore, path: string): Promise<void> {
  return replaceCopies(fileStore, listOtherCopies(path));
}

export async function eraseDownloads(fileStore: FileStore): Promise<void> {
  await Promise.all([useOfflineFileStore.setState({ copies: [] }), fileStore.deleteDownloads()]);
}

/** Returns null when there is no copy, or when its file is missing. */
async function openStoredCopy(fileStore: FileStore, path: string): Promise<OpenedFile | null> {
  const copy = findOfflineCopy(path);
  const resolvedUri = copy && (await fileStore.resolveUri(copy.file).catch(() => null));
  return resolvedUri ? { ...copy, resolvedUri, isCurrent: false } : null;
}

async function refreshCopy(
  fileStore: FileStore,
  remoteFile: RemoteFile,
  storedCopy: OfflineCopy | null,
  options: OpenOptions,
): Promise<OpenedFile> {
  const { path } = remoteFile;
  const { accessToken } = useSessionStore.getState();
  const accessCheck = createAccessCheck();
  const download = await requestFile(fileStore, remoteFile, {
    ...options,
    etag: storedCopy?.etag,
    isPersisted: true,
  });

  const { file, etag } = download.status === 304 && storedCopy ? storedCopy : download;
  if (!file) {
    throw createStatusError(path, download.status);
  }
  if (useSessionStore.getState().accessToken !== accessToken) {
    await fileStore.deletePersistedFile(file);
    throw new Error(`The session ended during the download of ${path}`);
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

/** Asks the server about each copy that was last checked a day ago, or under other memberships. */
export async function eraseInaccessibleCopies(fileStore: FileStore): Promise<void> {
  const accessCheck = createAccessCheck();
  const dueCopies = listOfflineCopies().filter(
    ({ accessCheck: { accessKey, timeMs } }) =>
      accessKey !== accessCheck.accessKey || accessCheck.timeMs - timeMs > ACCESS_CHECK_INTERVAL_MS,
  );

  for (const { path } of dueCopies) {
    try {
      await checkFileAccess(path);
      await replaceCopies(
        fileStore,
        listOfflineCopies().map(copy => (copy.path === path ? { ...copy, accessCheck } : copy)),
      );
    } catch (error) {
      // After any other error the copy stays due, so the next call checks it again.
      if (isAccessError(error)) {
        await eraseOfflineCopy(fileStore, path);
      }
    }
  }
}
