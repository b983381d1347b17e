import type { FileStore } from '../../src/platform/types';

const objectUrls: string[] = [];

export const fileStore: FileStore = {
  async downloadFile({ url, headers, name, mimeType }) {
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      return { status: response.status, file: null };
    }
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.push(uri);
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

  async createFormData({ uri, name }) {
    const response = await fetch(uri);
    const formData = new FormData();
    formData.append('file', await response.blob(), name);
    return formData;
  },
};
