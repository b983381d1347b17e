import type { NotificationKind } from './types';

export const CONTRACT_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
