import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { getServerConfig } from '../../services/system/systemService';
import type { ServerConfig } from '../../types/api';

const CONFIG_STALE_TIME_MS = 15 * 60 * 1000;

type ConfigQueryOptions = Pick<
  UseQueryOptions<ServerConfig>,
  'refetchOnMount' | 'initialData' | 'initialDataUpdatedAt'
>;

export const ServerConfigContext = createContext<ServerConfig | null>(null);

/** `refetchOnMount` applies to a stale cached response. A missing one is always fetched. */
export function useServerConfigQuery(options: ConfigQueryOptions): UseQueryResult<ServerConfig> {
  return useQuery({
    queryKey: ['config'],
    queryFn: getServerConfig,
    staleTime: CONFIG_STALE_TIME_MS,
    ...options,
  });
}

export function useServerConfig(): ServerConfig {
  const config = useContext(ServerConfigContext);
  if (!config) {
    throw new Error('useServerConfig was called outside ServerConfigProvider');
  }
  return config;
}
