import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocalFile } from '../../platform/types';
import { downloadFile, type RemoteFile } from '../../services/downloadService';

/** Downloads `remoteFile` each time the screen opens, and never while the screen shows it. */
export function useDownload(remoteFile: RemoteFile): UseQueryResult<LocalFile> {
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: ['downloads', remoteFile],
    queryFn: () => downloadFile(fileStore, remoteFile),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
