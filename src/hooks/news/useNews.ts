import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteNewsItem,
  getNewsItem,
  listNews,
  publishNewsItem,
  updateNewsItem,
} from '../../services/api/newsService';
import type { Home } from '../../types/api';
import type { NewsDraft, NewsFilter, NewsItem, NewsText } from '../../types/news';
import { useEditedRecord } from '../common/useEditedRecord';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { HOME_QUERY_KEY } from '../home/useHome';
import { useRefreshTopics } from '../notifications/useRefreshTopics';

const NEWS_TOPIC = 'news';
const LIST_QUERY_KEY = [NEWS_TOPIC, 'list'];

type NewsActions = {
  publishItem: (draft: NewsDraft) => Promise<void>;
  updateItem: (newsItemId: string, text: NewsText) => Promise<void>;
  deleteItem: (newsItemId: string) => Promise<void>;
};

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

export function useEditedNewsItem(newsItemId: string): UseQueryResult<NewsItem> {
  return useEditedRecord(newsItemId, getNewsItem);
}

export function useNewsActions(): NewsActions {
  const refreshTopics = useRefreshTopics();
  return {
    async publishItem(draft) {
      await publishNewsItem(draft);
      await refreshTopics([NEWS_TOPIC]);
    },
    async updateItem(newsItemId, text) {
      await updateNewsItem(newsItemId, text);
      await refreshTopics([NEWS_TOPIC]);
    },
    async deleteItem(newsItemId) {
      await deleteNewsItem(newsItemId);
      // Not awaited, so that the item's screen closes before its refetch answers 404.
      void refreshTopics([NEWS_TOPIC]);
    },
  };
}
