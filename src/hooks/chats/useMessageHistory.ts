import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { listMessages } from '../../services/chats/messageService';
import type { Page } from '../../types/api';
import type { Message } from '../../types/chats';
import { mergeLatestPage } from '../../utils/chats/messages';
import { getLatestMessagesKey } from './messageCache';

export type OlderMessages = {
  status: 'none' | 'available' | 'loading' | 'failed';
  loadPage: () => void;
};

export type MessageHistory = {
  latestQuery: UseQueryResult<Page<Message>>;
  /** Newest first. Undefined until the latest page has loaded. */
  messages: Message[] | undefined;
  olderMessages: OlderMessages;
  /** Erases the content of a loaded message, which may be on a page that is not refetched. */
  markRemoved: (messageId: string) => void;
};

/**
 * Only the latest page is a query, so a push message costs one request and the offline cache holds
 * one page. Earlier messages accumulate in state while the screen is open.
 */
export function useMessageHistory(threadId: string | undefined): MessageHistory {
  const latestQuery = useQuery({
    queryKey: getLatestMessagesKey(threadId),
    queryFn: threadId ? () => listMessages(threadId) : skipToken,
  });
  const latestPage = latestQuery.data;
  const [history, setHistory] = useState(latestPage);
  const [mergedPage, setMergedPage] = useState(latestPage);

  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setHistory(latestPage && mergeLatestPage(history, latestPage));
  }

  const olderPage = useMutation({
    mutationFn: (request: { threadId: string; cursor: string }) =>
      listMessages(request.threadId, request.cursor),
    // The cursor differs when a new latest page has replaced the history during the request.
    onSuccess: ({ items, nextCursor }, { cursor }) =>
      setHistory(current =>
        current?.nextCursor === cursor
          ? { items: [...current.items, ...items], nextCursor }
          : current,
      ),
  });

  function getOlderStatus(): OlderMessages['status'] {
    if (!history?.nextCursor) {
      return 'none';
    }
    if (olderPage.isPending) {
      return 'loading';
    }
    return olderPage.isError ? 'failed' : 'available';
  }

  function loadPage(): void {
    if (threadId && history?.nextCursor && !olderPage.isPending) {
      olderPage.mutate({ threadId, cursor: history.nextCursor });
    }
  }

  function markRemoved(messageId: string): void {
    const eraseContent = (message: Message): Message =>
      message.id === messageId
        ? { ...message, isRemoved: true, text: '', attachmentUrl: null }
        : message;
    setHistory(current => current && { ...current, items: current.items.map(eraseContent) });
  }

  return {
    latestQuery,
    messages: history?.items,
    olderMessages: { status: getOlderStatus(), loadPage },
    markRemoved,
  };
}
