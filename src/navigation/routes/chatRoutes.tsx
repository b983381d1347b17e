import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type ChatParamList = {
  Inbox: { section: Section };
};

export const chatLinks: PathConfigMap<ChatParamList> = {};

export const chatScreens = <></>;
