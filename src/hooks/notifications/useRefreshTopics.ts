import { useQueryClient } from '@tanstack/react-query';
import { HOME_QUERY_KEY } from '../home/useHome';

/** Returns a function that refetches Home and the queries whose key starts with one of `topics`. */
export function useRefreshTopics(): (topics: string[]) => Promise<unknown> {
  const queryClient = useQueryClient();
  return topics => {
    const queryKeys = [HOME_QUERY_KEY, ...topics.map(topic => [topic])];
    return Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
  };
}
