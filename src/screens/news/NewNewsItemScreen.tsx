import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { NewsForm } from '../../components/news/NewsForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCreateNewsItem } from '../../hooks/news/useNewsMutations';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { isNewsSection, listPostTypes } from '../../utils/news/news';
import { showToast } from '../../utils/toasts';

export function NewNewsItemScreen({
  route,
  navigation,
}: ScreenProps<'NewNewsItem'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, classId, className } = route.params;
  const user = useCurrentUser();
  const createItem = useCreateNewsItem();

  if (!isNewsSection(section) || listPostTypes(user, section).length === 0) {
    return <UnavailableScreen title={t('news.new')} />;
  }
  return (
    <NewsForm
      section={section}
      postTypes={listPostTypes(user, section)}
      initialClass={classId && className ? { id: classId, name: className } : undefined}
      onSubmit={async values => {
        await createItem.mutateAsync({ ...values, section });
        showToast(t(`news.kinds.${values.kind}.published`));
        closeScreen(navigation);
      }}
    />
  );
}
