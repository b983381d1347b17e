import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { NewsRow } from './news.repository.js';
import type { NewsSection } from './news.schemas.js';

// The email queue stores one copy of the text per recipient.
const EMAIL_BODY_MAX_LENGTH = 1000;

const SECTION_NAMES: Record<NewsSection, string> = {
  school: 'School',
  apartment: 'Apartment',
  office: 'Technopark',
  city: 'City',
};

function composeEmailText(body: string): string {
  const characters = Array.from(body);
  if (characters.length <= EMAIL_BODY_MAX_LENGTH) {
    return body;
  }
  const excerpt = characters.slice(0, EMAIL_BODY_MAX_LENGTH).join('');
  return `${excerpt}…\n\nOpen the Quadra app to read the rest.`;
}

export function composeNotifications(
  { id, section, title, body, classNames }: NewsRow,
  userIds: string[],
  { isReminder }: { isReminder: boolean },
): NotificationDraft[] {
  const heading =
    classNames.length === 1
      ? `Announcement for ${classNames[0]}`
      : `${SECTION_NAMES[section]} announcement`;
  const email = {
    subject: isReminder ? `${heading} (reminder): ${title}` : `${heading}: ${title}`,
    text: composeEmailText(body),
  };
  return userIds.map(userId => ({
    userId,
    kind: isReminder ? 'announcement_reminder' : 'announcement_published',
    category: 'announcements',
    topic: 'news',
    section,
    refId: id,
    subject: title,
    email,
  }));
}
