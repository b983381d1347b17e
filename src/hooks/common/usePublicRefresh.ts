import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHasAccessToken } from '../auth/useSessionUser';
import { refreshTopics } from './useRefresh';

const PUBLIC_TOPICS = ['articles', 'events', 'news'];
const REFRESH_INTERVAL_MS = 60_000;

/** A guest without a token receives no push messages, so the open screens are refetched instead. */
export function usePublicRefresh(): void {
  const queryClient = useQueryClient();
  const hasAccessToken = useHasAccessToken();

  useEffect(() => {
    const timer = setInterval(() => {
      if (!hasAccessToken && focusManager.isFocused()) {
        void refreshTopics(queryClient, PUBLIC_TOPICS);
      }
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, hasAccessToken]);
}
