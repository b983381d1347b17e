import { useTranslation } from 'react-i18next';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { NewsForm } from '../../components/news/NewsForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useNewsItemEditor } from '../../hooks/news/useNewsMutations';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { canManageItem } from '../../utils/news/news';
import { showToast } from '../../utils/toasts';

export function EditNewsItemScreen({
  route,
  navigation,
}: ScreenProps<'EditNewsItem'>): React.JSX.Element {
  const { t } = useTranslation();
  const { newsItemId } = route.params;
  const user = useCurrentUser();
  const { query: itemQuery, remoteChanges, saveRecord } = useNewsItemEditor(newsItemId);

  if (!itemQuery.data) {
    return <ScreenFallback title={t('news.edit')} query={itemQuery} />;
  }
  if (!canManageItem(user, itemQuery.data)) {
    return <UnavailableScreen title={t('news.edit')} />;
  }
  return (
    <NewsForm
      section={itemQuery.data.section}
      item={itemQuery.data}
      remoteChanges={remoteChanges}
      onSubmit={async ({ title, body }) => {
        await saveRecord({ title, body });
        showToast(t('news.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
