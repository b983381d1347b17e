import { useTranslation } from 'react-i18next';
import { ArticleForm } from '../../components/articles/ArticleForm';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { useArticleEditor } from '../../hooks/articles/useArticleMutations';
import { useArticleTopics } from '../../hooks/articles/useArticles';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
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
  const { query: articleQuery, remoteChanges, saveRecord } = useArticleEditor(articleId);
  const topics = useArticleTopics();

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
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord(fields);
        showToast(t('articles.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
