import {
  useQueries,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getPayment,
  getPaymentSettings,
  getReceivables,
  getRefund,
  updatePaymentSettings,
} from '../../../services/billing/postingService';
import type {
  PaymentDetail,
  PaymentSettings,
  Receivables,
  Refund,
} from '../../../types/collection';
import { useSaveMutation } from '../../common/useWriteMutations';
import { INVOICES_TOPIC } from '../invoices/useRefreshInvoices';

/** A form takes its default amount from these queries, so it must not open on a cached result. */
const UNCACHED_QUERY_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

function createReceivablesQuery(accountId: string): UseQueryOptions<Receivables> {
  return {
    queryKey: [INVOICES_TOPIC, 'receivables', accountId],
    queryFn: () => getReceivables(accountId),
    ...UNCACHED_QUERY_OPTIONS,
  };
}

export function useReceivables(accountId: string): UseQueryResult<Receivables> {
  return useQuery(createReceivablesQuery(accountId));
}

export function useReceivablesOfAccounts(accountIds: string[]): UseQueryResult<Receivables>[] {
  return useQueries({ queries: accountIds.map(createReceivablesQuery) });
}

export function usePaymentDetail(
  accountId: string,
  paymentId: string,
): UseQueryResult<PaymentDetail> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'payment', accountId, paymentId],
    queryFn: () => getPayment(accountId, paymentId),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

export function useRefund(accountId: string, refundId: string): UseQueryResult<Refund> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'refund', accountId, refundId],
    queryFn: () => getRefund(accountId, refundId),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

function getSettingsKey(accountId: string): QueryKey {
  return [INVOICES_TOPIC, 'paymentSettings', accountId];
}

export function usePaymentSettings(accountId: string): UseQueryResult<PaymentSettings> {
  return useQuery({
    queryKey: getSettingsKey(accountId),
    queryFn: () => getPaymentSettings(accountId),
  });
}

export function useUpdatePaymentSettings(
  accountId: string,
): UseMutationResult<PaymentSettings, Error, PaymentSettings> {
  return useSaveMutation([INVOICES_TOPIC], settings => updatePaymentSettings(accountId, settings), {
    getResultKey: () => getSettingsKey(accountId),
    showsErrorToast: true,
  });
}
