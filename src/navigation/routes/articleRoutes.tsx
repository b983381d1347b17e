import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type ArticleParamList = {
  Reference: undefined;
  ManageArticles: { section: Section };
};

export const articleLinks: PathConfigMap<ArticleParamList> = {};

export const articleScreens = <></>;
