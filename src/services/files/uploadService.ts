import type { FileStore } from '../../platform/types';
import { updatePhotoUpload } from '../../stores/photoUploadStore';
import type { LocalFile, ProgressListener, Upload } from '../../types/files';
import { ApiError } from '../../utils/apiError';
import { createFileError } from '../../utils/files/fileErrors';
import { apiClient } from '../apiClient';

// 10 MB at 1 Mbit/s takes 80 seconds.
const UPLOAD_TIMEOUT_MS = 120_000;

type FileRequest = {
  path: string;
  params: object;
  file: LocalFile;
  onProgress?: ProgressListener;
};

/** Posts `file` as a multipart body. */
export async function postFile<Response>(
  fileStore: FileStore,
  { path, params, file, onProgress }: FileRequest,
): Promise<Response> {
  const body = await fileStore.createFormData(file).catch((error: unknown) => {
    throw createFileError('file_missing', error);
  });
  const { data } = await apiClient.postForm<Response>(path, body, {
    params,
    timeout: UPLOAD_TIMEOUT_MS,
    isRepeatable: true,
    // React Native on Android can report more bytes than the total.
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1) * 100),
  });
  return data;
}

/** A record that is sent with an upload older than a day is rejected with "upload_expired". */
export async function uploadPhoto(
  fileStore: FileStore,
  file: LocalFile,
  onProgress?: ProgressListener,
): Promise<Upload> {
  function reportProgress(percent: number): void {
    updatePhotoUpload(file.name, { percent });
    onProgress?.(percent);
  }

  reportProgress(0);
  try {
    return await postFile<Upload>(fileStore, {
      path: '/uploads',
      params: { kind: 'photo' },
      file,
      onProgress: reportProgress,
    });
  } catch (error) {
    if (error instanceof ApiError && (error.status === 413 || error.status === 422)) {
      updatePhotoUpload(file.name, { uploadError: error });
    }
    throw error;
  }
}

export function uploadPdf(
  fileStore: FileStore,
  file: LocalFile,
  onProgress?: ProgressListener,
): Promise<Upload> {
  return postFile(fileStore, { path: '/uploads', params: { kind: 'pdf' }, file, onProgress });
}
