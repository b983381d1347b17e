import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocalFile } from '../../types/files';
import { showErrorToast } from '../../utils/toasts';

export function useShareFile(): UseMutationResult<void, Error, LocalFile> {
  const { fileStore } = usePlatform();
  return useMutation({
    mutationFn: file => fileStore.shareFile(file),
    onError: error => showErrorToast(error),
  });
}
