import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileStore } from '../types';

// The cache directory is private, is never backed up, and is readable by the share sheet on Android.
const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

export const fileStore: FileStore = {
  async downloadFile({ url, headers, name, mimeType, timeoutMs }) {
    const path = `${DOWNLOAD_DIRECTORY}/${name.replace(/[\s/\\:*?"<>|#%]+/g, '-')}`;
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

  async deleteDownloads() {
    if (await BlobUtil.fs.exists(DOWNLOAD_DIRECTORY)) {
      await BlobUtil.fs.unlink(DOWNLOAD_DIRECTORY);
    }
  },

  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    formData.append('file', { uri, name, type: mimeType });
    return formData;
  },
};
