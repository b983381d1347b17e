import { focusManager, onlineManager } from '@tanstack/react-query';
import type { FileStore } from '../../platform/types';
import { findOwnItem, listOwnItems, updateItem, useDeliveryStore } from '../../stores/queueStore';
import { selectOwnerId, useSessionStore } from '../../stores/sessionStore';
import type {
  Delivery,
  QueueDraft,
  QueueItem,
  QueueKind,
  QueueNotice,
  QueueRecord,
  SubmitResult,
} from '../../types/queue';
import type { Unsubscribe } from '../../types/subscriptions';
import { createClientId } from '../../utils/clientId';
import { Mutex } from '../../utils/mutex';
import { hasFailedUpload } from '../../utils/queue/entries';
import { deliverItem, withdrawItem, type DeliveryDependencies } from './delivery';
import {
  getRetryDelayMs,
  isRetryable,
  isServerError,
  MAX_SERVER_ERROR_COUNT,
  toProblem,
} from './failures';
import { addItem, deleteUnusedPhotos, findReplacedItem, removeItems, replaceItem } from './items';

type QueueDependencies = DeliveryDependencies & { fileStore: FileStore };

type Submission = {
  resolve: (result: SubmitResult) => void;
  reject: (error: unknown) => void;
  /** Returns to the queue if its edit is rejected. */
  replacedItem: QueueItem | undefined;
};

type SentListener = (topics: string[], record: QueueRecord) => Promise<unknown>;

type NoticeListener = (kind: QueueKind, notice: QueueNotice) => void;

