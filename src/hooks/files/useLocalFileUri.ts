import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocalFile } from '../../types/files';

export function useLocalFileUri(file: LocalFile): UseQueryResult<string> {
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: ['localFiles', file.uri],
    queryFn: () => fileStore.resolveUri(file),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
