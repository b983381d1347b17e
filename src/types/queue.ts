import type { LocalFile } from '../platform/types';
import type { QueueKinds } from '../services/queue/senders';
import type { ApiError, ApiProblem } from '../utils/apiError';

export type QueueKind = keyof QueueKinds;

/** What the server returns for a sent item. */
export type QueueRecord = QueueKinds[QueueKind]['record'];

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
};

/** An item as a list shows it. */
export type QueueEntry<Kind extends QueueKind> = QueueItem<Kind> & {
  status: 'queued' | 'sending' | 'failed';
  /** From 0 to 1 while an item with photos is being sent; otherwise null. */
  uploadProgress: number | null;
  error: ApiError | null;
};

export type QueueDraft<Kind extends QueueKind> = {
  kind: Kind;
  payload: QueueKinds[Kind]['payload'];
  photos?: LocalFile[];
  /** The failed item that this draft is an edit of. It is kept if the draft is refused. */
  replacedClientId?: string;
};

export type SubmitResult<Kind extends QueueKind = QueueKind> =
  { status: 'sent'; record: QueueKinds[Kind]['record'] } | { status: 'queued' };

export type QueueSender<Kind extends QueueKind> = {
  /** The queries whose key starts with one of these are refetched after an item is sent. */
  topics: string[];
  /** Must be idempotent in `item.clientId`. Throw a QueueItemError to fail the item unsent. */
  sendItem(item: QueueItem<Kind>, photoUrls: string[]): Promise<QueueKinds[Kind]['record']>;
};

export type QueueSenders = { [Kind in QueueKind]: QueueSender<Kind> };
