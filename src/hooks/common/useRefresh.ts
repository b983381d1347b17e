import { useQueryClient, type QueryClient } from '@tanstack/react-query';

/** Refetches the queries whose key starts with one of `topics`. */
export function refreshTopics(queryClient: QueryClient, topics: string[]): Promise<unknown> {
  return Promise.all(topics.map(topic => queryClient.invalidateQueries({ queryKey: [topic] })));
}

export function useRefresh(topics: string[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => refreshTopics(queryClient, topics);
}
