import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { markReadThrough } from '../../services/chats/messageService';
import type { Message } from '../../types/chats';
import { useIsForeground } from '../common/useIsForeground';
import { useIsOnline } from '../common/useIsOnline';
import { useRefreshThreads } from './useThreadLists';

/** Marks the thread as read through `visibleMessage`, but only while the user can see the screen. */
export function useMarkThreadRead(visibleMessage: Message | undefined, unreadCount: number): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: markReadThrough,
    onSuccess: useRefreshThreads(),
  });
  const shouldMarkRead = isFocused && isForeground && isOnline && unreadCount > 0;

  useEffect(() => {
    if (shouldMarkRead && visibleMessage) {
      markRead(visibleMessage);
    }
  }, [shouldMarkRead, visibleMessage, markRead]);
}
