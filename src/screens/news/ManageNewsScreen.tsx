import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { NewsKindFilter } from '../../components/news/NewsKindFilter';
import { NewsList } from '../../components/news/NewsList';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import type { NewsKind } from '../../types/news';
import { isStaff } from '../../utils/memberships/memberships';
import { isNewsSection } from '../../utils/news/news';

export function ManageNewsScreen({
  route,
  navigation,
}: ScreenProps<'ManageNews'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const [kind, setKind] = useState<NewsKind>();

  if (!isNewsSection(section) || !isStaff(user, section)) {
    return <UnavailableScreen title={t('news.title')} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('news.title')} subtitle={t(`news.sections.${section}`)} />}
      footer={
        <Button
          icon={Plus}
          label={t('news.new')}
          onPress={() => navigation.navigate('NewNewsItem', { section })}
        />
      }
      isScrollable={false}
    >
      <NewsList
        filter={{ section: [section], kind }}
        header={<NewsKindFilter value={kind} onChange={setKind} />}
        emptyMessage={t('news.staffEmptyMessage', { audience: t(`news.audiences.${section}`) })}
      />
    </ScreenLayout>
  );
}
