import type { PathConfigMap } from '@react-navigation/native';

export type RequestFormParamList = {
  NewRequest: undefined;
  MyReports: undefined;
};

export const requestFormLinks: PathConfigMap<RequestFormParamList> = {};

export const requestFormScreens = <></>;
