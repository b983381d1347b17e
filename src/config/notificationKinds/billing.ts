import type { NotificationKind } from './types';

export const BILLING_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
