import { useEffect, useState, type PropsWithChildren } from 'react';
import { QueueContext } from '../hooks/queue/useQueue';
import { usePlatform } from '../platform/PlatformContext';
import type { Platform } from '../platform/types';
import { ensureAccessToken } from '../services/auth/session';
import { uploadPhoto } from '../services/files/uploadService';
import { OfflineQueue } from '../services/queue/OfflineQueue';
import { QUEUE_SENDERS } from '../services/queue/senders';
import { monitorTaxiDeadlines } from '../services/queue/taxiExpiry';

function createQueue(platform: Platform): OfflineQueue {
  const { fileStore } = platform;
  return new OfflineQueue({
    fileStore,
    senders: QUEUE_SENDERS,
    ensureAccessToken: () => ensureAccessToken(platform),
    uploadPhoto: async (file, onProgress) => {
      const upload = await uploadPhoto(fileStore, file, percent => onProgress(percent / 100));
      return upload.url;
    },
  });
}

/** Runs one queue for as long as the app runs, so that a sign-in cannot start a second sender. */
export function QueueProvider({ children }: PropsWithChildren): React.JSX.Element {
  const platform = usePlatform();
  const [queue] = useState(() => createQueue(platform));

  useEffect(() => queue.start(), [queue]);
  useEffect(() => monitorTaxiDeadlines(queue), [queue]);

  return <QueueContext value={queue}>{children}</QueueContext>;
}
