import type { Page } from '../../types/api';
import type {
  Article,
  ArticleDraft,
  ArticleFields,
  ArticleFilter,
  ArticleTopics,
} from '../../types/articles';
import { apiClient } from '../apiClient';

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

export async function createArticle(draft: ArticleDraft): Promise<void> {
  const { topic, title, body } = draft;
  const { data: article } = await apiClient.post<Article>('/articles', draft);
  // A retry after a lost response returns the first attempt's text, which may have been corrected since.
  if (
    article.topic !== topic.trim() ||
    article.title !== title.trim() ||
    article.body !== body.trim()
  ) {
    await updateArticle(article.id, { topic, title, body });
  }
}

export async function updateArticle(articleId: string, fields: ArticleFields): Promise<void> {
  await apiClient.put(getArticlePath(articleId), fields);
}

export async function deleteArticle(articleId: string): Promise<void> {
  await apiClient.delete(getArticlePath(articleId));
}
