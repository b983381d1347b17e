import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { downloadFile } from '../../services/files/downloadService';
import { openRemoteFile } from '../../services/files/offlineFiles';
import type { LocalFile, RemoteFile } from '../../types/files';
import { showErrorToast } from '../../utils/toasts';

/** Opens the share sheet with a file from the API. `usesOfflineCopy` keeps the file for offline use. */
export function useShareRemoteFile({ usesOfflineCopy = false } = {}): UseMutationResult<
  void,
  Error,
  RemoteFile
> {
  const { fileStore } = usePlatform();

  async function getLocalFile(remoteFile: RemoteFile): Promise<LocalFile> {
    if (!usesOfflineCopy) {
      return downloadFile(fileStore, remoteFile);
    }
    const { file } = await openRemoteFile(fileStore, remoteFile);
    return { ...file, name: remoteFile.name };
  }

  return useMutation({
    mutationFn: async remoteFile => fileStore.shareFile(await getLocalFile(remoteFile)),
    onError: error => showErrorToast(error),
  });
}
