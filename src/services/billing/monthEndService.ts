import type { Page, QueryParams } from '../../types/api';
import type { Debtor, MonthReport, SectionMonth } from '../../types/monthEnd';
import { apiClient } from '../apiClient';

export async function getMonthReport(params: SectionMonth): Promise<MonthReport> {
  const { data } = await apiClient.get<MonthReport>('/billing/report', { params });
  return data;
}

export async function listDebtors(params: QueryParams<'listDebtors'>): Promise<Page<Debtor>> {
  const { data } = await apiClient.get<Page<Debtor>>('/billing/report/debtors', { params });
  return data;
}

export function getEntryExportPath(params: QueryParams<'exportEntries'>): string {
  return apiClient.getUri({ baseURL: '', url: '/billing/report/export', params });
}

export async function changeMonthStatus(
  action: 'close' | 'reopen',
  body: SectionMonth,
): Promise<void> {
  await apiClient.post(`/billing/${action}-month`, body);
}
