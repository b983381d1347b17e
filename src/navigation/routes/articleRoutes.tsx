import type { PathConfigMap } from '@react-navigation/native';
import { ArticleDetailScreen } from '../../screens/articles/ArticleDetailScreen';
import { EditArticleScreen } from '../../screens/articles/EditArticleScreen';
import { ManageArticlesScreen } from '../../screens/articles/ManageArticlesScreen';
import { NewArticleScreen } from '../../screens/articles/NewArticleScreen';
import { ReferenceScreen } from '../../screens/articles/ReferenceScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const articleLinks: PathConfigMap<StackParamList> = {
  Reference: 'reference',
  ArticleDetail: 'articles/:articleId',
  ManageArticles: 'staff/:section/articles',
  NewArticle: 'articles/new',
  EditArticle: 'articles/:articleId/edit',
};

export const articleScreens = (
  <>
    <Stack.Screen name="Reference" component={ReferenceScreen} />
    <Stack.Screen name="ArticleDetail" component={ArticleDetailScreen} getId={getRouteId} />
    <Stack.Screen name="ManageArticles" component={ManageArticlesScreen} getId={getRouteId} />
    <Stack.Screen name="NewArticle" component={NewArticleScreen} />
    <Stack.Screen name="EditArticle" component={EditArticleScreen} getId={getRouteId} />
  </>
);
