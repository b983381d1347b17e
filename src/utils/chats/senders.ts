import { BILLING_SECTIONS } from '../../config/sections';
import type { Section, User } from '../../types/api';
import type { BillingSection } from '../../types/billing';
import type { ThreadSender } from '../../types/chats';
import { isMentor, isStaff } from '../memberships/memberships';

export type SenderKey = BillingSection | 'mentor';

/** City's staff have no members to choose from. They write first only from a report. */
export function hasRecipientList(section: Section): section is BillingSection {
  return BILLING_SECTIONS.includes(section);
}

export function listThreadSenders(user: User): ThreadSender[] {
  const staffSenders = BILLING_SECTIONS.filter(hasRecipientList)
    .filter(section => isStaff(user, section))
    .map((section): ThreadSender => ({ section, senderRole: 'staff' }));
  return isMentor(user)
    ? [{ section: 'school', senderRole: 'mentor' }, ...staffSenders]
    : staffSenders;
}

export function getSenderKey({ section, senderRole }: ThreadSender): SenderKey {
  return senderRole === 'mentor' ? 'mentor' : section;
}
