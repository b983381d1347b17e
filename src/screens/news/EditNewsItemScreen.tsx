import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { NewsForm } from '../../components/news/NewsForm';
import { useEditedNewsItem } from '../../hooks/news/useNews';
import { useUpdateNewsItem } from '../../hooks/news/useNewsMutations';
import type { ScreenProps } from '../../navigation/types';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditNewsItemScreen({
  route,
  navigation,
}: ScreenProps<'EditNewsItem'>): React.JSX.Element {
  const { t } = useTranslation();
  const { newsItemId } = route.params;
  const itemQuery = useEditedNewsItem(newsItemId);
  const updateItem = useUpdateNewsItem(newsItemId);

  if (!itemQuery.data) {
    return <ScreenFallback title={t('news.edit')} query={itemQuery} />;
  }
  return (
    <NewsForm
      section={itemQuery.data.section}
      item={itemQuery.data}
      onSubmit={async ({ title, body }) => {
        await updateItem.mutateAsync({ title, body });
        showToast(t('news.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
