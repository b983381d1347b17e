import type { ApiProblem, Creation } from './api';
import type { Message, MessagePayload } from './chats';
import type { LocalFile } from './files';
import type { RequestDetail, RequestDraft } from './requests';

/** For each kind of item: the JSON that is stored, and the record that the server returns. */
type QueueKinds = {
  message: { payload: MessagePayload; record: Message };
  request: { payload: RequestDraft; record: RequestDetail };
};

export type QueueKind = keyof QueueKinds;

/** What the server returns for a sent item. */
export type QueueRecord<Kind extends QueueKind = QueueKind> = QueueKinds[Kind]['record'];

/** `uploadUrl` is null until `file` has been uploaded. */
export type QueuePhoto = { file: LocalFile; uploadUrl: string | null };

/** Stored on the phone. A change to it, or to a payload, needs a migration in queueStore.ts. */
export type QueueItem<Kind extends QueueKind = QueueKind> = {
  kind: Kind;
  clientId: string;
  /** A user's id, or GUEST_OWNER_ID. */
  ownerId: string;
  createdAt: string;
  payload: QueueKinds[Kind]['payload'];
  photos: QueuePhoto[];
  serverErrorCount: number;
  /** Why the item failed. Null while it is still to be sent. */
  problem: ApiProblem | null;
  /** Why the last attempt of an item that is still to be sent did not succeed. */
  retryProblem: ApiProblem | null;
  /** The version that the server may have under `clientId`: this one, or the one before an edit. */
  unconfirmedVersion: 'current' | 'earlier' | null;
  /** A discarded item is never sent. It is stored until a lookup shows whether the server has it. */
  isDiscarded: boolean;
  /** The server's record, when the item failed because that record cannot be edited or cancelled. */
  savedRecordId: string | null;
};

/** An item as a list shows it. */
export type QueueEntry<Kind extends QueueKind> = QueueItem<Kind> & {
  /** "unconfirmed" is a failed item that the server may have. */
  status: 'queued' | 'sending' | 'discarding' | 'failed' | 'unconfirmed';
  /** From 0 to 1 while an item with photos is being sent; otherwise null. */
  uploadProgress: number | null;
  error: Error | null;
};

export type QueueDraft<Kind extends QueueKind> = {
  kind: Kind;
  payload: QueueKinds[Kind]['payload'];
  photos?: LocalFile[];
  /** The failed item that this draft is an edit of. It is kept if the draft is rejected. */
  replacedClientId?: string;
};

/** With `isEarlierVersion`, `record` is the version from before an edit, and the edit was not sent. */
export type SubmitResult<Kind extends QueueKind = QueueKind> =
  { status: 'sent'; record: QueueRecord<Kind>; isEarlierVersion: boolean } | { status: 'queued' };

/** An item that the server has. The last three outcomes are those of a discarded item. */
export type Delivery = {
  outcome: 'sent' | 'earlier_version_saved' | 'cancelled' | 'not_cancelled' | 'already_delivered';
  record: QueueRecord;
};

/** A result that is shown to the user on any screen. */
export type QueueNotice = Exclude<Delivery['outcome'], 'sent'> | 'failed' | 'unconfirmed';

export type QueueSender<Kind extends QueueKind> = {
  /** The queries whose key starts with one of these are refetched after an item is sent. */
  topics: string[];
  /** Must be idempotent in `item.clientId`. Throw a QueueItemError to fail the item unsent. */
  sendItem(item: QueueItem<Kind>, photoUrls: string[]): Promise<Creation<QueueRecord<Kind>>>;
  /** Fetches the record of an earlier attempt, and creates nothing. */
  findRecord(clientId: string): Promise<QueueRecord<Kind> | undefined>;
  /** Resolves to false when it is too late. Omitted for a kind that cannot be cancelled. */
  cancelRecord?(record: QueueRecord<Kind>): Promise<boolean>;
};

export type QueueSenders = { [Kind in QueueKind]: QueueSender<Kind> };

export type UnsentMessage = QueueEntry<'message'>;

export type UnsentRequest = QueueEntry<'request'>;
