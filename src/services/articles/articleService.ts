import type { Creation, Page, Versioned } from '../../types/api';
import type {
  Article,
  ArticleDraft,
  ArticleFields,
  ArticleFilter,
  ArticleTopics,
} from '../../types/articles';
import { apiClient, postCreation } from '../apiClient';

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

export function createArticle(draft: ArticleDraft): Promise<Creation<Article>> {
  return postCreation('/articles', draft);
}

export async function updateArticle(
  articleId: string,
  body: Versioned<ArticleFields>,
): Promise<Article> {
  const { data } = await apiClient.put<Article>(getArticlePath(articleId), body);
  return data;
}

export async function deleteArticle(articleId: string): Promise<void> {
  await apiClient.delete(getArticlePath(articleId));
}
