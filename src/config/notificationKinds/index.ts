import { BILLING_NOTIFICATION_KINDS } from './billing';
import { MEMBERSHIP_NOTIFICATION_KINDS } from './memberships';
import { REQUEST_NOTIFICATION_KINDS } from './requests';
import type { NotificationKind } from './types';

export const NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  ...BILLING_NOTIFICATION_KINDS,
  ...MEMBERSHIP_NOTIFICATION_KINDS,
  ...REQUEST_NOTIFICATION_KINDS,
};
