import { useTranslation } from 'react-i18next';
import { ArticleForm } from '../../components/articles/ArticleForm';
import { useCreateArticle } from '../../hooks/articles/useArticleMutations';
import { useArticleTopics } from '../../hooks/articles/useArticles';
import type { ScreenProps } from '../../navigation/types';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewArticleScreen({ navigation }: ScreenProps<'NewArticle'>): React.JSX.Element {
  const { t } = useTranslation();
  const topics = useArticleTopics();
  const createArticle = useCreateArticle();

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
