import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import { downloadFile, type RemoteFile } from '../../services/downloadService';
import { showErrorToast } from '../../utils/toasts';

/** Downloads a file from the API, and opens the share sheet with it. */
export function useShareRemoteFile(): UseMutationResult<void, Error, RemoteFile> {
  const { fileStore } = usePlatform();
  return useMutation({
    mutationFn: async remoteFile => fileStore.shareFile(await downloadFile(fileStore, remoteFile)),
    onError: error => showErrorToast(error),
  });
}
