import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
} from 'react-native-image-picker';
import type { LocalFile } from '../../types/files';
import type { PhotoPicker, PhotoPickFailure } from '../types';

const FAILURES: Record<ErrorCode, PhotoPickFailure> = {
  camera_unavailable: 'noCamera',
  permission: 'denied',
  others: 'unknown',
};

function toLocalFiles({ uri, fileName = 'photo', type = 'image/jpeg' }: Asset): LocalFile[] {
  return uri ? [{ uri, name: fileName, mimeType: type }] : [];
}

export const photoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount }) {
    const { errorCode, assets = [] } =
      source === 'camera'
        ? await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
        : await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });

    return errorCode ? { failure: FAILURES[errorCode] } : { files: assets.flatMap(toLocalFiles) };
  },
};
