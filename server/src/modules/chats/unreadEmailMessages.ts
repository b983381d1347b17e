import type { Email } from '../../adapters/mailer.js';
import { groupBy } from '../../common/collections.js';
import { formatDate, formatLocalTime, getLocalDate } from '../../common/dates.js';
import type { Section } from '../../common/schemas.js';
import { UNREAD_MAX_COUNT } from './chats.limits.js';
import type { EmailedMessage, PendingThread } from './unreadEmails.repository.js';

const TEAM_NAMES: Record<Section, { sender: string; inbox: string }> = {
  school: { sender: 'the school office', inbox: 'School inbox' },
  apartment: { sender: 'your building manager', inbox: 'Apartment inbox' },
  office: { sender: 'your office manager', inbox: 'Office inbox' },
  expert: { sender: 'the expert team', inbox: 'Expert inbox' },
  city: { sender: 'Quadra support', inbox: 'City inbox' },
};

const SETTINGS_NOTE = 'To stop these emails, open Settings > Notifications > Messages in the app.';

/** "1 new message", "3 new messages" or "99+ new messages" */
function formatMessageCount(count: number): string {
  const countText = count < UNREAD_MAX_COUNT ? count : `${UNREAD_MAX_COUNT - 1}+`;
  return `${countText} new ${count === 1 ? 'message' : 'messages'}`;
}

/** Every line is marked as a quote, so that a sender cannot imitate the email's own text. */
function formatQuote(message: EmailedMessage, timeZone: string): string {
  const sentAt = new Date(message.sentAt);
  const time = `${formatDate(getLocalDate(sentAt, timeZone))}, ${formatLocalTime(sentAt, timeZone)}`;
  const content = message.hasPhoto ? `[Photo] ${message.text}`.trim() : message.text;
  const lines = content.split(/\r\n|[\r\n]/).map(line => `> ${line}`);
  return [`${message.senderName ?? 'Guest'} · ${time}`, ...lines].join('\n');
}

export function composeThreadEmail(thread: PendingThread, timeZone: string): Omit<Email, 'to'> {
  const { isInInbox, section, title, newMessageCount, quotedMessages } = thread;
  const sender = isInInbox
    ? TEAM_NAMES[section].sender
    : (quotedMessages[0]?.senderName ?? 'Guest');
  const headline = newMessageCount === 1 ? 'New message' : formatMessageCount(newMessageCount);
  const purpose = newMessageCount > quotedMessages.length ? 'read the rest and reply' : 'reply';
  const paragraphs = [
    ...(title === null ? [] : [`About “${title}”`]),
    ...quotedMessages.map(message => formatQuote(message, timeZone)),
    `Open Chats in the Quadra app to ${purpose}. A reply to this email does not appear in the chat.`,
    'Until you read this chat in the app, we email you about it at most once a day.',
    SETTINGS_NOTE,
  ];
  return { subject: `${headline} from ${sender}`, text: paragraphs.join('\n\n') };
}

/** `threads` are one user's class threads and inbox threads. */
export function composeSummaryEmail(threads: PendingThread[]): Omit<Email, 'to'> {
  const classLines = threads
    .filter(thread => !thread.isInInbox)
    .map(({ title, newMessageCount }) => `Class ${title}: ${formatMessageCount(newMessageCount)}`);
  const inboxThreads = threads.filter(thread => thread.isInInbox);
  const inboxLines = [...groupBy(inboxThreads, thread => thread.section)].map(
    ([section, { length }]) =>
      `${TEAM_NAMES[section].inbox}: new messages in ${length} ${length === 1 ? 'chat' : 'chats'}`,
  );
  const paragraphs = [
    [...classLines, ...inboxLines].join('\n'),
    'Open Chats in the Quadra app to read them.',
    SETTINGS_NOTE,
  ];
  return { subject: 'Your unread messages in Quadra', text: paragraphs.join('\n\n') };
}
