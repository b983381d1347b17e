import { findOwnItem, updateItem, useDeliveryStore } from '../../stores/queueStore';
import type { LocalFile } from '../../types/files';
import type { Delivery, QueueItem, QueueKind, QueueRecord, QueueSenders } from '../../types/queue';
import { ApiError, isClientError } from '../../utils/apiError';
import { isRetryable, isServerError } from './failures';

export type DeliveryDependencies = {
  senders: QueueSenders;
  ensureAccessToken: () => Promise<void>;
  /** Resolves to the upload's URL. `onProgress` receives a fraction from 0 to 1. */
  uploadPhoto: (file: LocalFile, onProgress: (fraction: number) => void) => Promise<string>;
};

function getOwnItem(clientId: string): QueueItem {
  const item = findOwnItem(clientId);
  if (!item) {
    throw new Error(`Queue item ${clientId} was discarded, or its owner's session has ended`);
  }
  return item;
}

/** Called before a request, so that it is not sent with another user's token. */
function assertOwnItem(clientId: string): void {
  getOwnItem(clientId);
}

function isExpiredTokenOrUpload(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.code === 'upload_expired');
}

/** Stores each URL as it arrives, so that a retry continues with the next photo. */
async function uploadPhotos(
  { uploadPhoto }: DeliveryDependencies,
  clientId: string,
): Promise<string[]> {
  const photos = [...getOwnItem(clientId).photos];
  for (const [index, { file, uploadUrl }] of photos.entries()) {
    if (uploadUrl === null && findOwnItem(clientId)) {
      const reportProgress = (fraction: number): void =>
        useDeliveryStore.setState({ uploadProgress: (index + fraction) / photos.length });
      reportProgress(0);
      photos[index] = { file, uploadUrl: await uploadPhoto(file, reportProgress) };
      await updateItem(clientId, { photos: [...photos] });
    }
  }
  return getOwnItem(clientId).photos.flatMap(photo => photo.uploadUrl ?? []);
}

/** Checks whether the server has the item's unconfirmed version. */
async function findUnconfirmedRecord<Kind extends QueueKind>(
  { senders }: DeliveryDependencies,
  { kind, clientId }: QueueItem<Kind>,
): Promise<QueueRecord<Kind> | undefined> {
  assertOwnItem(clientId);
  const record = await senders[kind].findRecord(clientId);
  if (!record) {
    await updateItem(clientId, { unconfirmedVersion: null });
  }
  return record;
}

async function attemptDelivery<Kind extends QueueKind>(
  dependencies: DeliveryDependencies,
  item: QueueItem<Kind>,
): Promise<Delivery> {
  const { kind, clientId } = item;
  await dependencies.ensureAccessToken();
  // After a lost response to this attempt, a replay could not distinguish the two versions.
  const hasEarlierVersion = item.unconfirmedVersion === 'earlier';
  const earlierRecord = hasEarlierVersion && (await findUnconfirmedRecord(dependencies, item));
  if (earlierRecord) {
    return { outcome: 'earlier_version_saved', record: earlierRecord };
  }

  const photoUrls = await uploadPhotos(dependencies, clientId);
  const { unconfirmedVersion } = getOwnItem(clientId);
  // This is stored first, because the app can be closed before the response arrives.
  await updateItem(clientId, { unconfirmedVersion: 'current' });
  try {
    assertOwnItem(clientId);
    const { record, isReplay } = await dependencies.senders[kind].sendItem(item, photoUrls);
    return { outcome: isReplay && hasEarlierVersion ? 'earlier_version_saved' : 'sent', record };
  } catch (error) {
    if (isClientError(error)) {
      await updateItem(clientId, { unconfirmedVersion });
    }
    throw error;
  }
}

/** Starts over once if an upload or a guest token has expired. */
async function attemptDeliveryWithRenewal(
  dependencies: DeliveryDependencies,
  item: QueueItem,
): Promise<Delivery> {
  try {
    return await attemptDelivery(dependencies, item);
  } catch (error) {
    if (!isExpiredTokenOrUpload(error) || !findOwnItem(item.clientId)) {
      throw error;
    }
    // A new guest cannot attach the previous guest's uploads either.
    const photos = item.photos.map(({ file }) => ({ file, uploadUrl: null }));
    await updateItem(item.clientId, { photos });
    return attemptDelivery(dependencies, item);
  }
}

/** Uploads the item's photos and sends it. An error does not count if the server has the item anyway. */
export async function deliverItem(
  dependencies: DeliveryDependencies,
  item: QueueItem,
): Promise<Delivery> {
  try {
    return await attemptDeliveryWithRenewal(dependencies, item);
  } catch (error) {
    const canFailItem = isServerError(error) || !isRetryable(error);
    const wasAttempted = findOwnItem(item.clientId)?.unconfirmedVersion === 'current';
    const record = canFailItem && wasAttempted && (await findUnconfirmedRecord(dependencies, item));
    if (!record) {
      throw error;
    }
    return { outcome: 'sent', record };
  }
}

/** Cancels the record of a discarded item. Resolves to undefined when the item never arrived. */
export async function withdrawItem<Kind extends QueueKind>(
  dependencies: DeliveryDependencies,
  item: QueueItem<Kind>,
): Promise<Delivery | undefined> {
  const sender = dependencies.senders[item.kind];
  await dependencies.ensureAccessToken();
  const record = await findUnconfirmedRecord(dependencies, item);
  if (!record) {
    return undefined;
  }
  if (!sender.cancelRecord) {
    return { outcome: 'already_delivered', record };
  }
  return { outcome: (await sender.cancelRecord(record)) ? 'cancelled' : 'not_cancelled', record };
}
