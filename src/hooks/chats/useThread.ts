import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { openThread } from '../../services/chats/messageService';
import type { Page } from '../../types/api';
import type { Thread, ThreadAddress, ThreadContact } from '../../types/chats';
import { isAccessError } from '../../utils/apiError';
import { getThreadKey, hasAddress } from '../../utils/chats/threadAddress';
import { useHasAccessToken } from '../auth/useSessionUser';
import { THREAD_CONTACTS_QUERY_KEY, THREADS_TOPIC } from './useThreadLists';

type ThreadState = {
  threadQuery: UseQueryResult<Thread>;
  thread: Thread | undefined;
  /** The contact that `address` names, if the list of contacts has been loaded. */
  contact: ThreadContact | undefined;
};

export function getThreadQueryKey(address: ThreadAddress): QueryKey {
  return [THREADS_TOPIC, 'detail', getThreadKey(address)];
}

function findCachedThread(queryClient: QueryClient, address: ThreadAddress): Thread | undefined {
  const openedThreads = queryClient
    .getQueriesData<Thread>({ queryKey: [THREADS_TOPIC, 'detail'] })
    .flatMap(([, thread]) => thread ?? []);
  const listedThreads = queryClient
    .getQueriesData<InfiniteData<Page<Thread>>>({ queryKey: [THREADS_TOPIC, 'list'] })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? []);
  return [...listedThreads, ...openedThreads].find(thread => hasAddress(thread, address));
}

function findCachedContact(
  queryClient: QueryClient,
  address: ThreadAddress,
): ThreadContact | undefined {
  const contacts = queryClient.getQueryData<ThreadContact[]>(THREAD_CONTACTS_QUERY_KEY);
  return contacts?.find(({ target }) => getThreadKey(target) === getThreadKey(address));
}

/**
 * Until the query has data, as when offline, `thread` is a copy from a list or from the thread's
 * other address. A guest has no thread before the first write. `address` must not change.
 */
export function useThread(address: ThreadAddress): ThreadState {
  const queryClient = useQueryClient();
  const [cachedThread] = useState(() => findCachedThread(queryClient, address));
  const threadQuery = useQuery({
    queryKey: getThreadQueryKey(address),
    queryFn: () => openThread(address),
    enabled: useHasAccessToken() || 'threadId' in address,
  });

  return {
    threadQuery,
    thread: isAccessError(threadQuery.error) ? undefined : (threadQuery.data ?? cachedThread),
    contact: findCachedContact(queryClient, address),
  };
}
