import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  getReadership,
  markAnnouncementRead,
  sendAnnouncementReminder,
} from '../../services/news/newsService';
import type { NewsItem, NewsReadership } from '../../types/news';
import { useSessionUser } from '../auth/useSessionUser';
import { useIsOnline } from '../common/useIsOnline';
import { useSaveMutation } from '../common/useWriteMutations';
import { NEWS_TOPIC } from './useNews';

// The server pushes no change for a read, because thousands can follow one announcement.
const READERSHIP_POLL_INTERVAL_MS = 30_000;

export function useReadership(newsItemId: string): UseQueryResult<NewsReadership> {
  return useQuery({
    // A key that ended with the id would make a 403 erase the cached announcement too.
    queryKey: [NEWS_TOPIC, 'readership', { newsItemId }],
    queryFn: () => getReadership(newsItemId),
    refetchInterval: READERSHIP_POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

export function useSendReminder(newsItemId: string): UseMutationResult<void, Error, void> {
  return useSaveMutation([NEWS_TOPIC], () => sendAnnouncementReminder(newsItemId));
}

/** Reports that a signed-in user has opened an announcement, as soon as the app is online. */
export function useMarkAnnouncementRead(item: NewsItem | undefined): void {
  const isSignedIn = useSessionUser() !== null;
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({ mutationFn: markAnnouncementRead });
  const announcementId = item?.kind === 'announcement' ? item.id : undefined;

  useEffect(() => {
    if (announcementId && isSignedIn && isOnline) {
      markRead(announcementId);
    }
  }, [announcementId, isSignedIn, isOnline, markRead]);
}
