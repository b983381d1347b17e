import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getInvoice,
  getInvoiceTotals,
  listInvoices,
} from '../../../services/billing/invoiceService';
import type {
  Invoice,
  InvoiceDetail,
  InvoiceFilter,
  InvoiceScope,
  InvoiceTotals,
} from '../../../types/billing';
import { createInvoiceFilter } from '../../../utils/billing/listFilters';
import { useCalendar } from '../../common/useCalendar';
import { useIsOnline } from '../../common/useIsOnline';
import { findNewestCopy, type CachedCopy } from '../../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { getInvoicePollInterval, getTotalsPollInterval } from './polling';
import {
  INVOICE_LIST_KEY,
  useAreOpenInvoicesCached,
  useCachedOpenInvoices,
  useNewestTotals,
} from './useCachedInvoices';
import { INVOICES_TOPIC, useRefreshInvoicesOnChange } from './useRefreshInvoices';

type InvoiceQuery = CachedCopy<InvoiceDetail> &
  Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError' | 'refetch'>;

type OpenInvoicesQuery = Pick<UseQueryResult<Invoice[]>, 'data' | 'error' | 'isFetching'> & {
  hasMore: boolean;
  refetch: () => Promise<unknown>;
};

/** A payment changes an invoice several times, so the covered list waits until it is visible again. */
export function useInvoices(filter: InvoiceFilter): PagedQuery<Invoice> {
  const calendar = useCalendar();
  const isFocused = useIsFocused();
  const areOpenInvoicesCached = useAreOpenInvoicesCached();
  const isOpenOnly = filter.status === 'unpaid' || filter.status === 'overdue';
  return usePagedQuery({
    queryKey: [...INVOICE_LIST_KEY, filter],
    fetchPage: cursor => listInvoices({ ...filter, cursor }),
    offlineList: {
      ...createInvoiceFilter(filter, calendar),
      isFullyCached: isOpenOnly && areOpenInvoicesCached,
    },
    isSubscribed: isFocused,
  });
}

/** Loads the `limit` open invoices that are due first. Offline, they come from the cached list. */
export function useOpenInvoices(scope: InvoiceScope, limit: number): OpenInvoicesQuery {
  const isOnline = useIsOnline();
  const cachedInvoices = useCachedOpenInvoices(scope);
  const {
    data: page,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: [INVOICES_TOPIC, 'open', scope, limit],
    queryFn: () => listInvoices({ ...scope, status: 'open', limit }),
    // A cached list could offer a total that changes just before the payer confirms it.
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const list =
    !isOnline && cachedInvoices
      ? { data: cachedInvoices.slice(0, limit), hasMore: cachedInvoices.length > limit }
      : { data: page?.items, hasMore: Boolean(page?.nextCursor) };
  return { ...list, error, isFetching, refetch };
}

/** Polls while a payment is pending, and refreshes the lists when one starts or ends. */
export function useInvoiceTotals(scope: InvoiceScope): InvoiceTotals | undefined {
  const isFocused = useIsFocused();
  const totalsQuery = useQuery({
    queryKey: [INVOICES_TOPIC, 'totals', scope],
    queryFn: () => getInvoiceTotals(scope),
    refetchInterval: query => getTotalsPollInterval(query.state.data),
    subscribed: isFocused,
  });
  useRefreshInvoicesOnChange(totalsQuery.data?.pendingCount);
  return useNewestTotals(scope, totalsQuery);
}

/** A list holds an invoice without its history and payment details. */
const UNLISTED_FIELDS: Omit<InvoiceDetail, keyof Invoice> = {
  openPayment: null,
  paidBy: null,
  payments: [],
  creditNotes: [],
  extensions: [],
  isVoidable: false,
  refundDueAmount: '0.00',
  allowsPartPayments: false,
  history: [],
};

function findListedInvoice(queryClient: QueryClient, invoiceId: string): CachedCopy<InvoiceDetail> {
  const { data, dataUpdatedAt } = findNewestCopy<Invoice>(queryClient, INVOICES_TOPIC, invoiceId);
  return { data: data && { ...data, ...UNLISTED_FIELDS }, dataUpdatedAt };
}

/**
 * Polls while the invoice is pending, and refreshes the lists and Home when its status changes.
 * Offline, an invoice that was never opened comes from a cached list.
 */
export function useInvoice(invoiceId: string): InvoiceQuery {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data, dataUpdatedAt, error, isFetching, isRefetchError, refetch } = useQuery({
    queryKey: [INVOICES_TOPIC, 'detail', invoiceId],
    queryFn: () => getInvoice(invoiceId),
    refetchInterval: query => getInvoicePollInterval(query.state.data),
    subscribed: isFocused,
  });
  useRefreshInvoicesOnChange(data?.status);

  const copy =
    data || isOnline ? { data, dataUpdatedAt } : findListedInvoice(queryClient, invoiceId);
  return { ...copy, error, isFetching, isRefetchError, refetch };
}
