import type { Page } from '../../types/api';
import type { NewsDraft, NewsFilter, NewsItem, NewsText } from '../../types/news';
import { apiClient } from '../apiClient';
import { isSavedAs } from './savedFields';

// newsItemId can come from a deep link.
function getItemPath(newsItemId: string): string {
  return `/news/${encodeURIComponent(newsItemId)}`;
}

export async function listNews(params: NewsFilter): Promise<Page<NewsItem>> {
  // The API expects "section=a&section=b". By default, axios sends "section[]=a&section[]=b".
  const paramsSerializer = { indexes: null };
  const { data } = await apiClient.get<Page<NewsItem>>('/news', { params, paramsSerializer });
  return data;
}

export async function getNewsItem(newsItemId: string): Promise<NewsItem> {
  const { data } = await apiClient.get<NewsItem>(getItemPath(newsItemId));
  return data;
}

export async function publishNewsItem(draft: NewsDraft): Promise<void> {
  const { title, body } = draft;
  const { data: item } = await apiClient.post<NewsItem>('/news', draft);
  if (!isSavedAs(item, { title, body })) {
    await updateNewsItem(item.id, { title, body });
  }
}

export async function updateNewsItem(newsItemId: string, text: NewsText): Promise<void> {
  await apiClient.put(getItemPath(newsItemId), text);
}

export async function deleteNewsItem(newsItemId: string): Promise<void> {
  await apiClient.delete(getItemPath(newsItemId));
}
