import type { PathConfigMap } from '@react-navigation/native';
import { EditNewsItemScreen } from '../../screens/news/EditNewsItemScreen';
import { ManageNewsScreen } from '../../screens/news/ManageNewsScreen';
import { NewNewsItemScreen } from '../../screens/news/NewNewsItemScreen';
import { NewsDetailScreen } from '../../screens/news/NewsDetailScreen';
import { NewsScreen } from '../../screens/news/NewsScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const newsLinks: PathConfigMap<StackParamList> = {
  News: 'news',
  NewsDetail: 'news/:newsItemId',
  ManageNews: 'staff/:section/news',
  NewNewsItem: 'staff/:section/news/new',
  EditNewsItem: 'news/:newsItemId/edit',
};

export const newsScreens = (
  <>
    <Stack.Screen name="News" component={NewsScreen} getId={getRouteId} />
    <Stack.Screen name="NewsDetail" component={NewsDetailScreen} getId={getRouteId} />
    <Stack.Screen name="ManageNews" component={ManageNewsScreen} getId={getRouteId} />
    <Stack.Screen name="NewNewsItem" component={NewNewsItemScreen} getId={getRouteId} />
    <Stack.Screen name="EditNewsItem" component={EditNewsItemScreen} getId={getRouteId} />
  </>
);
