import type { Section } from '../../../types/api';
import type { Invoice } from '../../../types/billing';
import type { Issuer } from '../../../types/issuers';
import type { Transfer } from '../../../types/transfers';
import { sumAmountsDue } from '../../../utils/billing/invoiceTotals';
import { chooseReferences } from '../../../utils/billing/transfers';
import { useIsOnline } from '../../common/useIsOnline';
import type { ListedRecordQuery } from '../../common/useListedRecord';
import { useServerConfig } from '../../common/useServerConfig';
import { useCachedOpenInvoices, useUnfilteredInvoices } from '../invoices/useCachedInvoices';
import { useIssuer } from '../issuers/useIssuer';

type TransferPlan = {
  /** The requested invoices that can still be paid. */
  invoices: Invoice[];
  /** Null without such an invoice, or when the issuer has no IBAN. */
  transfer: Transfer | null;
  /** False when the transfer would pay earlier invoices than these. */
  isExact: boolean;
};

type TransferQuery = Omit<ListedRecordQuery<TransferPlan>, 'isNotFound' | 'refetch'> & {
  refetch: () => Promise<unknown>;
};

function isCurrent(query: { isSuccess: boolean; isFetchedAfterMount: boolean }): boolean {
  return query.isSuccess && query.isFetchedAfterMount;
}

/** Uses the prefetched invoices and bank details, so it works offline. Online, it refetches both. */
export function useTransferPlan(section: Section, invoiceIds: string[]): TransferQuery {
  const { currency } = useServerConfig();
  const isOnline = useIsOnline();
  const issuerQuery = useIssuer(section);
  const invoicesQuery = useUnfilteredInvoices(true);
  const cachedInvoices = useCachedOpenInvoices({ section });
  const queries = [issuerQuery, invoicesQuery];

  function createPlan({ name, iban, bic }: Issuer, openInvoices: Invoice[]): TransferPlan {
    const invoices = openInvoices.filter(
      ({ id, status }) => invoiceIds.includes(id) && status !== 'pending',
    );
    const { references, isExact } = chooseReferences(invoices, openInvoices);
    const amount = sumAmountsDue(invoices);
    const transfer =
      iban && invoices.length > 0
        ? { holder: name, iban, bic, amount, currency, references }
        : null;
    return { invoices, transfer, isExact };
  }

  // The cached IBAN can be outdated, so it is shown only when the server is unreachable.
  const issuer = isOnline && !isCurrent(issuerQuery) ? undefined : issuerQuery.data;
  const plan = issuer && cachedInvoices && createPlan(issuer, cachedInvoices);
  // An invoice can be newer than the cached list, so only a current list shows that nothing is payable.
  return {
    data: plan?.invoices.length === 0 && !isCurrent(invoicesQuery) ? undefined : plan,
    dataUpdatedAt: Math.min(...queries.map(query => query.dataUpdatedAt)),
    error: issuerQuery.error ?? invoicesQuery.error,
    isFetching: queries.some(query => query.isFetching),
    isRefetchError: queries.some(query => query.isRefetchError),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
