import { useEffect } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { eraseInaccessibleCopies, getAccessKey } from '../../services/offlineFiles';
import { useSessionUser } from '../auth/useSessionUser';
import { useIsOnline } from '../common/useIsOnline';

/** Erases the PDFs that the user may no longer read: on launch, reconnect and a membership change. */
export function useOfflineAccessCheck(): void {
  const { fileStore } = usePlatform();
  const accessKey = getAccessKey(useSessionUser());
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      void eraseInaccessibleCopies(fileStore);
    }
  }, [fileStore, accessKey, isOnline]);
}
