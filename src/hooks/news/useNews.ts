import { getNewsItem, listNews } from '../../services/news/newsService';
import type { NewsFilter, NewsItem } from '../../types/news';
import { createNewsFilter } from '../../utils/news/listFilters';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { HOME_QUERY_KEY } from '../home/useHome';

export const NEWS_TOPIC = 'news';
const LIST_QUERY_KEY = [NEWS_TOPIC, 'list'];

export function useNews(filter: NewsFilter): PagedQuery<NewsItem> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: cursor => listNews({ ...filter, cursor }),
    offlineList: { ...createNewsFilter(filter), sourceKeys: [LIST_QUERY_KEY, HOME_QUERY_KEY] },
  });
}

export function useNewsItem(newsItemId: string): ListedRecordQuery<NewsItem> {
  return useListedRecord({
    id: newsItemId,
    queryKey: [NEWS_TOPIC, 'detail', newsItemId],
    fetchRecord: getNewsItem,
  });
}
