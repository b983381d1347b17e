import { useQuery } from '@tanstack/react-query';
import {
  getArticle,
  listArticles,
  listArticleTopics,
} from '../../services/articles/articleService';
import type { Article, ArticleFilter } from '../../types/articles';
import { createArticleFilter } from '../../utils/articles/listFilters';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';

export const ARTICLES_TOPIC = 'articles';
const LIST_QUERY_KEY = [ARTICLES_TOPIC, 'list'];

export function useArticles(filter: ArticleFilter): PagedQuery<Article> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: cursor => listArticles({ ...filter, cursor }),
    offlineList: createArticleFilter(filter),
    isPersisted: !filter.search,
  });
}

/** Returns no topics until they have loaded. */
export function useArticleTopics(): string[] {
  const { data: topics } = useQuery({
    queryKey: [ARTICLES_TOPIC, 'topics'],
    queryFn: listArticleTopics,
  });
  return topics ?? [];
}

export function useArticle(articleId: string): ListedRecordQuery<Article> {
  return useListedRecord({
    id: articleId,
    queryKey: [ARTICLES_TOPIC, 'detail', articleId],
    fetchRecord: getArticle,
  });
}

export function useRefreshArticles(): () => Promise<unknown> {
  return useRefresh([ARTICLES_TOPIC]);
}
