import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { listMessages } from '../../services/chats/messageService';
import type { Page } from '../../types/api';
import type { Message } from '../../types/chats';
import {
  appendNewerPage,
  createRangeAtEnd,
  createRangeAtFirstUnread,
  hasNewerMessages,
  MESSAGE_PAGE_SIZE,
  type MessageRange,
} from '../../utils/chats/messageRange';
import { useMessageRange } from './useMessageRange';

export type AdjacentPage = {
  status: 'none' | 'available' | 'loading' | 'failed';
  loadPage: () => void;
};

export type MessageHistory = {
  query: UseQueryResult;
  range: MessageRange | undefined;
  olderPage: AdjacentPage;
  newerPage: AdjacentPage;
  setIsAtEnd: (isAtEnd: boolean) => void;
  /** Replaces the range with the latest page. */
  showLatestPage: () => void;
  /** Replaces the range with the one that the thread would open at. */
  showFirstUnread: () => void;
  /** Erases the content of a loaded message, which may be on a page that is not refetched. */
  markRemoved: (messageId: string) => void;
};

function getPageStatus(
  isAvailable: boolean,
  { isPending, isError }: { isPending: boolean; isError: boolean },
): AdjacentPage['status'] {
  if (!isAvailable) {
    return 'none';
  }
  if (isPending) {
    return 'loading';
  }
  return isError ? 'failed' : 'available';
}

/** A thread's range of messages, with the actions that extend and change it. */
export function useMessageHistory(threadId: string | undefined): MessageHistory {
  const { query, range, updateRange } = useMessageRange(threadId);
  const olderCursor = range?.page?.nextCursor;
  const hasNewerPage = range !== undefined && hasNewerMessages(range);

  function updatePage(transform: (page: Page<Message>) => Page<Message>): void {
    updateRange(current => ({ ...current, page: current.page && transform(current.page) }));
  }

  // Each result is dropped when another range has replaced the one that it would extend.
  const olderMutation = useMutation({
    mutationFn: (request: { threadId: string; cursor: string }) =>
      listMessages(request.threadId, { cursor: request.cursor }),
    onSuccess: ({ items, nextCursor }, { cursor }) =>
      updatePage(page =>
        page.nextCursor === cursor ? { items: [...page.items, ...items], nextCursor } : page,
      ),
  });
  const newerMutation = useMutation({
    mutationFn: (request: { threadId: string; before: number }) =>
      listMessages(request.threadId, { before: request.before }),
    onSuccess: (page, { before }) =>
      updateRange(current =>
        current.endSequenceNumber + MESSAGE_PAGE_SIZE === before
          ? appendNewerPage(current, page, before)
          : current,
      ),
  });

  function loadOlderPage(): void {
    if (threadId && olderCursor && !olderMutation.isPending) {
      olderMutation.mutate({ threadId, cursor: olderCursor });
    }
  }

  function loadNewerPage(): void {
    if (threadId && hasNewerPage && !newerMutation.isPending) {
      newerMutation.mutate({ threadId, before: range.endSequenceNumber + MESSAGE_PAGE_SIZE });
    }
  }

  function markRemoved(messageId: string): void {
    const eraseContent = (message: Message): Message =>
      message.id === messageId
        ? { ...message, isRemoved: true, text: '', attachmentUrl: null }
        : message;
    updatePage(page => ({ ...page, items: page.items.map(eraseContent) }));
  }

  return {
    query,
    range,
    olderPage: {
      status: getPageStatus(Boolean(olderCursor), olderMutation),
      loadPage: loadOlderPage,
    },
    newerPage: { status: getPageStatus(hasNewerPage, newerMutation), loadPage: loadNewerPage },
    setIsAtEnd: isAtEnd =>
      updateRange(current => (current.isAtEnd === isAtEnd ? current : { ...current, isAtEnd })),
    showLatestPage: () =>
      updateRange(current => createRangeAtEnd({ ...current, revision: current.revision + 1 })),
    showFirstUnread: () =>
      updateRange(current =>
        createRangeAtFirstUnread({ ...current, revision: current.revision + 1 }),
      ),
    markRemoved,
  };
}
