import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type NewsParamList = {
  ManageNews: { section: Section };
};

export const newsLinks: PathConfigMap<NewsParamList> = {};

export const newsScreens = <></>;
