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
import { INVOICES_TOPIC } from '../invoices/useRefreshInvoices';
import { useExport, type Export } from './useExport';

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

export function useInvoiceExport(filter: BillingFilter): Export {
  const { t } = useTranslation();
  const nameParts = [
    t('billing.exportName', { section: t(`sections.${filter.section}`) }),
    filter.month,
    filter.status && t(`billing.filters.${filter.status}`),
    filter.search && t('billing.searchResults'),
  ];
  return useExport(nameParts.filter(Boolean).join(' '), format =>
    getExportPath({ ...filter, format }),
  );
}
