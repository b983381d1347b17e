import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { scheduleRefetch } from '../../services/cache/refetchBatches';

/** Refetches the queries whose key starts with one of `topics`. */
export function refreshTopics(queryClient: QueryClient, topics: string[]): Promise<unknown> {
  return Promise.all(topics.map(topic => scheduleRefetch(queryClient, { queryKey: [topic] })));
}

export function useRefresh(topics: string[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => refreshTopics(queryClient, topics);
}
