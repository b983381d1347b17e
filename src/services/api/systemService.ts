import type { ServerConfig } from '../../types/api';
import { apiClient } from '../apiClient';

export async function getServerConfig(): Promise<ServerConfig> {
  const { data } = await apiClient.get<ServerConfig>('/config');
  return data;
}

export async function checkHealth(): Promise<void> {
  await apiClient.get('/health');
}
