import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { markReadThrough } from '../../services/chats/messageService';
import type { Message } from '../../types/chats';
import { useIsForeground } from '../common/useIsForeground';
import { useIsOnline } from '../common/useIsOnline';
import { useRefreshThreads } from './useThreadLists';

/** Scrolling sends one request when it pauses, not one for each message. */
const DEBOUNCE_MS = 300;

/** Marks the thread as read through `seenMessage`, but only while the user can see the screen. */
export function useMarkThreadRead(seenMessage: Message | undefined): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: markReadThrough,
    onSuccess: useRefreshThreads(),
  });
  const canMarkRead = isFocused && isForeground && isOnline;

  useEffect(() => {
    if (!canMarkRead || !seenMessage) {
      return undefined;
    }
    const timer = setTimeout(() => markRead(seenMessage), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [canMarkRead, seenMessage, markRead]);
}
