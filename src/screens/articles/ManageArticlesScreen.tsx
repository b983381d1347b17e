import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ArticleList } from '../../components/articles/ArticleList';
import { Button, ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { isStaff } from '../../utils/memberships/memberships';

export function ManageArticlesScreen({
  navigation,
}: ScreenProps<'ManageArticles'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (!isStaff(user, 'city')) {
    return <UnavailableScreen title={t('articles.title')} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('articles.title')} subtitle={t('articles.visibility')} />}
      footer={
        <Button
          icon={Plus}
          label={t('articles.new')}
          onPress={() => navigation.navigate('NewArticle')}
        />
      }
      isScrollable={false}
    >
      <ArticleList emptyMessage={t('articles.staffEmptyMessage')} />
    </ScreenLayout>
  );
}
