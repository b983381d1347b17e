import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createClientId } from '../../utils/clientId';
import type { FileStore, LocalFile } from '../types';

// The cache directory is private, is never backed up, and is readable by the share sheet on Android.
const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

const PERSISTED_URI_PREFIX = 'persisted:';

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

export const fileStore: FileStore = {
  async downloadFile({ url, headers, name, mimeType, timeoutMs }) {
    const path = `${DOWNLOAD_DIRECTORY}/${sanitizeFileName(name)}`;
    await createDirectoryIfMissing(DOWNLOAD_DIRECTORY);
    const response = await BlobUtil.config({ path, overwrite: true, timeout: timeoutMs }).fetch(
      'GET',
      url,
      headers,
    );

    const { status } = response.info();
    if (status !== 200) {
      await BlobUtil.fs.unlink(path);
      return { status, file: null };
    }
    return { status, file: { uri: `file://${path}`, name, mimeType } };
  },

  async shareFile({ uri, name, mimeType }) {
    await Share.open({ url: uri, title: name, type: mimeType, failOnCancel: false });
  },

  deleteDownloads: () => deletePathIfPresent(DOWNLOAD_DIRECTORY),

  async persistFile(file) {
    const directory = getPersistedDirectory();
    await createDirectoryIfMissing(directory);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(directory);
    }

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
