import { useTranslation } from 'react-i18next';
import {
  ReadingCard,
  RecordActions,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { NEWS_KIND_ICONS } from '../../components/news/newsAppearance';
import { ReadershipCard } from '../../components/news/ReadershipCard';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRefresh } from '../../hooks/common/useRefresh';
import { NEWS_TOPIC, useNewsItem } from '../../hooks/news/useNews';
import { useDeleteNewsItem } from '../../hooks/news/useNewsMutations';
import { useMarkAnnouncementRead } from '../../hooks/news/useReadership';
import type { ScreenProps } from '../../types/navigation';
import { canManageItem, getClassNames } from '../../utils/news/news';
import { joinDetails, joinNames } from '../../utils/text';

export function NewsDetailScreen({
  route,
  navigation,
}: ScreenProps<'NewsDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { newsItemId } = route.params;
  const user = useSessionUser();
  const calendar = useCalendar();
  const itemQuery = useNewsItem(newsItemId);
  const deleteItem = useDeleteNewsItem(newsItemId);
  const refreshNews = useRefresh([NEWS_TOPIC]);
  useMarkAnnouncementRead(itemQuery.data);

  if (!itemQuery.data) {
    return (
      <RecordFallback
        title={t('news.title')}
        query={itemQuery}
        notFoundMessage={t(user ? 'news.notFound' : 'news.notFoundForGuest')}
      />
    );
  }

  const { section, kind, title, body, publishedAt, editedAt } = itemQuery.data;
  const classNames = getClassNames(itemQuery.data);
  const canEdit = canManageItem(user, itemQuery.data);
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('news.title')}
          subtitle={t(`news.sections.${section}`)}
          action={
            canEdit && (
              <RecordActions
                resource="news"
                removeMessage={
                  kind === 'announcement' ? t('news.removeDialog.announcementMessage') : undefined
                }
                onEdit={() => navigation.navigate('EditNewsItem', { newsItemId })}
                onRemove={deleteItem.mutateAsync}
              />
            )
          }
        />
      }
      onRefresh={refreshNews}
    >
      <StaleDataBanner query={itemQuery} />
      <ReadingCard
        icon={NEWS_KIND_ICONS[kind]}
        overline={t(`news.kinds.${kind}.title`)}
        title={title}
        caption={joinDetails(
          classNames.length > 0 ? t('news.forClasses', { names: joinNames(classNames) }) : null,
          calendar.formatDateTime(publishedAt),
          editedAt && t('news.edited', { date: calendar.formatDateTime(editedAt) }),
        )}
        body={body}
      />
      {canEdit && kind === 'announcement' && <ReadershipCard newsItemId={newsItemId} />}
    </ScreenLayout>
  );
}
