import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { listMessages } from '../../services/chats/messageService';
import {
  appendNewerPage,
  applyLatestPage,
  type MessageRange,
} from '../../utils/chats/messageRange';
import { getLatestMessagesKey } from './messageCache';
import { THREADS_TOPIC } from './useThreadLists';

type MessageRangeState = {
  /** The query that the range waits for, or was last updated by. */
  query: UseQueryResult;
  range: MessageRange | undefined;
  updateRange: (transform: (range: MessageRange) => MessageRange) => void;
};

/**
 * Only the latest page is cached and refetched, so a push message costs one request and the offline
 * cache holds one page. Other pages accumulate in state while the screen is open.
 */
export function useMessageRange(threadId: string | undefined): MessageRangeState {
  const latestQuery = useQuery({
    queryKey: getLatestMessagesKey(threadId),
    queryFn: threadId ? () => listMessages(threadId) : skipToken,
  });
  const [range, setRange] = useState<MessageRange>();

  const before = range && !range.page ? range.endSequenceNumber : undefined;
  const anchorQuery = useQuery({
    queryKey: [THREADS_TOPIC, 'anchorMessages', threadId, before],
    queryFn: threadId && before ? () => listMessages(threadId, { before }) : skipToken,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const { data: latestPage, isFetchedAfterMount, isSuccess } = latestQuery;
  const isFetched = range?.isFetched || (isFetchedAfterMount && isSuccess);
  if (latestPage !== range?.latestPage || (range && isFetched !== range.isFetched)) {
    setRange(latestPage && applyLatestPage(range, latestPage, isFetched));
  } else if (range && before && anchorQuery.data) {
    setRange(appendNewerPage(range, anchorQuery.data, before));
  }

  return {
    query: before ? anchorQuery : latestQuery,
    range,
    updateRange: transform => setRange(current => current && transform(current)),
  };
}
