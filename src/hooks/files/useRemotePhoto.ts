import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { openRemotePhoto } from '../../services/files/offlinePhotos';
import type { FileVariant } from '../../types/files';

/**
 * Downloads a photo to storage that sign-out erases. An `Image` with an Authorization header would
 * leave it in Android's image cache, for the next user of the phone.
 */
export function useRemotePhoto(
  photoPath: string,
  variant: FileVariant,
): UseQueryResult<{ uri: string }> {
  const { fileStore } = usePlatform();
  const path = `${photoPath}?variant=${variant}`;
  const remoteFile = { path, name: 'photo.jpg', mimeType: 'image/jpeg' };
  return useQuery({
    queryKey: ['photos', path],
    queryFn: async () => ({ uri: await openRemotePhoto(fileStore, remoteFile) }),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
