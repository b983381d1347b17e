import { create } from 'zustand';
import type { ApiError } from '../utils/apiError';

/** `percent` is set once the photo is being sent, and `uploadError` when the photo itself is invalid. */
type PhotoUploadState = { percent?: number; uploadError?: ApiError };

/**
 * The upload of each photo, by its name. A picked photo has a unique name, which the offline
 * queue's copy keeps, so a form can follow the uploads of the photos that it has submitted.
 */
export const usePhotoUploadStore = create<Record<string, PhotoUploadState>>()(() => ({}));

export function updatePhotoUpload(photoName: string, changes: PhotoUploadState): void {
  usePhotoUploadStore.setState(uploads => ({ [photoName]: { ...uploads[photoName], ...changes } }));
}
