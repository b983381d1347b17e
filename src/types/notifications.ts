import type { Schemas } from './api';

export type Notification = Schemas['Notification'];
export type NotificationCategory = Schemas['NotificationCategory'];
export type NotificationPreference = Schemas['NotificationPreference'];
export type PollResult = Schemas['PollResult'];
export type PushMessage = Schemas['PushMessage'];
export type UnreadCount = Schemas['UnreadCount'];

export type PreferenceChange = {
  category: NotificationCategory;
  field: Exclude<keyof NotificationPreference, 'category'>;
  isEnabled: boolean;
};

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