/** Sends the stored items of the current user or guest, oldest first and one at a time. */
export class OfflineQueue {
  /** The forms that are waiting for a result, by client id. */
  private readonly submissions = new Map<string, Submission>();
  private readonly sentListeners = new Set<SentListener>();
  private readonly noticeListeners = new Set<NoticeListener>();
  /** Keeps an item from overtaking an earlier one whose photos are still being copied. */
  private readonly additionMutex = new Mutex();
  private isStarted = false;
  private isSending = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: QueueDependencies) {}

  /** Sends now, and on every reconnect, return to the foreground and sign-in. */
  start(): Unsubscribe {
    this.isStarted = true;
    const subscriptions = [
      onlineManager.subscribe(() => this.flush()),
      focusManager.subscribe(isFocused => isFocused && this.flush()),
      useSessionStore.subscribe(
        (session, previous) => selectOwnerId(session) !== selectOwnerId(previous) && this.flush(),
      ),
    ];
    this.flush();

    return () => {
      this.isStarted = false;
      this.cancelRetry();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** A sent item is removed when `listener` has finished, so that a list never lacks both copies. */
  onItemSent(listener: SentListener): Unsubscribe {
    this.sentListeners.add(listener);
    return () => void this.sentListeners.delete(listener);
  }

  /** `listener` is not called for a result that `submitItem` returns. */
  onNotice(listener: NoticeListener): Unsubscribe {
    this.noticeListeners.add(listener);
    return () => void this.noticeListeners.delete(listener);
  }

  /** Resolves once `draft` is stored. If it is rejected later, it stays in the queue as failed. */
  async enqueueItem<Kind extends QueueKind>(draft: QueueDraft<Kind>): Promise<void> {
    const replacedItem = findReplacedItem(draft);
    await this.storeDraft(draft);
    this.flush();
    await this.deletePhotos(replacedItem);
  }

  /** Stores `draft` and waits for its first attempt. A rejection removes the item and rejects. */
  async submitItem<Kind extends QueueKind>(draft: QueueDraft<Kind>): Promise<SubmitResult<Kind>> {
    const replacedItem = findReplacedItem(draft);
    const clientId = await this.storeDraft(draft);
    const result = await new Promise<SubmitResult<Kind>>((resolve, reject) => {
      this.submissions.set(clientId, { resolve, reject, replacedItem });
      this.flush();
    }).finally(() => this.submissions.delete(clientId));
    await this.deletePhotos(replacedItem);
    return result;
  }

  /** An item whose earlier version was saved is sent as a new record. */
  async retryItem(clientId: string): Promise<void> {
    await updateItem(clientId, {
      clientId: findOwnItem(clientId)?.savedRecordId ? createClientId() : clientId,
      savedRecordId: null,
      problem: null,
      serverErrorCount: 0,
    });
    this.flush();
  }

  /** If the server may have the item, the queue looks it up, and cancels the record where it can. */
  async discardItem(clientId: string): Promise<void> {
    if (findOwnItem(clientId)?.unconfirmedVersion) {
      await updateItem(clientId, { isDiscarded: true, problem: null, serverErrorCount: 0 });
    } else {
      await this.removeItem(clientId);
    }
    this.flush();
  }

  async failItem(clientId: string, error: unknown): Promise<void> {
    await updateItem(clientId, {
      problem: toProblem(error),
      retryProblem: null,
      isDiscarded: false,
    });
    const item = findOwnItem(clientId);
    if (item) {
      this.emitNotice(item.kind, item.unconfirmedVersion ? 'unconfirmed' : 'failed');
    }
  }

  private emitNotice(kind: QueueKind, notice: QueueNotice): void {
    this.noticeListeners.forEach(listener => listener(kind, notice));
  }

  private storeDraft(draft: QueueDraft<QueueKind>): Promise<string> {
    return this.additionMutex.runExclusive(() => addItem(this.dependencies.fileStore, draft));
  }

  private deletePhotos(removedItem: QueueItem | undefined): Promise<void> {
    return deleteUnusedPhotos(this.dependencies.fileStore, removedItem?.photos ?? []);
  }

  private removeItem(clientId: string): Promise<void> {
    return removeItems(this.dependencies.fileStore, item => item.clientId === clientId);
  }

  /** Starts sending without waiting for a scheduled retry. */
  private flush(): void {
    this.cancelRetry();
    if (!onlineManager.isOnline()) {
      this.resolveSubmissionsAsQueued();
    } else if (!this.isSending) {
      void this.sendItems();
    }
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private resolveSubmissionsAsQueued(): void {
    this.submissions.forEach(({ resolve }) => resolve({ status: 'queued' }));
  }

  /** An item whose photo cannot be uploaded comes last, so that it holds up no other. */
  private findNextItem(): QueueItem | undefined {
    const items = listOwnItems().filter(item => item.problem === null);
    const nextItem = items.find(item => !hasFailedUpload(item)) ?? items[0];
    const isAwaitingRetry = this.retryTimer !== undefined && nextItem?.retryProblem !== null;
    return this.isStarted && onlineManager.isOnline() && !isAwaitingRetry ? nextItem : undefined;
  }

  private async sendItems(): Promise<void> {
    this.isSending = true;
    try {
      for (let item = this.findNextItem(); item; item = this.findNextItem()) {
        // An item is in memory before its write to storage has finished.
        await this.additionMutex.waitForUnlock();
        await this.sendItem(item);
      }
    } finally {
      this.isSending = false;
      useDeliveryStore.setState(useDeliveryStore.getInitialState());
      this.resolveSubmissionsAsQueued();
    }
  }

  private async sendItem(item: QueueItem): Promise<void> {
    const { clientId, isDiscarded } = item;
    useDeliveryStore.setState({ clientId, uploadProgress: null });
    let delivery: Delivery | undefined;
    try {
      delivery = isDiscarded
        ? await withdrawItem(this.dependencies, item)
        : await deliverItem(this.dependencies, item);
    } catch (error) {
      await this.handleFailure(clientId, error);
      return;
    }

    this.failureCount = 0;
    // An item that was discarded during its request stays, and is withdrawn next.
    const wasDiscardedConcurrently = !isDiscarded && findOwnItem(clientId)?.isDiscarded;
    if (!delivery) {
      await this.removeItem(clientId);
    } else if (!wasDiscardedConcurrently) {
      await this.handleDelivery(item, delivery);
    }
  }

  private async handleDelivery(
    { clientId, kind }: QueueItem,
    { outcome, record }: Delivery,
  ): Promise<void> {
    // The record differs from the last submission. A toast can be missed, so the item stays as failed.
    const isConflict = outcome === 'earlier_version_saved' || outcome === 'not_cancelled';
    if (isConflict) {
      await updateItem(clientId, {
        problem: { code: outcome, detail: `Item ${clientId} already has the record ${record.id}` },
        savedRecordId: record.id,
        unconfirmedVersion: null,
        isDiscarded: false,
      });
    }

    const submission = this.submissions.get(clientId);
    if (submission) {
      submission.resolve({
        status: 'sent',
        record,
        isEarlierVersion: outcome === 'earlier_version_saved',
      });
    } else if (outcome !== 'sent') {
      this.emitNotice(kind, outcome);
    }

    const { topics } = this.dependencies.senders[kind];
    await Promise.allSettled([...this.sentListeners].map(listener => listener(topics, record)));
    if (!isConflict) {
      await this.removeItem(clientId);
    }
  }

  private async handleFailure(clientId: string, error: unknown): Promise<void> {
    const item = findOwnItem(clientId);
    const submission = this.submissions.get(clientId);
    if (!item) {
      // The item was discarded, or it is kept until its owner signs in again.
      submission?.reject(error);
      return;
    }

    const serverErrorCount = item.serverErrorCount + (isServerError(error) ? 1 : 0);
    if (isRetryable(error) && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      this.failureCount += 1;
      this.scheduleRetry(getRetryDelayMs(error, this.failureCount));
      await updateItem(clientId, { serverErrorCount, retryProblem: error.problem });
    } else if (submission) {
      submission.reject(error);
      await replaceItem(item, submission.replacedItem);
      await this.deletePhotos(item);
    } else {
      await this.failItem(clientId, error);
    }
  }

  private scheduleRetry(delayMs: number): void {
    this.cancelRetry();
    if (this.isStarted) {
      this.retryTimer = setTimeout(() => this.flush(), delayMs);
    }
  }
}
