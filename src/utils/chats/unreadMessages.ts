import type { Home, Section } from '../../types/api';

const NO_UNREAD_MESSAGES = { ownCount: 0, inboxCount: 0 };

/** Counts the unread messages of `section` in the user's own threads and in its shared inbox. */
export function getUnreadMessageCounts(
  home: Home | undefined,
  section: Section,
): typeof NO_UNREAD_MESSAGES {
  return (
    home?.unreadMessages.sections.find(counts => counts.section === section) ?? NO_UNREAD_MESSAGES
  );
}
