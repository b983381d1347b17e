import type { PathConfigMap } from '@react-navigation/native';
import { EditNewsItemScreen } from '../../screens/news/EditNewsItemScreen';
import { ManageNewsScreen } from '../../screens/news/ManageNewsScreen';
import { NewNewsItemScreen } from '../../screens/news/NewNewsItemScreen';
import { NewsDetailScreen } from '../../screens/news/NewsDetailScreen';
import { NewsScreen } from '../../screens/news/NewsScreen';
import type { Section } from '../../types/api';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type NewsParamList = {
  News: { section?: Section } | undefined;
  NewsDetail: { newsItemId: string };
  ManageNews: { section: Section };
  NewNewsItem: { section: Section };
  EditNewsItem: { newsItemId: string };
};

export const newsLinks: PathConfigMap<NewsParamList> = {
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
