import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNews } from '../../hooks/news/useNews';
import type { NewsFilter } from '../../types/news';
import { EmptyState, PagedList } from '../common';
import { NEWS_KIND_ICONS } from './newsAppearance';
import { NewsCard } from './NewsCard';

type NewsListProps = {
  filter: NewsFilter;
  header?: ReactNode;
  emptyMessage?: string;
};

export function NewsList({ filter, header, emptyMessage }: NewsListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newsQuery = useNews(filter);
  const { kind = 'news' } = filter;

  return (
    <PagedList
      query={newsQuery}
      header={header}
      renderItem={item => (
        <NewsCard
          item={item}
          onPress={() => navigation.navigate('NewsDetail', { newsItemId: item.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={NEWS_KIND_ICONS[kind]}
          title={t(`news.kinds.${kind}.emptyTitle`)}
          message={emptyMessage ?? t('news.emptyMessage')}
        />
      }
    />
  );
}
