import type { Page } from '../../types/api';
import type { Message, MessageAction, MessageContent, Thread } from '../../types/chats';
import type { LocalFile } from '../../types/files';
import type { UnsentMessage } from '../../types/queue';

export type MessageStatus = UnsentMessage['status'] | 'sent' | 'read';

/** A message as a thread shows it, from the server or from the offline queue. */
export type ThreadMessage = Pick<
  Message,
  'senderName' | 'isOwn' | 'text' | 'attachmentUrl' | 'sentAt' | 'isRemoved' | 'canRemove'
> & {
  /** The server's id, or the client id of an unsent message. */
  id: string;
  /** Stays the same when the server's copy replaces a queued message. */
  key: string;
  senderId: string | null;
  sequenceNumber: number | null;
  canBlockSender: boolean;
  status: MessageStatus;
  queueEntry: UnsentMessage | null;
};

const GROUP_MAX_INTERVAL_MS = 5 * 60 * 1000;

/**
 * Replaces the start of `history` with `latestPage`; both are newest first. When they do not
 * overlap, messages may be missing between them, so only `latestPage` is kept.
 */
export function mergeLatestPage(
  history: Page<Message> | undefined,
  latestPage: Page<Message>,
): Page<Message> {
  // It is the whole thread, so any older message of `history` has been deleted or hidden by a block.
  if (latestPage.nextCursor === null) {
    return latestPage;
  }
  const oldestId = latestPage.items.at(-1)?.id;
  const overlapIndex = history?.items.findIndex(message => message.id === oldestId) ?? -1;
  const olderMessages = history?.items.slice(overlapIndex + 1) ?? [];
  if (!history || overlapIndex === -1 || olderMessages.length === 0) {
    return latestPage;
  }
  return { items: [...latestPage.items, ...olderMessages], nextCursor: history.nextCursor };
}

function convertQueueEntry(entry: UnsentMessage): ThreadMessage {
  return {
    id: entry.clientId,
    key: entry.error ? `failed:${entry.clientId}` : entry.clientId,
    senderId: null,
    sequenceNumber: null,
    canBlockSender: false,
    senderName: null,
    isOwn: true,
    text: entry.payload.text,
    attachmentUrl: null,
    sentAt: entry.createdAt,
    isRemoved: false,
    canRemove: false,
    status: entry.status,
    queueEntry: entry,
  };
}

/** The staff of a shared inbox are not members, so a reply that only a colleague has seen is unread. */
function isReadByRecipient({ readBy }: Message, thread: Thread | undefined): boolean {
  return readBy.some(readerId => thread?.isOwner || thread?.memberIds.includes(readerId));
}

/** Lists `sentMessages`, which are newest first, from the oldest, and then the unsent ones. */
export function listThreadMessages(
  sentMessages: Message[],
  queueEntries: UnsentMessage[],
  thread?: Thread,
): ThreadMessage[] {
  // Older pages are not refetched, but reading a message also reads every earlier one.
  const readIndex = sentMessages.findIndex(
    message => message.isOwn && isReadByRecipient(message, thread),
  );
  const isBlockable = thread?.kind === 'class' || thread?.contactId !== undefined;
  const messages = sentMessages.map((message, index): ThreadMessage => ({
    ...message,
    key: message.isOwn ? message.clientId : message.id,
    canBlockSender: isBlockable && !message.isOwn,
    status: readIndex !== -1 && index >= readIndex ? 'read' : 'sent',
    queueEntry: null,
  }));
  // A failed entry has its own key, so it stays beside the server's copy until it is discarded.
  const unsentMessages = queueEntries
    .map(convertQueueEntry)
    .filter(({ key }) => !messages.some(message => message.key === key));
  return [...messages.reverse(), ...unsentMessages];
}

/** Consecutive messages of one sender, at most five minutes apart, are drawn as one group. */
export function isSameGroup(
  earlier: ThreadMessage | undefined,
  later: ThreadMessage | undefined,
): boolean {
  if (!earlier || !later) {
    return false;
  }
  const isSameSender = earlier.isOwn ? later.isOwn : earlier.senderId === later.senderId;
  const intervalMs = Date.parse(later.sentAt) - Date.parse(earlier.sentAt);
  return isSameSender && intervalMs <= GROUP_MAX_INTERVAL_MS;
}

/** A message has at most one photo, so each photo is a message, and the first has the text. */
export function splitIntoMessages(text: string, photos: LocalFile[]): MessageContent[] {
  const [firstPhoto, ...otherPhotos] = photos;
  return [
    { text: text.trim(), photo: firstPhoto },
    ...otherPhotos.map(photo => ({ text: '', photo })),
  ];
}

export function listMessageActions(message: ThreadMessage): MessageAction[] {
  if (message.isRemoved || message.status === 'sending' || message.status === 'discarding') {
    return [];
  }
  if (message.queueEntry) {
    return ['discard'];
  }
  const actions: (MessageAction | false)[] = [
    !message.isOwn && 'report',
    message.canBlockSender && 'block',
    message.canRemove && 'remove',
  ];
  return actions.filter(action => action !== false);
}
