import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocalFile } from '../../platform/types';
import { downloadFile, type RemoteFile } from '../../services/downloadService';

/** Downloads `remoteFile` again only after it has been off the screen for `cacheTimeMs`. */
export function useDownload(
  remoteFile: RemoteFile,
  cacheTimeMs: number = 0,
): UseQueryResult<LocalFile> {
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: ['downloads', remoteFile],
    queryFn: () => downloadFile(fileStore, remoteFile),
    staleTime: Infinity,
    gcTime: cacheTimeMs,
    meta: { isPersisted: false },
  });
}
