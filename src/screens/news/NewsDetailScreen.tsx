import { useTranslation } from 'react-i18next';
import { ReadingCard, RecordActions, RemovedRecordScreen, ScreenFallback, ScreenHeader, ScreenLayout, StaleDataBanner } from '../../components/common';
import { NEWS_KIND_ICONS } from '../../components/news/newsAppearance';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useNewsActions, useNewsItem } from '../../hooks/news/useNews';
import type { ScreenProps } from '../../navigation/types';
import { isStaff } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';

export function NewsDetailScreen({
  route,
  navigation,
}: ScreenProps<'NewsDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { newsItemId } = route.params;
  const user = useSessionUser();
  const calendar = useCalendar();
  const itemQuery = useNewsItem(newsItemId);
  const { deleteItem } = useNewsActions();

  if (itemQuery.isNotFound) {
    return (
      <RemovedRecordScreen
        title={t('news.title')}
        message={t(user ? 'news.notFound' : 'news.notFoundForGuest')}
      />
    );
  }
  if (!itemQuery.data) {
    return <ScreenFallback title={t('news.title')} query={itemQuery} />;
  }

  const { section, kind, title, body, publishedAt, editedAt } = itemQuery.data;
  const canEdit = user !== null && isStaff(user, section);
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
                onRemove={() => deleteItem(newsItemId)}
              />
            )
          }
        />
      }
      onRefresh={itemQuery.refetch}
    >
      <StaleDataBanner query={itemQuery} />
      <ReadingCard
        icon={NEWS_KIND_ICONS[kind]}
        overline={t(`news.kinds.${kind}.title`)}
        title={title}
        caption={joinDetails(
          calendar.formatDateTime(publishedAt),
          editedAt && t('news.edited', { date: calendar.formatDateTime(editedAt) }),
        )}
        body={body}
      />
    </ScreenLayout>
  );
}
