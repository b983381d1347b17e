import { useTranslation } from 'react-i18next';
import { ArticleForm } from '../../components/articles/ArticleForm';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { useUpdateArticle } from '../../hooks/articles/useArticleMutations';
import { useArticleTopics, useEditedArticle } from '../../hooks/articles/useArticles';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { isStaff } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditArticleScreen({
  route,
  navigation,
}: ScreenProps<'EditArticle'>): React.JSX.Element {
  const { t } = useTranslation();
  const { articleId } = route.params;
  const user = useCurrentUser();
  const articleQuery = useEditedArticle(articleId);
  const topics = useArticleTopics();
  const updateArticle = useUpdateArticle(articleId);

  if (!articleQuery.data) {
    return <ScreenFallback title={t('articles.edit')} query={articleQuery} />;
  }
  if (!isStaff(user, 'city')) {
    return <UnavailableScreen title={t('articles.edit')} />;
  }
  return (
    <ArticleForm
      article={articleQuery.data}
      topics={topics}
      onSubmit={async fields => {
        await updateArticle.mutateAsync(fields);
        showToast(t('articles.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
