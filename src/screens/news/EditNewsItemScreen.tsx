import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { NewsForm } from '../../components/news/NewsForm';
import { useEditedNewsItem, useNewsActions } from '../../hooks/news/useNews';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/toasts';

export function EditNewsItemScreen({
  route,
  navigation,
}: ScreenProps<'EditNewsItem'>): React.JSX.Element {
  const { t } = useTranslation();
  const { newsItemId } = route.params;
  const itemQuery = useEditedNewsItem(newsItemId);
  const { updateItem } = useNewsActions();

  if (!itemQuery.data) {
    return <ScreenFallback title={t('news.edit')} query={itemQuery} />;
  }
  return (
    <NewsForm
      section={itemQuery.data.section}
      item={itemQuery.data}
      onSubmit={async ({ title, body }) => {
        await updateItem(newsItemId, { title, body });
        showToast(t('news.saved'));
        navigation.goBack();
      }}
    />
  );
}
