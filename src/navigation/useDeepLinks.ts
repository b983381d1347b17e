import type { LinkingOptions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { scheduleStaleRefetch } from '../services/cache/refetchBatches';
import type { StackParamList } from '../types/navigation';
import { LINK_CONFIG } from './linkConfig';

export function useDeepLinks(): LinkingOptions<StackParamList> {
  const { links } = usePlatform();
  const queryClient = useQueryClient();

  return useMemo(
    () => ({
      prefixes: [links.prefix],
      config: LINK_CONFIG,
      getInitialURL: () => links.consumeInitialUrl(),
      subscribe: openUrl =>
        links.subscribe(url => {
          // A link proves nothing about a payment. It only triggers a refetch.
          scheduleStaleRefetch(queryClient);
          openUrl(url);
        }),
    }),
    [links, queryClient],
  );
}
