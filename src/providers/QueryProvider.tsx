import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { createPersistOptions, createQueryClient } from '../services/cache/queryCache';
import { startForegroundRefetches } from '../services/cache/refetchBatches';

type QueryProviderProps = PropsWithChildren<{ userId: string | undefined }>;

/** Provides one user's query cache, and hides the splash screen once that cache is restored. */
export function QueryProvider({ userId, children }: QueryProviderProps): React.JSX.Element {
  const { splashScreen } = usePlatform();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  const hideSplashScreen = (): void => void splashScreen.hide();

  useEffect(() => startForegroundRefetches(queryClient), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={hideSplashScreen}
      onError={hideSplashScreen}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
