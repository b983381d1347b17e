import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import {
  ReadingCard,
  RecordActions,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { useDeleteArticle } from '../../hooks/articles/useArticleMutations';
import { useArticle } from '../../hooks/articles/useArticles';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ScreenProps } from '../../types/navigation';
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
  const deleteArticle = useDeleteArticle(articleId);

  if (!articleQuery.data) {
    return (
      <RecordFallback
        title={t('articles.title')}
        query={articleQuery}
        notFoundMessage={t('articles.notFound')}
      />
    );
  }

  const { topic, title, body, updatedAt } = articleQuery.data;
  const canEdit = isStaff(user, 'city');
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
                onRemove={deleteArticle.mutateAsync}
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
