import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listInbox,
  listReportedMessages,
  listThreadContacts,
  listThreads,
} from '../../services/api/chatService';
import type { Section } from '../../types/api';
import type { InboxFilter, ReportedMessage, Thread, ThreadContact } from '../../types/chats';
import { useHasAccessToken } from '../auth/useSessionUser';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefreshTopics } from '../notifications/useRefreshTopics';

export const THREADS_QUERY_KEY = 'threads';

/** Returns a function that refetches Home and every query about threads and messages. */
export function useRefreshThreads(): () => Promise<unknown> {
  const refreshTopics = useRefreshTopics();
  return () => refreshTopics([THREADS_QUERY_KEY]);
}

export function useThreads(section?: Section): PagedQuery<Thread> {
  return usePagedQuery({
    queryKey: [THREADS_QUERY_KEY, 'list', 'own', { section }],
    fetchPage: cursor => listThreads({ section, cursor }),
  });
}

export function useInbox(filter: InboxFilter): PagedQuery<Thread> {
  return usePagedQuery({
    queryKey: [THREADS_QUERY_KEY, 'list', 'inbox', filter],
    fetchPage: cursor => listInbox({ ...filter, cursor }),
  });
}

export function useThreadContacts(): UseQueryResult<ThreadContact[]> {
  return useQuery({
    queryKey: [THREADS_QUERY_KEY, 'contacts'],
    queryFn: listThreadContacts,
    enabled: useHasAccessToken(),
  });
}

export function useReportedMessages(section: Section): PagedQuery<ReportedMessage> {
  return usePagedQuery({
    queryKey: [THREADS_QUERY_KEY, 'reported', section],
    fetchPage: cursor => listReportedMessages({ section, cursor }),
  });
}
