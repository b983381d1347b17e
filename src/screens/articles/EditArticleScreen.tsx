import { useTranslation } from 'react-i18next';
import { ArticleForm } from '../../components/articles/ArticleForm';
import { ScreenFallback } from '../../components/common';
import {
  useArticleActions,
  useArticleTopics,
  useEditedArticle,
} from '../../hooks/articles/useArticles';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/toasts';

export function EditArticleScreen({
  route,
  navigation,
}: ScreenProps<'EditArticle'>): React.JSX.Element {
  const { t } = useTranslation();
  const { articleId } = route.params;
  const articleQuery = useEditedArticle(articleId);
  const topics = useArticleTopics();
  const { saveArticle } = useArticleActions();

  if (!articleQuery.data) {
    return <ScreenFallback title={t('articles.edit')} query={articleQuery} />;
  }
  return (
    <ArticleForm
      article={articleQuery.data}
      topics={topics}
      onSubmit={async fields => {
        await saveArticle(articleId, fields);
        showToast(t('articles.saved'));
        navigation.goBack();
      }}
    />
  );
}
