import type { NotificationKind } from './types';

export const MEMBERSHIP_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
