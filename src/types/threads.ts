import type { LocalFile } from '../platform/types';
import type { Message, ThreadTarget } from './chats';
import type { QueueEntry } from './queue';

/** A target names a thread that may not exist yet, and stays valid when a guest signs in. */
export type ThreadAddress = { threadId: string } | ThreadTarget;

/** Stored in the offline queue. */
export type MessagePayload = { address: ThreadAddress; text: string };

export type MessageContent = { text: string; photo?: LocalFile };

/** The content of a composer. */
export type MessageDraft = {
  text: string;
  photos: LocalFile[];
  setText: (text: string) => void;
  addPhotos: (photos: LocalFile[]) => Promise<void>;
  removePhoto: (photo: LocalFile) => void;
};

export type UnsentMessage = QueueEntry<'message'>;

export type MessageStatus = UnsentMessage['status'] | 'sent' | 'read';

export type MessageAction = 'report' | 'remove' | 'discard';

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
  status: MessageStatus;
  queueEntry: UnsentMessage | null;
};
