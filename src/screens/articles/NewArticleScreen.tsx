import { useTranslation } from 'react-i18next';
import { ArticleForm } from '../../components/articles/ArticleForm';
import { UnavailableScreen } from '../../components/common';
import { useCreateArticle } from '../../hooks/articles/useArticleMutations';
import { useArticleTopics } from '../../hooks/articles/useArticles';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { isStaff } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewArticleScreen({ navigation }: ScreenProps<'NewArticle'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const topics = useArticleTopics();
  const createArticle = useCreateArticle();

  if (!isStaff(user, 'city')) {
    return <UnavailableScreen title={t('articles.new')} />;
  }
  return (
    <ArticleForm
      topics={topics}
      onSubmit={async fields => {
        await createArticle.mutateAsync(fields);
        showToast(t('articles.published'));
        closeScreen(navigation);
      }}
    />
  );
}
