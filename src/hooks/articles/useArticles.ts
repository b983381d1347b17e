import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  createArticle,
  deleteArticle,
  getArticle,
  listArticles,
  listArticleTopics,
  updateArticle,
} from '../../services/api/articleService';
import type { Article, ArticleDraft, ArticleFields, ArticleFilter } from '../../types/articles';
import { useEditedRecord } from '../common/useEditedRecord';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';

const ARTICLES_QUERY_KEY = 'articles';
const LIST_QUERY_KEY = [ARTICLES_QUERY_KEY, 'list'];

type ArticleActions = {
  publishArticle: (draft: ArticleDraft) => Promise<void>;
  saveArticle: (articleId: string, fields: ArticleFields) => Promise<void>;
  removeArticle: (articleId: string) => Promise<void>;
};

export function useArticles(filter: ArticleFilter): PagedQuery<Article> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: cursor => listArticles({ ...filter, cursor }),
    isPersisted: !filter.search,
  });
}

/** Returns no topics until they have loaded. */
export function useArticleTopics(): string[] {
  const { data: topics } = useQuery({
    queryKey: [ARTICLES_QUERY_KEY, 'topics'],
    queryFn: listArticleTopics,
  });
  return topics ?? [];
}

export function useArticle(articleId: string): ListedRecordQuery<Article> {
  return useListedRecord({
    id: articleId,
    queryKey: [ARTICLES_QUERY_KEY, 'detail', articleId],
    fetchRecord: getArticle,
    listQueryKey: LIST_QUERY_KEY,
  });
}

export function useEditedArticle(articleId: string): UseQueryResult<Article> {
  return useEditedRecord(articleId, getArticle);
}

/** Returns a function that refetches the lists, the topics and the open article. */
export function useRefreshArticles(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [ARTICLES_QUERY_KEY] });
}

export function useArticleActions(): ArticleActions {
  const refreshArticles = useRefreshArticles();
  return {
    async publishArticle(draft) {
      await createArticle(draft);
      await refreshArticles();
    },
    async saveArticle(articleId, fields) {
      await updateArticle(articleId, fields);
      await refreshArticles();
    },
    async removeArticle(articleId) {
      await deleteArticle(articleId);
      // Not awaited, so that the article's screen closes before its refetch answers 404.
      void refreshArticles();
    },
  };
}
