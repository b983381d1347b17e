import type { QueryParams, RequestBody, Schemas } from './api';
import type { LocalFile } from './files';

export type BlockedUser = Schemas['BlockedUser'];
export type Message = Schemas['Message'];
export type MessagePage = Schemas['MessagePage'];
export type ReportedMessage = Schemas['ReportedMessage'];
export type Thread = Schemas['Thread'];
/** A person or a team that the user can write to. */
export type ThreadContact = Schemas['ThreadContact'];
export type ThreadKind = Schemas['ThreadKind'];
/** A member with whom staff or a mentor can start a thread. */
export type ThreadRecipient = Schemas['ThreadRecipient'];
/** Identifies one of the user's threads before it has an id. */
export type ThreadTarget = Schemas['ThreadTarget'];
export type UnreadMessages = Schemas['UnreadMessages'];

export type InboxFilter = QueryParams<'listInbox'>;
export type RecipientFilter = QueryParams<'listThreadRecipients'>;
export type SendMessageBody = RequestBody<'sendMessage'>;
export type StartThreadBody = RequestBody<'startThread'>;

/** A role in which the user can write first. */
export type ThreadSender = Required<Pick<RecipientFilter, 'section' | 'senderRole'>>;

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

export type MessageAction = 'report' | 'block' | 'remove' | 'discard';
