import type { PathConfigMap } from '@react-navigation/native';

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationLinks: PathConfigMap<NotificationParamList> = {};

export const notificationScreens = <></>;
