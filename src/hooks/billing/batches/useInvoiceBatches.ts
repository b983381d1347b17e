import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  getInvoiceBatch,
  listInvoiceBatches,
  voidInvoiceBatch,
} from '../../../services/billing/billingService';
import type { InvoiceBatch, InvoiceBatchFilter, VoidedInvoices } from '../../../types/billing';
import { usePagedQuery, type PagedQuery } from '../../common/usePagedQuery';
import { useSaveMutation } from '../../common/useWriteMutations';
import { INVOICE_RELATED_TOPICS, INVOICES_TOPIC } from '../invoices/useRefreshInvoices';

// The counts must be current when a manager voids a batch, so they stay out of the offline cache.

export function useInvoiceBatches(filter: InvoiceBatchFilter): PagedQuery<InvoiceBatch> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'batches', filter],
    fetchPage: cursor => listInvoiceBatches({ ...filter, cursor }),
    isPersisted: false,
  });
}

export function useInvoiceBatch(batchId: string): UseQueryResult<InvoiceBatch> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'batch', batchId],
    queryFn: () => getInvoiceBatch(batchId),
    meta: { isPersisted: false },
  });
}

export function useVoidInvoiceBatch(
  batchId: string,
): UseMutationResult<VoidedInvoices, Error, string> {
  return useSaveMutation(INVOICE_RELATED_TOPICS, reason => voidInvoiceBatch(batchId, reason));
}
