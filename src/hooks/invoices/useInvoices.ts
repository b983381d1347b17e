import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getInvoice, getInvoiceTotals, listInvoices } from '../../services/api/invoiceService';
import type { Page } from '../../types/api';
import type {
  Invoice,
  InvoiceDetail,
  InvoiceFilter,
  InvoiceScope,
  InvoiceTotals,
} from '../../types/invoices';
import { useIsOnline } from '../common/useIsOnline';
import { findListedCopies, findNewestCopy, type CachedCopy } from '../common/useListedRecord';
import { useOnChange } from '../common/useOnChange';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { getInvoicePollInterval, getTotalsPollInterval } from './polling';
import { INVOICES_TOPIC, useRefreshInvoices } from './useRefreshInvoices';

const LIST_QUERY_KEY = [INVOICES_TOPIC, 'list'];

type InvoiceQuery = CachedCopy<InvoiceDetail> &
  Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError' | 'refetch'>;

export function useInvoices(filter: InvoiceFilter): PagedQuery<Invoice> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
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

/** A list holds an invoice without its history and payment details. */
function findListedInvoice(queryClient: QueryClient, invoiceId: string): CachedCopy<InvoiceDetail> {
  const copies = findListedCopies<Invoice>(queryClient, LIST_QUERY_KEY, invoiceId);
  const { data, dataUpdatedAt } = findNewestCopy(copies);
  return { data: data && { ...data, openPayment: null, paidBy: null, history: [] }, dataUpdatedAt };
}

/**
 * Polls while the invoice is pending, and refreshes the lists and Home when its status changes.
 * Offline, an invoice that was never opened comes from a cached list.
 */
export function useInvoice(invoiceId: string): InvoiceQuery {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, isFetching, isRefetchError, refetch } = useQuery({
    queryKey: [INVOICES_TOPIC, 'detail', invoiceId],
    queryFn: () => getInvoice(invoiceId),
    refetchInterval: query => getInvoicePollInterval(query.state.data),
  });
  useOnChange(data?.status, useRefreshInvoices());

  const copy =
    data || isOnline ? { data, dataUpdatedAt } : findListedInvoice(queryClient, invoiceId);
  return { ...copy, error, isFetching, isRefetchError, refetch };
}
