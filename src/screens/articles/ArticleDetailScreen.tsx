import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { ReadingCard } from '../../components/common/ReadingCard';
import { RemoveButton } from '../../components/common/RemoveButton';
import { RemovedRecordScreen } from '../../components/common/RemovedRecordScreen';
import { useArticle, useArticleActions } from '../../hooks/articles/useArticles';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ScreenProps } from '../../navigation/types';
import { isStaff } from '../../utils/memberships';
import { showToast } from '../../utils/toasts';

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

  async function removeAndGoBack(): Promise<void> {
    await removeArticle(articleId);
    showToast(t('articles.removed'));
    navigation.goBack();
  }

  if (articleQuery.isNotFound) {
    return <RemovedRecordScreen title={t('articles.title')} message={t('articles.notFound')} />;
  }
  if (!articleQuery.data) {
    return <ScreenFallback title={t('articles.title')} query={articleQuery} />;
  }

  const { topic, title, body, updatedAt } = articleQuery.data;
  const canEdit = user !== null && isStaff(user, 'city');
  const removeDialog = {
    title: t('articles.removeTitle'),
    message: t('articles.removeMessage'),
    confirmLabel: t('articles.confirmRemove'),
  };
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('articles.title')}
          action={
            canEdit && (
              <RemoveButton
                label={t('articles.remove')}
                dialog={removeDialog}
                onRemove={removeAndGoBack}
              />
            )
          }
        />
      }
      footer={
        canEdit && (
          <Button
            icon={Pencil}
            label={t('articles.edit')}
            onPress={() => navigation.navigate('EditArticle', { articleId })}
          />
        )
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
