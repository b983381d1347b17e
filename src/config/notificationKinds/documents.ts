import type { NotificationKind } from './types';

export const DOCUMENT_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
