import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type RequestParamList = {
  RequestDetail: { requestId: string };
  RequestQueue: { section: Section };
  PassCheck: { section?: Section };
  MyJobs: undefined;
};

export const requestLinks: PathConfigMap<RequestParamList> = {};

export const requestScreens = <></>;
