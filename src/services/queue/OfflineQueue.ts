import { focusManager, onlineManager } from '@tanstack/react-query';
import type { FileStore, Unsubscribe } from '../../platform/types';
import { findOwnItem, listOwnItems, updateItem, useDeliveryStore } from '../../stores/queueStore';
import { selectOwnerId, useSessionStore } from '../../stores/sessionStore';
import type {
  QueueDraft,
  QueueItem,
  QueueKind,
  QueueRecord,
  SubmitResult,
} from '../../types/queue';
import { Mutex } from '../../utils/mutex';
import { deliverItem, type DeliveryDependencies } from './delivery';
import {
  getRetryDelayMs,
  isRetryable,
  isServerError,
  MAX_SERVER_ERROR_COUNT,
  toProblem,
} from './failures';
import { addItem, removeItems } from './items';

type QueueDependencies = DeliveryDependencies & { fileStore: FileStore };

type Submission = { resolve: (result: SubmitResult) => void; reject: (error: unknown) => void };

type SentListener = (topics: string[], record: QueueRecord) => Promise<unknown>;

/** Sends the stored items of the current user or guest, oldest first and one at a time. */
export class OfflineQueue {
  /** The forms that are waiting for a result, by client id. */
  private readonly submissions = new Map<string, Submission>();
  private readonly sentListeners = new Set<SentListener>();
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

  /** Resolves once `draft` is stored. If it is refused later, it stays in the queue as failed. */
  async enqueueItem<Kind extends QueueKind>(draft: QueueDraft<Kind>): Promise<void> {
    await this.storeDraft(draft);
    this.flush();
    await this.discardReplacedItem(draft);
  }

  /** Stores `draft` and waits for its first attempt. A refusal removes the item and rejects. */
  async submitItem<Kind extends QueueKind>(draft: QueueDraft<Kind>): Promise<SubmitResult<Kind>> {
    const clientId = await this.storeDraft(draft);
    const result = await new Promise<SubmitResult<Kind>>((resolve, reject) => {
      this.submissions.set(clientId, { resolve, reject });
      this.flush();
    }).finally(() => this.submissions.delete(clientId));
    await this.discardReplacedItem(draft);
    return result;
  }

  async retryItem(clientId: string): Promise<void> {
    await updateItem(clientId, { problem: null, serverErrorCount: 0 });
    this.flush();
  }

  async discardItem(clientId: string): Promise<void> {
    await this.removeItem(clientId);
    this.flush();
  }

  private storeDraft(draft: QueueDraft<QueueKind>): Promise<string> {
    return this.additionMutex.runExclusive(() => addItem(this.dependencies.fileStore, draft));
  }

  private async discardReplacedItem({ replacedClientId }: QueueDraft<QueueKind>): Promise<void> {
    if (replacedClientId) {
      await this.removeItem(replacedClientId);
    }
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

  private findNextItem(): QueueItem | undefined {
    const canSend = this.isStarted && onlineManager.isOnline() && this.retryTimer === undefined;
    return canSend ? listOwnItems().find(item => item.problem === null) : undefined;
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
    const { clientId, kind } = item;
    useDeliveryStore.setState({ clientId, uploadProgress: null });
    let record: QueueRecord;
    try {
      record = await deliverItem(this.dependencies, item);
      this.submissions.get(clientId)?.resolve({ status: 'sent', record });
    } catch (error) {
      await this.handleFailure(clientId, error);
      return;
    }

    this.failureCount = 0;
    const { topics } = this.dependencies.senders[kind];
    await Promise.allSettled([...this.sentListeners].map(listener => listener(topics, record)));
    await this.removeItem(clientId);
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
      await updateItem(clientId, { serverErrorCount });
    } else if (submission) {
      submission.reject(error);
      await this.removeItem(clientId);
    } else {
      await updateItem(clientId, { problem: toProblem(error) });
    }
  }

  private scheduleRetry(delayMs: number): void {
    if (this.isStarted) {
      this.retryTimer = setTimeout(() => this.flush(), delayMs);
    }
  }
}
