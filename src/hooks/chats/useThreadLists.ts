import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listInbox,
  listReportedMessages,
  listThreadContacts,
  listThreads,
} from '../../services/chats/chatService';
import type { Section } from '../../types/api';
import type { InboxFilter, ReportedMessage, Thread, ThreadContact } from '../../types/chats';
import { createThreadFilter } from '../../utils/chats/listFilters';
import { useHasAccessToken } from '../auth/useSessionUser';
import { useOwnPagedQuery } from '../common/useOwnPagedQuery';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';
import { HOME_TOPIC } from '../home/useHome';

export const THREADS_TOPIC = 'threads';
export const THREAD_CONTACTS_QUERY_KEY = [THREADS_TOPIC, 'contacts'];

export const THREAD_RELATED_TOPICS = [THREADS_TOPIC, HOME_TOPIC];

export function useRefreshThreads(): () => Promise<unknown> {
  return useRefresh(THREAD_RELATED_TOPICS);
}

export function useThreads(section?: Section): PagedQuery<Thread> {
  return useOwnPagedQuery({
    queryKey: [THREADS_TOPIC, 'list', 'own', { section }],
    fetchPage: cursor => listThreads({ section, cursor }),
    offlineList: createThreadFilter({ section }),
  });
}

export function useInbox(filter: InboxFilter): PagedQuery<Thread> {
  return usePagedQuery({
    queryKey: [THREADS_TOPIC, 'list', 'inbox', filter],
    fetchPage: cursor => listInbox({ ...filter, cursor }),
    offlineList: createThreadFilter(filter),
    isPersisted: !filter.search,
  });
}

export function useThreadContacts(): UseQueryResult<ThreadContact[]> {
  return useQuery({
    queryKey: THREAD_CONTACTS_QUERY_KEY,
    queryFn: listThreadContacts,
    enabled: useHasAccessToken(),
  });
}

export function useReportedMessages(section: Section): PagedQuery<ReportedMessage> {
  return usePagedQuery({
    queryKey: [THREADS_TOPIC, 'reported', section],
    fetchPage: cursor => listReportedMessages({ section, cursor }),
  });
}
