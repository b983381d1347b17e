import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listInvoices } from '../../../services/billing/invoiceService';
import type { Invoice, InvoiceScope, InvoiceTotals } from '../../../types/billing';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { sumOpenInvoices } from '../../../utils/billing/invoiceTotals';
import { createInvoiceFilter } from '../../../utils/billing/listFilters';
import { getOwnAccounts } from '../../../utils/memberships/memberships';
import { useSessionUser } from '../../auth/useSessionUser';
import { useCalendar } from '../../common/useCalendar';
import { useIsOnline } from '../../common/useIsOnline';
import type { CachedCopy } from '../../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { usePaymentHorizon } from './usePaymentHorizon';
import { INVOICES_TOPIC } from './useRefreshInvoices';

export const INVOICE_LIST_KEY = [INVOICES_TOPIC, 'list'];

function useUnfilteredInvoices(isEnabled: boolean): PagedQuery<Invoice> {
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
  const query = useUnfilteredInvoices(getOwnAccounts(useSessionUser()).length > 0);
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

/** Offline, adds up the cached invoices, unless `serverTotals` are newer than all of them. */
export function useNewestTotals(
  scope: InvoiceScope,
  serverTotals: CachedCopy<InvoiceTotals>,
): InvoiceTotals | undefined {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const calendar = useCalendar();
  const { isDueLater } = usePaymentHorizon();
  const invoicesQuery = useUnfilteredInvoices(false);
  const { data: invoices = [] } = invoicesQuery;
  if (isOnline || !hasEveryOpenInvoice(invoicesQuery)) {
    return serverTotals.data;
  }

  const areInvoicesNewer = queryClient
    .getQueryCache()
    .findAll({ queryKey: [INVOICES_TOPIC] })
    .some(({ state }) => state.dataUpdatedAt > serverTotals.dataUpdatedAt);
  if (!areInvoicesNewer) {
    return serverTotals.data;
  }
  const { isListed } = createInvoiceFilter(scope, calendar);
  const openInvoices = invoices.filter(isListed).filter(isInvoiceOpen);
  return sumOpenInvoices(openInvoices, calendar.getToday(), isDueLater);
}
