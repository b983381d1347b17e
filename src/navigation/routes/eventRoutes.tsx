import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type EventParamList = {
  Events: undefined;
  EventDetail: { eventId: string };
  ManageEvents: { section: Section };
};

export const eventLinks: PathConfigMap<EventParamList> = {};

export const eventScreens = <></>;
