import type { NotificationKind } from './types';

export const CHAT_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
