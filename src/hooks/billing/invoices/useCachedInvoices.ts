import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listInvoices } from '../../../services/billing/invoiceService';
import type { Invoice, InvoiceScope, InvoiceTotals } from '../../../types/billing';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { sumOpenInvoices } from '../../../utils/billing/invoiceTotals';
import { createInvoiceFilter } from '../../../utils/billing/listFilters';
import { getPayerAccounts } from '../../../utils/memberships/memberships';
import { useSessionUser } from '../../auth/useSessionUser';
import { useCalendar } from '../../common/useCalendar';
import { useIsOnline } from '../../common/useIsOnline';
import type { CachedCopy } from '../../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { usePaymentHorizon } from './usePaymentHorizon';
import { INVOICES_TOPIC } from './useRefreshInvoices';

export const INVOICE_LIST_KEY = [INVOICES_TOPIC, 'list'];

export function useUnfilteredInvoices(isEnabled: boolean): PagedQuery<Invoice> {
  return usePagedQuery({
    queryKey: [...INVOICE_LIST_KEY, {}],
    fetchPage: cursor => listInvoices({ cursor }),
    isEssential: true,
    isEnabled,
  });
}

/** The server lists the open invoices before the closed ones. */
function hasEveryOpenInvoice({ data: invoices, hasNextPage }: PagedQuery<Invoice>): boolean {
  return invoices !== undefined && (!hasNextPage || !invoices.every(isInvoiceOpen));
}

/** Keeps every open invoice of the user cached, with the most recently closed ones. */
export function useInvoicePrefetch(): void {
  const query = useUnfilteredInvoices(getPayerAccounts(useSessionUser()).length > 0);
  const { isSuccess, isFetching, fetchNextPage, dataUpdatedAt } = query;
  const needsNextPage = isSuccess && !isFetching && !hasEveryOpenInvoice(query);

  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage, dataUpdatedAt]);
}

export function useAreOpenInvoicesCached(): boolean {
  return hasEveryOpenInvoice(useUnfilteredInvoices(false));
}

/** Sends no request. Returns undefined unless every open invoice is cached. */
export function useCachedOpenInvoices(scope: InvoiceScope): Invoice[] | undefined {
  const { isListed } = createInvoiceFilter(scope, useCalendar());
  const invoicesQuery = useUnfilteredInvoices(false);
  return hasEveryOpenInvoice(invoicesQuery)
    ? invoicesQuery.data?.filter(isListed).filter(isInvoiceOpen)
    : undefined;
}

/** Offline, adds up the cached invoices, unless `serverTotals` are newer than all of them. */
export function useNewestTotals(
  scope: InvoiceScope,
  serverTotals: CachedCopy<InvoiceTotals>,
): InvoiceTotals | undefined {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const calendar = useCalendar();
  const { isDueLater } = usePaymentHorizon();
  const openInvoices = useCachedOpenInvoices(scope);
  if (isOnline || !openInvoices) {
    return serverTotals.data;
  }

  const areInvoicesNewer = queryClient
    .getQueryCache()
    .findAll({ queryKey: [INVOICES_TOPIC] })
    .some(({ state }) => state.dataUpdatedAt > serverTotals.dataUpdatedAt);
  if (!areInvoicesNewer) {
    return serverTotals.data;
  }
  return sumOpenInvoices(openInvoices, calendar.getToday(), isDueLater);
}
