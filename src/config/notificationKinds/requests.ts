import type { NotificationKind } from './types';

export const REQUEST_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
