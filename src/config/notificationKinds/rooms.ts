import type { NotificationKind } from './types';

export const ROOM_NOTIFICATION_KINDS: Record<string, NotificationKind> = {};
