import type { PathConfigMap } from '@react-navigation/native';

export type ThreadParamList = {
  Thread: { threadId: string };
  Support: undefined;
};

export const threadLinks: PathConfigMap<ThreadParamList> = {};

export const threadScreens = <></>;
