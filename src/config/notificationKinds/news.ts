import type { NotificationKind } from './types';

export const NEWS_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
