import { t } from 'i18next';
import type { QueueEntry, QueueItem, QueueKind } from '../../types/queue';
import { ApiError } from '../apiError';
import { getErrorMessage } from '../errorMessages';

type Entry = QueueEntry<QueueKind>;

export function hasFailedUpload({ retryProblem, photos }: QueueItem): boolean {
  return retryProblem !== null && photos.some(photo => photo.uploadUrl === null);
}

export function getEntryStatus(item: QueueItem, isSending: boolean): Entry['status'] {
  if (item.problem) {
    return item.unconfirmedVersion ? 'unconfirmed' : 'failed';
  }
  if (item.isDiscarded) {
    return 'discarding';
  }
  return isSending ? 'sending' : 'queued';
}

function getDelayMessage(entry: Entry): string | undefined {
  const { kind, unconfirmedVersion, retryProblem } = entry;
  if (unconfirmedVersion) {
    return t(`queue.${kind}.notes.${unconfirmedVersion}VersionUnconfirmed`);
  }
  // A problem without a status is a lost connection, which the screen's own banner reports.
  const reason = retryProblem?.status ? getErrorMessage(new ApiError(retryProblem)) : undefined;
  if (hasFailedUpload(entry)) {
    return t('queue.uploadFailed', { reason: reason ?? t('queue.connectionLost') });
  }
  return reason && t('queue.attemptFailed', { reason });
}

/** Returns why `entry` is still in the queue, or undefined when it is only waiting or being sent. */
export function getEntryMessage(entry: Entry): string | undefined {
  switch (entry.status) {
    case 'queued':
      return getDelayMessage(entry);
    case 'sending':
      return undefined;
    case 'failed':
      return getErrorMessage(entry.error);
    case 'discarding':
    case 'unconfirmed':
      return t(`queue.${entry.kind}.notes.${entry.status}`);
  }
}

/** Returns the effect of a sign-out on `items`, or undefined when none is deleted. */
export function getSignOutWarning(items: QueueItem[]): string | undefined {
  const pendingItems = items.filter(item => item.problem?.code !== 'not_cancelled');
  const unconfirmedCount = pendingItems.filter(item => item.unconfirmedVersion).length;
  const unsentCount = pendingItems.length - unconfirmedCount;
  const paragraphs = [
    unsentCount > 0 && t('queue.signOutDialog.unsent', { count: unsentCount }),
    unconfirmedCount > 0 && t('queue.signOutDialog.unconfirmed', { count: unconfirmedCount }),
  ];
  return paragraphs.filter(Boolean).join('\n\n') || undefined;
}
