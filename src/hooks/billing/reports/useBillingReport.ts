import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  getBillingTotals,
  getExportPath,
  listSectionInvoices,
} from '../../../services/billing/billingService';
import type { BillingFilter, BillingPeriod, BillingTotals, Invoice } from '../../../types/billing';
import { createBillingFilter } from '../../../utils/billing/listFilters';
import { useCalendar } from '../../common/useCalendar';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { useShareRemoteFile } from '../../files/useShareRemoteFile';
import { INVOICES_TOPIC } from '../invoices/useRefreshInvoices';

type InvoiceExport = { isExporting: boolean; shareExport: () => void };

export function useBillingTotals(period: BillingPeriod): UseQueryResult<BillingTotals> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'sectionTotals', period],
    queryFn: () => getBillingTotals(period),
  });
}

export function useSectionInvoices(filter: BillingFilter): PagedQuery<Invoice> {
  const calendar = useCalendar();
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'sectionList', filter],
    fetchPage: cursor => listSectionInvoices({ ...filter, cursor }),
    offlineList: createBillingFilter(filter, calendar),
    isPersisted: !filter.search,
  });
}

export function useInvoiceExport(filter: BillingFilter): InvoiceExport {
  const { t } = useTranslation();
  const shareRemoteFile = useShareRemoteFile();

  function shareExport(): void {
    const nameParts = [
      t('billing.exportName', { section: t(`sections.${filter.section}`) }),
      filter.month,
      filter.status && t(`billing.filters.${filter.status}`),
      filter.search && t('billing.searchResults'),
    ];
    shareRemoteFile.mutate({
      path: getExportPath(filter),
      name: `${nameParts.filter(Boolean).join(' ')}.csv`,
      mimeType: 'text/csv',
    });
  }

  return { isExporting: shareRemoteFile.isPending, shareExport };
}
