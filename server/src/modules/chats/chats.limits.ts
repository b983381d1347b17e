import { DAY_MS, MINUTE_MS } from '../../common/dates.js';
import { createHourlyLimit } from '../../common/rateLimiter.js';

export const CHAT_LIMITS = { messageMaxLength: 4000 } as const;

/** The length of a message's text in a thread list or a notification. */
export const MESSAGE_PREVIEW_LENGTH = 120;

/** Counting stops here, so that a long unread history does not slow a list. The app shows "99+". */
export const UNREAD_MAX_COUNT = 100;

export const MESSAGES_PER_USER = createHourlyLimit('messagesPerUser', 1000);

// Anyone can obtain another guest token, so the limit per user does not bound guests.
export const GUEST_MESSAGES_PER_IP = createHourlyLimit('guestMessagesPerIp', 600);

/** Opening a thread, marking it read and closing a report. */
export const THREAD_ACTIONS_PER_USER = createHourlyLimit('threadActionsPerUser', 5000);

export const MESSAGE_REPORTS_PER_USER = createHourlyLimit('messageReportsPerUser', 60);

/** Blocking and unblocking. */
export const BLOCK_CHANGES_PER_USER = createHourlyLimit('blockChangesPerUser', 60);

export const UNREAD_EMAIL_LIMITS = {
  /** A message that is read or removed within this time is not emailed. */
  delayMs: 5 * MINUTE_MS,
  /** The interval between two emails about a private thread that stays unread. */
  intervalMs: DAY_MS,
  /** The local time of the daily summary. */
  summaryTime: '17:00',
  quotedMessageMaxCount: 5,
} as const;
