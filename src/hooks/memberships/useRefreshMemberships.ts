import { useRefresh } from '../common/useRefresh';
import { HOME_TOPIC } from '../home/useHome';

export const BILLING_ACCOUNTS_TOPIC = 'billing-accounts';
export const CLASSES_TOPIC = 'classes';
export const INVITATIONS_TOPIC = 'invitations';
export const MEMBERSHIPS_TOPIC = 'memberships';

/** These resources show each other's names and counts, so a change to one can affect all. */
export const MEMBERSHIP_RELATED_TOPICS = [
  BILLING_ACCOUNTS_TOPIC,
  CLASSES_TOPIC,
  INVITATIONS_TOPIC,
  MEMBERSHIPS_TOPIC,
  HOME_TOPIC,
];

export function useRefreshMemberships(): () => Promise<unknown> {
  return useRefresh(MEMBERSHIP_RELATED_TOPICS);
}
