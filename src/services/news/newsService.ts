import type { Creation, Page, Versioned } from '../../types/api';
import type { NewsDraft, NewsFilter, NewsItem, NewsReadership, NewsText } from '../../types/news';
import { apiClient, postCreation } from '../apiClient';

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

export function publishNewsItem(draft: NewsDraft): Promise<Creation<NewsItem>> {
  return postCreation('/news', draft);
}

export async function updateNewsItem(
  newsItemId: string,
  body: Versioned<NewsText>,
): Promise<NewsItem> {
  const { data } = await apiClient.put<NewsItem>(getItemPath(newsItemId), body);
  return data;
}

export async function deleteNewsItem(newsItemId: string): Promise<void> {
  await apiClient.delete(getItemPath(newsItemId));
}

export async function markAnnouncementRead(newsItemId: string): Promise<void> {
  await apiClient.post(`${getItemPath(newsItemId)}/read`);
}

export async function getReadership(newsItemId: string): Promise<NewsReadership> {
  const { data } = await apiClient.get<NewsReadership>(`${getItemPath(newsItemId)}/readership`);
  return data;
}

export async function sendAnnouncementReminder(newsItemId: string): Promise<void> {
  await apiClient.post(`${getItemPath(newsItemId)}/remind`);
}
