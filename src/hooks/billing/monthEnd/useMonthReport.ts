import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  changeMonthStatus,
  getEntryExportPath,
  getMonthReport,
  listDebtors,
} from '../../../services/billing/monthEndService';
import type { Debtor, MonthReport, SectionMonth } from '../../../types/monthEnd';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { useSaveMutation } from '../../common/useWriteMutations';
import { INVOICES_TOPIC } from '../invoices/useRefreshInvoices';
import { useExport, type Export } from '../reports/useExport';

/** `id` includes the month, because the cache treats rows with one id as copies of each other. */
export type MonthDebtor = Debtor & { accountId: string };

export function useMonthReport(period: SectionMonth): UseQueryResult<MonthReport> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'monthReport', period],
    queryFn: () => getMonthReport(period),
  });
}

export function useDebtors(period: SectionMonth): PagedQuery<MonthDebtor> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'debtors', period],
    async fetchPage(cursor) {
      const page = await listDebtors({ ...period, cursor });
      const items = page.items.map(debtor => ({
        ...debtor,
        accountId: debtor.id,
        id: `${period.month}/${debtor.id}`,
      }));
      return { ...page, items };
    },
  });
}

export function useEntryExport(period: SectionMonth): Export {
  const { t } = useTranslation();
  const baseName = t('monthEnd.exportName', {
    section: t(`sections.${period.section}`),
    month: period.month,
  });
  return useExport(baseName, format => getEntryExportPath({ ...period, format }));
}

export function useChangeMonthStatus(
  period: SectionMonth,
): UseMutationResult<void, Error, 'close' | 'reopen'> {
  return useSaveMutation([INVOICES_TOPIC], action => changeMonthStatus(action, period));
}
