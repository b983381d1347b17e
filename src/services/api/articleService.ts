import type { Page } from '../../types/api';
import type {
  Article,
  ArticleDraft,
  ArticleFields,
  ArticleFilter,
  ArticleTopics,
} from '../../types/articles';
import { apiClient } from '../apiClient';
import { isSavedAs } from './savedFields';

// articleId can come from a deep link.
function getArticlePath(articleId: string): string {
  return `/articles/${encodeURIComponent(articleId)}`;
}

export async function listArticles(params: ArticleFilter): Promise<Page<Article>> {
  const { data } = await apiClient.get<Page<Article>>('/articles', { params });
  return data;
}

export async function listArticleTopics(): Promise<string[]> {
  const { data } = await apiClient.get<ArticleTopics>('/articles/topics');
  return data.topics;
}

export async function getArticle(articleId: string): Promise<Article> {
  const { data } = await apiClient.get<Article>(getArticlePath(articleId));
  return data;
}

export async function createArticle({ clientId, ...fields }: ArticleDraft): Promise<void> {
  const { data: article } = await apiClient.post<Article>('/articles', { clientId, ...fields });
  if (!isSavedAs(article, fields)) {
    await updateArticle(article.id, fields);
  }
}

export async function updateArticle(articleId: string, fields: ArticleFields): Promise<void> {
  await apiClient.put(getArticlePath(articleId), fields);
}

export async function deleteArticle(articleId: string): Promise<void> {
  await apiClient.delete(getArticlePath(articleId));
}
