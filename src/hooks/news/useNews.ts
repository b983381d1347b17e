import { useQueryClient } from '@tanstack/react-query';
import { getNewsItem, listNews } from '../../services/api/newsService';
import type { Home } from '../../types/api';
import type { NewsFilter, NewsItem } from '../../types/news';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { HOME_QUERY_KEY } from '../home/useHome';

export const NEWS_TOPIC = 'news';
const LIST_QUERY_KEY = [NEWS_TOPIC, 'list'];

export function useNews(filter: NewsFilter): PagedQuery<NewsItem> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: cursor => listNews({ ...filter, cursor }),
  });
}

export function useNewsItem(newsItemId: string): ListedRecordQuery<NewsItem> {
  const homeState = useQueryClient().getQueryState<Home>(HOME_QUERY_KEY);
  return useListedRecord({
    id: newsItemId,
    queryKey: [NEWS_TOPIC, 'detail', newsItemId],
    fetchRecord: getNewsItem,
    listQueryKey: LIST_QUERY_KEY,
    otherCopy: homeState && {
      data: homeState.data?.latestNews.find(item => item.id === newsItemId),
      dataUpdatedAt: homeState.dataUpdatedAt,
    },
  });
}
