import type { ServerConfig } from '../../types/api';
import type { ErrorReport } from '../../types/errorReports';
import { apiClient } from '../apiClient';

export async function getServerConfig(): Promise<ServerConfig> {
  const { data } = await apiClient.get<ServerConfig>('/config');
  return data;
}

export async function checkHealth(): Promise<void> {
  await apiClient.get('/health');
}

export async function sendErrorReport(report: ErrorReport): Promise<void> {
  await apiClient.post('/error-reports', report, { isRepeatable: true });
}
