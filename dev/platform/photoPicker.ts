import type { PhotoPicker } from '../../src/platform/types';
import { openFileDialog } from './fileDialog';

/** The file dialog stands in for both the camera and the library. */
export const photoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount }) {
    const multiple = source === 'library' && maxCount > 1;
    return { files: await openFileDialog({ accept: 'image/*', multiple }) };
  },
};
