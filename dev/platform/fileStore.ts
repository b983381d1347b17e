import type { FileStore } from '../../src/platform/types';

const PERSISTED_CACHE_NAME = 'persisted-files';
const PERSISTED_URI_PREFIX = '/persisted/';

const objectUrls: string[] = [];

function createObjectUrl(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  objectUrls.push(uri);
  return uri;
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await (uri.startsWith(PERSISTED_URI_PREFIX) ? caches.match(uri) : fetch(uri));
  if (!response) {
    throw new Error(`Persisted file ${uri} does not exist`);
  }
  return response.blob();
}

export const fileStore: FileStore = {
  async downloadFile({ url, headers, name, mimeType }) {
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      return { status: response.status, file: null };
    }
    const uri = createObjectUrl(await response.blob());
    return { status: response.status, file: { uri, name, mimeType } };
  },

  async shareFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },

  async deleteDownloads() {
    objectUrls.splice(0).forEach(uri => URL.revokeObjectURL(uri));
  },

  async persistFile(file) {
    const uri = `${PERSISTED_URI_PREFIX}${crypto.randomUUID()}`;
    const cache = await caches.open(PERSISTED_CACHE_NAME);
    await cache.put(uri, new Response(await readBlob(file.uri)));
    return { ...file, uri };
  },

  async deletePersistedFile({ uri }) {
    const cache = await caches.open(PERSISTED_CACHE_NAME);
    await cache.delete(uri);
  },

  async resolveUri({ uri }) {
    return createObjectUrl(await readBlob(uri));
  },

  async createFormData({ uri, name }) {
    const formData = new FormData();
    formData.append('file', await readBlob(uri), name);
    return formData;
  },
};
