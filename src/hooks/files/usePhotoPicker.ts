import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import type { PhotoPickRequest } from '../../platform/types';
import type { LocalFile } from '../../types/files';
import { createClientId } from '../../utils/clientId';
import { getErrorMessage } from '../../utils/errorMessages';
import { createFileError } from '../../utils/files/fileErrors';
import { assertFileSize } from '../../utils/files/fileSize';
import { useServerConfig } from '../common/useServerConfig';

const JPEG_QUALITY = 85;

type PickOutcome = { photos: LocalFile[]; errorMessage?: string };

type PhotoPickerState = {
  pickPhotos: (request: PhotoPickRequest) => void;
  isPending: boolean;
  /** Why the last pick, or one of its photos, was rejected. */
  errorMessage: string | undefined;
  clearError: () => void;
};

/** Opens the camera or the library. `onPicked` gets the usable photos: resized, uniquely named JPEGs. */
export function usePhotoPicker(onPicked: (photos: LocalFile[]) => void): PhotoPickerState {
  const { t } = useTranslation();
  const { imageResizer, photoPicker } = usePlatform();
  const { limits } = useServerConfig();

  async function resizePhoto(file: LocalFile): Promise<LocalFile> {
    const photo = await imageResizer
      .resizeToJpeg(file, { maxSideLength: limits.photoMaxSideLength, quality: JPEG_QUALITY })
      .catch((error: unknown) => {
        throw createFileError('photo_damaged', error);
      });
    assertFileSize(photo, limits.photoMaxBytes);
    return { ...photo, name: `photo-${createClientId()}.jpg` };
  }

  async function pickAndResizePhotos(request: PhotoPickRequest): Promise<PickOutcome> {
    const result = await photoPicker.pickPhotos(request);
    if ('failure' in result) {
      return { photos: [], errorMessage: t(`photos.pickerFailures.${result.failure}`) };
    }

    const outcome: PickOutcome = { photos: [] };
    if (result.files.length > request.maxCount) {
      outcome.errorMessage = t('photos.tooMany', { count: request.maxCount });
    }
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const file of result.files.slice(0, request.maxCount)) {
      try {
        outcome.photos.push(await resizePhoto(file));
      } catch (error) {
        outcome.errorMessage = getErrorMessage(error);
      }
    }
    return outcome;
  }

  const { mutate, isPending, data, reset } = useMutation({
    mutationFn: pickAndResizePhotos,
    onSuccess({ photos }) {
      if (photos.length > 0) {
        onPicked(photos);
      }
    },
  });
  return { pickPhotos: mutate, isPending, errorMessage: data?.errorMessage, clearError: reset };
}
