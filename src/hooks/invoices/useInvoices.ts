import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getInvoice, getInvoiceTotals, listInvoices } from '../../services/api/invoiceService';
import type { Page } from '../../types/api';
import type {
  Invoice,
  InvoiceDetail,
  InvoiceFilter,
  InvoiceScope,
  InvoiceTotals,
} from '../../types/invoices';
import { useOnChange } from '../common/useOnChange';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { getInvoicePollInterval, getTotalsPollInterval } from './polling';
import { INVOICES_TOPIC, useRefreshInvoices } from './useRefreshInvoices';

export function useInvoices(filter: InvoiceFilter): PagedQuery<Invoice> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'list', filter],
    fetchPage: cursor => listInvoices({ ...filter, cursor }),
  });
}

/** Loads the `limit` open invoices that are due first. */
export function useOpenInvoices(scope: InvoiceScope, limit: number): UseQueryResult<Page<Invoice>> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'open', scope, limit],
    queryFn: () => listInvoices({ ...scope, status: 'open', limit }),
    // A cached list could offer a total that changes just before the payer confirms it.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Polls while a payment is pending, and refreshes the lists when one starts or ends. */
export function useInvoiceTotals(scope: InvoiceScope): UseQueryResult<InvoiceTotals> {
  const totalsQuery = useQuery({
    queryKey: [INVOICES_TOPIC, 'totals', scope],
    queryFn: () => getInvoiceTotals(scope),
    placeholderData: keepPreviousData,
    refetchInterval: query => getTotalsPollInterval(query.state.data),
  });
  useOnChange(totalsQuery.data?.pendingCount, useRefreshInvoices());
  return totalsQuery;
}

/** Polls while the invoice is pending, and refreshes the lists and Home when its status changes. */
export function useInvoice(invoiceId: string): UseQueryResult<InvoiceDetail> {
  const invoiceQuery = useQuery({
    queryKey: [INVOICES_TOPIC, 'detail', invoiceId],
    queryFn: () => getInvoice(invoiceId),
    refetchInterval: query => getInvoicePollInterval(query.state.data),
  });
  useOnChange(invoiceQuery.data?.status, useRefreshInvoices());
  return invoiceQuery;
}
