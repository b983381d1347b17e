import type { UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  deleteNewsItem,
  getNewsItem,
  publishNewsItem,
  updateNewsItem,
} from '../../services/news/newsService';
import type { NewsDraft, NewsItem, NewsText } from '../../types/news';
import { joinNames } from '../../utils/text';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useDeleteMutation, type DeleteMutation } from '../common/useWriteMutations';
import { HOME_TOPIC } from '../home/useHome';
import { NEWS_TOPIC } from './useNews';

const NEWS_RELATED_TOPICS = [NEWS_TOPIC, HOME_TOPIC];

export function useCreateNewsItem(): UseMutationResult<
  NewsItem,
  Error,
  Omit<NewsDraft, 'clientId'>
> {
  return useCreateMutation(NEWS_RELATED_TOPICS, draft => publishNewsItem(draft), {
    describeSaved: ({ id, kind, title, classNames }) => ({
      summary:
        classNames.length > 0
          ? t('news.savedForClasses', { title, names: joinNames(classNames) })
          : t(`news.kinds.${kind}.savedSummary`, { title }),
      path: `news/${id}`,
    }),
    // An edit cannot change the audience, and the saved item has no class ids to compare.
    correctSaved: (
      { id, kind: savedKind, classNames, version },
      { kind, classIds, title, body },
    ) =>
      kind === savedKind && classNames.length === 0 && !classIds
        ? updateNewsItem(id, { title, body, version })
        : null,
  });
}

export function useNewsItemEditor(newsItemId: string): RecordEditor<NewsItem, NewsText> {
  return useRecordEditor<NewsItem, NewsText>({
    id: newsItemId,
    topics: NEWS_RELATED_TOPICS,
    fetchRecord: getNewsItem,
    updateRecord: updateNewsItem,
    getFields: item => item,
    describeFields: ({ title, body }) => [
      { label: t('news.headline'), value: title },
      { label: t('bodyText.label'), value: body },
    ],
  });
}

export function useDeleteNewsItem(newsItemId: string): DeleteMutation {
  return useDeleteMutation(NEWS_RELATED_TOPICS, () => deleteNewsItem(newsItemId));
}
