import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { ArticleList } from '../../components/articles/ArticleList';
import { MenuCard, ScreenHeader, ScreenLayout, type MenuItem } from '../../components/common';
import type { ScreenProps } from '../../types/navigation';

export function ReferenceScreen({ navigation }: ScreenProps<'Reference'>): React.JSX.Element {
  const { t } = useTranslation();
  const cityNewsItem: MenuItem = {
    icon: Newspaper,
    tone: 'neutral',
    title: t('news.cityNews'),
    subtitle: t('news.cityNewsHint'),
    onPress: () => navigation.navigate('News', { section: 'city' }),
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('articles.title')} subtitle={t('publicServices.reference.hint')} />
      }
      isScrollable={false}
    >
      <ArticleList
        header={<MenuCard items={[cityNewsItem]} />}
        emptyMessage={t('articles.emptyMessage')}
      />
    </ScreenLayout>
  );
}
