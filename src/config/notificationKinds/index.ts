import { BILLING_NOTIFICATION_KINDS } from './billing';
import { CHAT_NOTIFICATION_KINDS } from './chats';
import { MEMBERSHIP_NOTIFICATION_KINDS } from './memberships';
import { NEWS_NOTIFICATION_KINDS } from './news';
import { REQUEST_NOTIFICATION_KINDS } from './requests';
import type { NotificationKind } from './types';

export const NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  ...BILLING_NOTIFICATION_KINDS,
  ...MEMBERSHIP_NOTIFICATION_KINDS,
  ...REQUEST_NOTIFICATION_KINDS,
  ...CHAT_NOTIFICATION_KINDS,
  ...NEWS_NOTIFICATION_KINDS,
};
