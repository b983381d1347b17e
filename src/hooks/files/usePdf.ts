import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import type { DownloadProgress } from '../../platform/types';
import { openRemoteFile, type OpenedFile } from '../../services/files/offlineFiles';
import type { LocalFile } from '../../types/files';
import { CONTRACTS_TOPIC } from '../contracts/useContracts';

export type PdfState = {
  query: UseQueryResult<OpenedFile>;
  /** For the share sheet. Undefined until the PDF is on the phone. */
  file: LocalFile | undefined;
  /** Null until the first bytes arrive. */
  progress: DownloadProgress | null;
};

/** Loads the PDF at the API path `path` for `PdfContent`, and keeps it for offline use. */
export function usePdf({ path, name }: { path: string; name: string }): PdfState {
  const { fileStore } = usePlatform();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  // A manager can replace a contract's PDF, or move it to another tenant, while it is open.
  const topic = path.startsWith('/contracts/') ? CONTRACTS_TOPIC : 'files';

  const query = useQuery({
    queryKey: [topic, 'pdf', path],
    queryFn: ({ signal }): Promise<OpenedFile> => {
      setProgress(null);
      const remoteFile = { path, name, mimeType: 'application/pdf' };
      return openRemoteFile(fileStore, remoteFile, { signal, onProgress: setProgress });
    },
    // A copy that was opened offline is checked on reconnect.
    staleTime: ({ state }) => (state.data?.isCurrent ? Infinity : 0),
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return { query, file: query.data && { ...query.data.file, name }, progress };
}
