import type { QueryParams, RequestBody, Schemas } from './api';
import type { LocalFile } from './files';

export type Message = Schemas['Message'];
export type ReportedMessage = Schemas['ReportedMessage'];
export type Thread = Schemas['Thread'];
/** A person or a team that the user can write to. */
export type ThreadContact = Schemas['ThreadContact'];
export type ThreadKind = Schemas['ThreadKind'];
/** Identifies one of the user's threads before it has an id. */
export type ThreadTarget = Schemas['ThreadTarget'];
export type UnreadMessages = Schemas['UnreadMessages'];

export type InboxFilter = QueryParams<'listInbox'>;
export type SendMessageBody = RequestBody<'sendMessage'>;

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

export type MessageAction = 'report' | 'remove' | 'discard';
