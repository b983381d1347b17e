import type { UseMutationResult } from '@tanstack/react-query';
import { createArticle, deleteArticle, updateArticle } from '../../services/api/articleService';
import type { ArticleFields } from '../../types/articles';
import { useClientId } from '../common/useClientId';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { ARTICLES_TOPIC } from './useArticles';

type ArticleMutation = UseMutationResult<void, Error, ArticleFields>;

export function useCreateArticle(): ArticleMutation {
  const clientId = useClientId();
  return useSaveMutation([ARTICLES_TOPIC], fields => createArticle({ ...fields, clientId }));
}

export function useUpdateArticle(articleId: string): ArticleMutation {
  return useSaveMutation([ARTICLES_TOPIC], fields => updateArticle(articleId, fields));
}

export function useDeleteArticle(articleId: string): DeleteMutation {
  return useDeleteMutation([ARTICLES_TOPIC], () => deleteArticle(articleId));
}
