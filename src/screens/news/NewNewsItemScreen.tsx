import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { NewsForm } from '../../components/news/NewsForm';
import { useNewsActions } from '../../hooks/news/useNews';
import type { ScreenProps } from '../../navigation/types';
import { createClientId } from '../../utils/clientId';
import { isNewsSection } from '../../utils/news/news';
import { showToast } from '../../utils/toasts';

export function NewNewsItemScreen({
  route,
  navigation,
}: ScreenProps<'NewNewsItem'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const [clientId] = useState(createClientId);
  const { publishItem } = useNewsActions();

  if (!isNewsSection(section)) {
    return <UnavailableScreen title={t('news.new')} />;
  }
  return (
    <NewsForm
      section={section}
      onSubmit={async values => {
        await publishItem({ ...values, section, clientId });
        showToast(t(`news.kinds.${values.kind}.published`));
        navigation.goBack();
      }}
    />
  );
}
