import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleForm } from '../../components/articles/ArticleForm';
import { useArticleActions, useArticleTopics } from '../../hooks/articles/useArticles';
import type { ScreenProps } from '../../navigation/types';
import { createClientId } from '../../utils/clientId';
import { showToast } from '../../utils/toasts';

export function NewArticleScreen({ navigation }: ScreenProps<'NewArticle'>): React.JSX.Element {
  const { t } = useTranslation();
  const [clientId] = useState(createClientId);
  const topics = useArticleTopics();
  const { publishArticle } = useArticleActions();

  return (
    <ArticleForm
      topics={topics}
      onSubmit={async fields => {
        await publishArticle({ ...fields, clientId });
        showToast(t('articles.published'));
        navigation.goBack();
      }}
    />
  );
}
