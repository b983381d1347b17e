import type { UseMutationResult } from '@tanstack/react-query';
import { deleteNewsItem, publishNewsItem, updateNewsItem } from '../../services/api/newsService';
import type { NewsDraft, NewsText } from '../../types/news';
import { useClientId } from '../common/useClientId';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { HOME_TOPIC } from '../home/useHome';
import { NEWS_TOPIC } from './useNews';

const NEWS_RELATED_TOPICS = [NEWS_TOPIC, HOME_TOPIC];

export function useCreateNewsItem(): UseMutationResult<void, Error, Omit<NewsDraft, 'clientId'>> {
  const clientId = useClientId();
  return useSaveMutation(NEWS_RELATED_TOPICS, draft => publishNewsItem({ ...draft, clientId }));
}

export function useUpdateNewsItem(newsItemId: string): UseMutationResult<void, Error, NewsText> {
  return useSaveMutation(NEWS_RELATED_TOPICS, text => updateNewsItem(newsItemId, text));
}

export function useDeleteNewsItem(newsItemId: string): DeleteMutation {
  return useDeleteMutation(NEWS_RELATED_TOPICS, () => deleteNewsItem(newsItemId));
}
