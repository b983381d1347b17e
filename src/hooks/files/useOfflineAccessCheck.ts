import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { eraseInaccessibleCopies, eraseWithdrawnCopies } from '../../services/files/offlineFiles';
import { eraseInaccessiblePhotos } from '../../services/files/offlinePhotos';
import { getAccessKey } from '../../utils/memberships/accessKey';
import { useSessionUser } from '../auth/useSessionUser';
import { useIsOnline } from '../common/useIsOnline';

/** Staff can withdraw the PDFs of these records. A topic is also the first segment of their paths. */
const WITHDRAWABLE_TOPICS = ['contracts', 'documents', 'requests'];

/** Erases the stored files that the user may no longer read. */
export function useOfflineAccessCheck(): void {
  const { fileStore } = usePlatform();
  const accessKey = getAccessKey(useSessionUser());
  const isOnline = useIsOnline();

  // isOnline is a dependency so that a check that failed is repeated on reconnect.
  useEffect(() => {
    void eraseInaccessiblePhotos(fileStore);
    void eraseInaccessibleCopies(fileStore);
  }, [fileStore, accessKey, isOnline]);

  // As queries, these run on mount, foreground and reconnect, and whenever their topic changes.
  useQueries({
    queries: WITHDRAWABLE_TOPICS.map(topic => ({
      queryKey: [topic, 'offlineCopies'],
      queryFn: () => eraseWithdrawnCopies(fileStore, `/${topic}/`).then(() => null),
      meta: { isPersisted: false },
    })),
  });
}
