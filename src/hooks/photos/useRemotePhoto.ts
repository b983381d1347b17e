import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalFile } from '../../platform/types';
import type { FileVariant } from '../../types/files';
import { useDownload } from '../files/useDownload';

// A stored photo never changes, so it is downloaded once per launch.
const PHOTO_CACHE_TIME_MS = Infinity;

/**
 * Downloads a photo to storage that sign-out erases. An `Image` with an Authorization header would
 * leave it in Android's image cache, for the next user of the phone.
 */
export function useRemotePhoto(photoPath: string, variant: FileVariant): UseQueryResult<LocalFile> {
  const path = `${photoPath}?variant=${variant}`;
  return useDownload({ path, name: `${path}.jpg`, mimeType: 'image/jpeg' }, PHOTO_CACHE_TIME_MS);
}
