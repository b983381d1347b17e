import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { ReadingCard, RecordActions, RemovedRecordScreen, ScreenFallback, ScreenHeader, ScreenLayout, StaleDataBanner } from '../../components/common';
import { useArticle, useArticleActions } from '../../hooks/articles/useArticles';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ScreenProps } from '../../navigation/types';
import { isStaff } from '../../utils/memberships/memberships';

export function ArticleDetailScreen({
  route,
  navigation,
}: ScreenProps<'ArticleDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { articleId } = route.params;
  const user = useSessionUser();
  const calendar = useCalendar();
  const articleQuery = useArticle(articleId);
  const { removeArticle } = useArticleActions();

  if (articleQuery.isNotFound) {
    return <RemovedRecordScreen title={t('articles.title')} message={t('articles.notFound')} />;
  }
  if (!articleQuery.data) {
    return <ScreenFallback title={t('articles.title')} query={articleQuery} />;
  }

  const { topic, title, body, updatedAt } = articleQuery.data;
  const canEdit = user !== null && isStaff(user, 'city');
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('articles.title')}
          action={
            canEdit && (
              <RecordActions
                resource="articles"
                onEdit={() => navigation.navigate('EditArticle', { articleId })}
                onRemove={() => removeArticle(articleId)}
              />
            )
          }
        />
      }
      onRefresh={articleQuery.refetch}
    >
      <StaleDataBanner query={articleQuery} />
      <ReadingCard
        icon={BookOpen}
        overline={topic}
        title={title}
        caption={t('articles.updated', { date: calendar.formatDate(updatedAt) })}
        body={body}
      />
    </ScreenLayout>
  );
}
