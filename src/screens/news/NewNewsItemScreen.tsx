import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { NewsForm } from '../../components/news/NewsForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCreateNewsItem } from '../../hooks/news/useNewsMutations';
import type { ScreenProps } from '../../types/navigation';
import { isStaff } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { isNewsSection } from '../../utils/news/news';
import { showToast } from '../../utils/toasts';

export function NewNewsItemScreen({
  route,
  navigation,
}: ScreenProps<'NewNewsItem'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const createItem = useCreateNewsItem();

  if (!isNewsSection(section) || !isStaff(user, section)) {
    return <UnavailableScreen title={t('news.new')} />;
  }
  return (
    <NewsForm
      section={section}
      onSubmit={async values => {
        await createItem.mutateAsync({ ...values, section });
        showToast(t(`news.kinds.${values.kind}.published`));
        closeScreen(navigation);
      }}
    />
  );
}
