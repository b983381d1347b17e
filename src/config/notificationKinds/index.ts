import { BILLING_NOTIFICATION_KINDS } from './billing';
import { CHAT_NOTIFICATION_KINDS } from './chats';
import { CONTRACT_NOTIFICATION_KINDS } from './contracts';
import { DOCUMENT_NOTIFICATION_KINDS } from './documents';
import { MEMBERSHIP_NOTIFICATION_KINDS } from './memberships';
import { NEWS_NOTIFICATION_KINDS } from './news';
import { REQUEST_NOTIFICATION_KINDS } from './requests';
import { ROOM_NOTIFICATION_KINDS } from './rooms';
import type { NotificationKind } from './types';

export const NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  ...BILLING_NOTIFICATION_KINDS,
  ...MEMBERSHIP_NOTIFICATION_KINDS,
  ...REQUEST_NOTIFICATION_KINDS,
  ...CHAT_NOTIFICATION_KINDS,
  ...NEWS_NOTIFICATION_KINDS,
  ...ROOM_NOTIFICATION_KINDS,
  ...DOCUMENT_NOTIFICATION_KINDS,
  ...CONTRACT_NOTIFICATION_KINDS,
};
