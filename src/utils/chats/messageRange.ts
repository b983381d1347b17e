import type { Page } from '../../types/api';
import type { Message, MessagePage } from '../../types/chats';
import { mergeLatestPage } from './messages';

export const MESSAGE_PAGE_SIZE = 50;

/** The messages above the first unread one, so that opening there loads no earlier page at once. */
const CONTEXT_MESSAGE_COUNT = 20;

/** A list at its end follows this many unread messages. More would scroll past unseen. */
const FOLLOWED_MESSAGE_MAX_COUNT = 3;

/** The consecutive messages that an open thread shows. They can end before its latest page. */
export type MessageRange = {
  latestPage: MessagePage;
  /** False while `latestPage` is the cached one from before the thread was opened. */
  isFetched: boolean;
  /** Undefined while the page around the anchor loads. */
  page: Page<Message> | undefined;
  /** The exclusive upper bound of the sequence numbers in `page`. */
  endSequenceNumber: number;
  /** The first unread message at the time that the list was positioned. Null stands for the end. */
  anchorSequenceNumber: number | null;
  /** Undefined until a list that opens at an anchor has been measured. */
  isAtEnd: boolean | undefined;
  /** Increases whenever the list must be positioned again. */
  revision: number;
};

type RangeSource = Pick<MessageRange, 'latestPage' | 'isFetched' | 'revision'>;

/** Returns 0 for a page that has the thread's first message. */
function getStartSequenceNumber({ items, nextCursor }: Page<Message>): number {
  return nextCursor === null ? 0 : (items.at(-1)?.sequenceNumber ?? 0);
}

function getEndSequenceNumber({ items }: Page<Message>): number {
  return (items[0]?.sequenceNumber ?? 0) + 1;
}

function isMessageUnread(
  { sequenceNumber }: Message,
  { firstUnreadSequenceNumber }: MessagePage,
): boolean {
  return firstUnreadSequenceNumber !== null && sequenceNumber >= firstUnreadSequenceNumber;
}

function countUnreadMessages(page: MessagePage): number {
  return page.items.filter(message => !message.isOwn && isMessageUnread(message, page)).length;
}

export function hasNewerMessages({ endSequenceNumber, latestPage }: MessageRange): boolean {
  return endSequenceNumber <= getStartSequenceNumber(latestPage);
}

export function createRangeAtEnd({ latestPage, isFetched, revision }: RangeSource): MessageRange {
  return {
    latestPage,
    isFetched,
    revision,
    page: latestPage,
    endSequenceNumber: getEndSequenceNumber(latestPage),
    anchorSequenceNumber: null,
    isAtEnd: true,
  };
}

export function createRangeAtFirstUnread(source: RangeSource): MessageRange {
  const { latestPage, isFetched } = source;
  const anchorSequenceNumber = latestPage.firstUnreadSequenceNumber;
  if (anchorSequenceNumber === null) {
    return createRangeAtEnd(source);
  }

  const range = { ...createRangeAtEnd(source), anchorSequenceNumber, isAtEnd: undefined };
  const contextStart = Math.max(anchorSequenceNumber - CONTEXT_MESSAGE_COUNT, 0);
  // A cached page is shown as it is, so that the thread stays readable offline.
  return isFetched && contextStart < getStartSequenceNumber(latestPage)
    ? { ...range, page: undefined, endSequenceNumber: contextStart + MESSAGE_PAGE_SIZE }
    : range;
}

function joinLatestPage(range: MessageRange): MessageRange {
  const { page, latestPage } = range;
  if (!page || hasNewerMessages(range)) {
    return range;
  }
  const endSequenceNumber = getEndSequenceNumber(latestPage);
  return { ...range, page: mergeLatestPage(page, latestPage), endSequenceNumber };
}

/** Keeps the list where it is, unless that would pass over unread messages. */
export function applyLatestPage(
  previous: MessageRange | undefined,
  latestPage: MessagePage,
  isFetched: boolean,
): MessageRange {
  if (!previous) {
    return createRangeAtFirstUnread({ latestPage, isFetched, revision: 0 });
  }
  const range = { ...previous, latestPage, isFetched };
  const replacesCache = isFetched && !previous.isFetched;
  const unreadCount = countUnreadMessages(latestPage);
  const followedCount = Math.max(
    countUnreadMessages(previous.latestPage),
    FOLLOWED_MESSAGE_MAX_COUNT,
  );

  const hasAnchor = (latestPage.firstUnreadSequenceNumber ?? range.anchorSequenceNumber) !== null;
  const cannotFollow = unreadCount > followedCount || hasNewerMessages(range);
  if ((replacesCache && hasAnchor) || (range.isAtEnd && cannotFollow)) {
    return createRangeAtFirstUnread({ ...range, revision: range.revision + 1 });
  }
  // The cached page may predate a block or an unblock, so it is kept only for a user who is reading it.
  return replacesCache && range.isAtEnd ? createRangeAtEnd(range) : joinLatestPage(range);
}

/** `newerPage` is the page before the sequence number `before`. It can overlap `range`. */
export function appendNewerPage(
  range: MessageRange,
  newerPage: Page<Message>,
  before: number,
): MessageRange {
  const newMessages = newerPage.items.filter(
    message => message.sequenceNumber >= range.endSequenceNumber,
  );
  const page = range.page
    ? { ...range.page, items: [...newMessages, ...range.page.items] }
    : newerPage;
  return joinLatestPage({ ...range, page, endSequenceNumber: before });
}

/** Returns the newest message that the user has seen, if the read mark is before it. */
export function findSeenUnreadMessage(
  { page, latestPage, isFetched, isAtEnd }: MessageRange,
  seenSequenceNumber: number,
): Message | undefined {
  const message = page?.items.find(item => isAtEnd || item.sequenceNumber <= seenSequenceNumber);
  // A cached page can start after the first unread message.
  return isFetched && message && isMessageUnread(message, latestPage) ? message : undefined;
}
