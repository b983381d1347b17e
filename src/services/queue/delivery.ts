import type { LocalFile } from '../../platform/types';
import { findOwnItem, updateItem, useDeliveryStore } from '../../stores/queueStore';
import type { QueueItem, QueueKind, QueueRecord, QueueSenders } from '../../types/queue';
import { ApiError } from '../../utils/apiError';
import type { QueueKinds } from './senders';

export type DeliveryDependencies = {
  senders: QueueSenders;
  ensureAccessToken: () => Promise<void>;
  /** Resolves to the upload's URL. `onProgress` receives a fraction from 0 to 1. */
  uploadPhoto: (file: LocalFile, onProgress: (fraction: number) => void) => Promise<string>;
};

/** Called before every request, so that none is sent with another user's token. */
function getOwnItem(clientId: string): QueueItem {
  const item = findOwnItem(clientId);
  if (!item) {
    throw new Error(`Queue item ${clientId} was discarded, or its owner's session has ended`);
  }
  return item;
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

async function attemptDelivery<Kind extends QueueKind>(
  dependencies: DeliveryDependencies,
  item: QueueItem<Kind>,
): Promise<QueueKinds[Kind]['record']> {
  await dependencies.ensureAccessToken();
  const photoUrls = await uploadPhotos(dependencies, item.clientId);
  return dependencies.senders[item.kind].sendItem(item, photoUrls);
}

/** Uploads the item's photos and sends it. Starts over once if an upload or a guest token has expired. */
export async function deliverItem(
  dependencies: DeliveryDependencies,
  item: QueueItem,
): Promise<QueueRecord> {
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
