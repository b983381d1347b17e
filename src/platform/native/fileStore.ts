import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { LocalFile } from '../../types/files';
import { createClientId } from '../../utils/clientId';
import { StorageFullError } from '../StorageFullError';
import type { DownloadRequest, FileStore } from '../types';
import { downloadToPath } from './downloadToPath';

// The cache directory is private, is never backed up, and is readable by the share sheet on Android.
const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

const PERSISTED_URI_PREFIX = 'persisted:';
const PERSISTED_DOWNLOADS = 'downloads';

// A file name has at most 255 bytes, including its extension.
const BASE_NAME_MAX_BYTES = 240;
const UTF8_CHARACTER_MAX_BYTES = 4;

const STORAGE_PROBE_BYTES = 256 * 1024;

function getExtension(name: string): string {
  return /\.\w+$/.exec(name)?.[0] ?? '';
}

function truncateFileName(name: string): string {
  const extension = getExtension(name);
  const baseName = name.slice(0, name.length - extension.length);
  const isAscii = /^[ -~]*$/.test(baseName);
  const maxLength = isAscii ? BASE_NAME_MAX_BYTES : BASE_NAME_MAX_BYTES / UTF8_CHARACTER_MAX_BYTES;
  return Array.from(baseName).slice(0, maxLength).join('') + extension;
}

function sanitizeFileName(name: string): string {
  return name.replace(/[\s/\\:*?"<>|#%]+/g, '-');
}

/** iOS moves the app's container on every update, so a persisted URI holds only the file's name. */
function getPersistedDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/persisted`;
}

function findPersistedPath(uri: string): string | null {
  return uri.startsWith(PERSISTED_URI_PREFIX)
    ? `${getPersistedDirectory()}/${uri.slice(PERSISTED_URI_PREFIX.length)}`
    : null;
}

async function resolveUri({ uri }: LocalFile): Promise<string> {
  const path = findPersistedPath(uri);
  if (path === null) {
    return uri;
  }
  // React Native reports the upload of a missing file as a network error, which would be retried.
  if (!(await BlobUtil.fs.exists(path))) {
    throw new Error(`Persisted file ${path} does not exist`);
  }
  return `file://${encodeURI(path)}`;
}

async function createDirectoryIfMissing(path: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    if (!(await BlobUtil.fs.exists(path))) {
      throw error;
    }
  }
}

async function deletePathIfPresent(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

async function createPersistedDirectory(): Promise<string> {
  const directory = getPersistedDirectory();
  await createDirectoryIfMissing(directory);
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(directory);
  }
  return directory;
}

/** Returns a free path in the download directory: iOS neither moves nor copies over a file. */
async function clearDownloadPath(name: string): Promise<string> {
  const path = `${DOWNLOAD_DIRECTORY}/${truncateFileName(sanitizeFileName(name))}`;
  await createDirectoryIfMissing(DOWNLOAD_DIRECTORY);
  await deletePathIfPresent(path);
  return path;
}

/** Moves a complete download to its destination, and returns its URI. */
async function moveDownload(
  temporaryPath: string,
  { name, isPersisted }: DownloadRequest,
): Promise<string> {
  if (!isPersisted) {
    const path = await clearDownloadPath(name);
    await BlobUtil.fs.mv(temporaryPath, path);
    return `file://${path}`;
  }

  const directory = await createPersistedDirectory();
  await createDirectoryIfMissing(`${directory}/${PERSISTED_DOWNLOADS}`);
  const relativePath = `${PERSISTED_DOWNLOADS}/${createClientId()}${getExtension(name)}`;
  await BlobUtil.fs.mv(temporaryPath, `${directory}/${relativePath}`);
  return `${PERSISTED_URI_PREFIX}${relativePath}`;
}

/** The share sheet shows the file's name on disk, and on Android it reads only the cache directory. */
async function getShareableUri({ uri, name }: LocalFile): Promise<string> {
  const persistedPath = findPersistedPath(uri);
  if (persistedPath === null) {
    return uri;
  }
  const path = await clearDownloadPath(name);
  await BlobUtil.fs.cp(persistedPath, path);
  return `file://${path}`;
}

/**
 * Writes a probe file. BlobUtil reports a download's failed write as an interrupted transfer, and on
 * Android its `df` includes reserved blocks that an app cannot use.
 */
async function isStorageFull(): Promise<boolean> {
  const probePath = `${BlobUtil.fs.dirs.CacheDir}/${createClientId()}.probe`;
  try {
    await BlobUtil.fs.writeFile(probePath, '0'.repeat(STORAGE_PROBE_BYTES), 'utf8');
    return false;
  } catch {
    return true;
  } finally {
    await deletePathIfPresent(probePath);
  }
}

export const fileStore: FileStore = {
  async downloadFile(request) {
    const temporaryPath = `${DOWNLOAD_DIRECTORY}/${createClientId()}.part`;
    try {
      await createDirectoryIfMissing(DOWNLOAD_DIRECTORY);
      const { status, etag } = await downloadToPath(temporaryPath, request);
      if (status !== 200) {
        return { status, etag, file: null };
      }
      const uri = await moveDownload(temporaryPath, request);
      return { status, etag, file: { uri, name: request.name, mimeType: request.mimeType } };
    } catch (error) {
      if (await isStorageFull()) {
        throw new StorageFullError(`No free space for ${temporaryPath}: ${String(error)}`);
      }
      throw error;
    } finally {
      await deletePathIfPresent(temporaryPath);
    }
  },

  async writeFile(file, base64Content) {
    const path = await clearDownloadPath(file.name);
    await BlobUtil.fs.writeFile(path, base64Content, 'base64');
    return { ...file, uri: `file://${path}` };
  },

  async shareFile(file) {
    const url = await getShareableUri(file);
    await Share.open({ url, title: file.name, type: file.mimeType, failOnCancel: false });
  },

  async deleteDownloads() {
    await deletePathIfPresent(DOWNLOAD_DIRECTORY);
    await deletePathIfPresent(`${getPersistedDirectory()}/${PERSISTED_DOWNLOADS}`);
  },

  async persistFile(file) {
    const directory = await createPersistedDirectory();
    const sourcePath = decodeURIComponent((await resolveUri(file)).replace(/^file:\/\//, ''));
    // The name keeps its extension, without which iOS does not load an image.
    const fileName = `${createClientId()}-${sanitizeFileName(file.name)}`;
    await BlobUtil.fs.cp(sourcePath, `${directory}/${fileName}`);
    return { ...file, uri: `${PERSISTED_URI_PREFIX}${fileName}` };
  },

  async deletePersistedFile({ uri }) {
    const path = findPersistedPath(uri);
    if (path !== null) {
      await deletePathIfPresent(path);
    }
  },

  resolveUri,

  async createFormData(file) {
    const formData = new FormData();
    formData.append('file', { uri: await resolveUri(file), name: file.name, type: file.mimeType });
    return formData;
  },
};
