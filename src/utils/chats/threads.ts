import { t } from 'i18next';
import type { Section } from '../../types/api';
import type { Thread, ThreadContact, ThreadTarget } from '../../types/chats';
import type { UnsentMessage } from '../../types/queue';
import type { DistrictCalendar } from '../dates';
import { describeRole } from '../memberships/members';
import { getFirstName, joinDetails, joinNames } from '../text';
import { getThreadKey } from './threadAddress';

const WEEKDAY_MAX_AGE_DAYS = 6;

type ThreadDescription = { title: string; subtitle: string };

/** Names whom `target` reaches. `contactName` is the mentor's name. */
export function describeTarget(
  target: ThreadTarget,
  { contactName, isFormerMentor }: Partial<Pick<Thread, 'contactName' | 'isFormerMentor'>> = {},
): ThreadDescription {
  const name = target.kind === 'manager' ? target.section : target.kind;
  return {
    title: contactName ?? t(`chats.contacts.${name}.title`),
    subtitle: t(isFormerMentor ? 'chats.formerMentor' : `chats.contacts.${name}.subtitle`),
  };
}

/** "Parent of Mia Novak · 5B and Leo Novak · 2A" */
export function describeOwnerRoles(memberships: Thread['ownerMemberships']): string {
  const children = memberships
    .filter(({ role }) => role === 'parent')
    .map(({ billingAccountName, className }) => joinDetails(billingAccountName, className));
  const parentRoles =
    children.length > 0 ? [t('members.parentOf', { name: joinNames(children) })] : [];
  const otherRoles = memberships.filter(({ role }) => role !== 'parent').map(describeRole);
  return [...parentRoles, ...otherRoles].join(', ');
}

/** Names the other side of `thread`, as the caller sees it. */
export function describeThread(thread: Thread): ThreadDescription {
  const { kind, target, title, contactName, guestNumber, memberIds, ownerMemberships } = thread;
  if (target) {
    return describeTarget(target, thread);
  }
  if (kind === 'class') {
    return {
      title: t('chats.classTitle', { name: title }),
      subtitle: t('chats.memberCount', { count: memberIds.length }),
    };
  }
  const roles = thread.isFormerMentor
    ? t('chats.formerStudent')
    : describeOwnerRoles(ownerMemberships);
  return {
    title: contactName ?? t(guestNumber ? 'chats.numberedGuest' : 'chats.guest', { guestNumber }),
    subtitle: title ?? (roles || t(`chats.kinds.${kind}`)),
  };
}

/** "You: See you at nine", on one line. A thread without a message has a placeholder. */
export function formatLastMessage({ lastMessage, kind, isOwner, contactName }: Thread): string {
  if (!lastMessage) {
    return t('chats.noMessages');
  }
  if (lastMessage.isRemoved) {
    return t('chats.removedMessage');
  }

  const { senderName, isOwn } = lastMessage;
  const text = lastMessage.text.replace(/\s+/g, ' ') || t('chats.photo');
  if (isOwn) {
    return t('chats.ownPreview', { text });
  }
  const isSenderAmbiguous = kind === 'class' || (!isOwner && senderName !== contactName);
  return senderName && isSenderAmbiguous
    ? t('chats.preview', { name: getFirstName(senderName), text })
    : text;
}

/** "09:43" today, "Tue" within a week, and "15 Jan" before that. */
export function formatLastMessageTime(calendar: DistrictCalendar, timestamp: string): string {
  const ageInDays = -calendar.countDaysUntil(timestamp);
  if (ageInDays <= 0) {
    return calendar.formatTime(timestamp);
  }
  return ageInDays <= WEEKDAY_MAX_AGE_DAYS
    ? calendar.formatWeekday(timestamp)
    : calendar.formatShortDate(timestamp);
}

/** Lists the contacts that the user has not written to, in `section` or in any section. */
export function listUnusedContacts(contacts: ThreadContact[], section?: Section): ThreadContact[] {
  return contacts.filter(
    contact => contact.threadId === null && (!section || contact.section === section),
  );
}

/** Lists the user's current mentors or, when there is none, the school office. */
export function listMentorReplacements(
  contacts: ThreadContact[],
  formerTarget: ThreadTarget,
): ThreadContact[] {
  // A cached list can still have the former mentor.
  const mentors = contacts.filter(
    ({ target }) => target.kind === 'mentor' && getThreadKey(target) !== getThreadKey(formerTarget),
  );
  return mentors.length > 0 ? mentors : contacts.filter(({ target }) => target.kind === 'admin');
}

export function toMessagePreview({ payload, photos }: UnsentMessage): Thread['lastMessage'] {
  return {
    senderName: null,
    isOwn: true,
    text: payload.text,
    hasAttachment: photos.length > 0,
    isRemoved: false,
  };
}
