import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  getBankTransfer,
  listBankTransfers,
  recordBankTransfer,
  reopenBankTransfer,
  skipBankTransfer,
} from '../../services/bankStatements/bankTransferService';
import type {
  BankTransfer,
  BankTransferFilter,
  TransferAssignment,
} from '../../types/bankStatements';
import { describeRecording } from '../../utils/bankStatements/transfers';
import { showToast } from '../../utils/toasts';
import { INVOICE_RELATED_TOPICS, INVOICES_TOPIC } from '../billing/invoices/useRefreshInvoices';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useServerConfig } from '../common/useServerConfig';
import { useSaveMutation, type SaveOptions } from '../common/useWriteMutations';

type TransferMutation<Variables> = UseMutationResult<BankTransfer, Error, Variables>;

// Transfers hold payers' IBANs, so they stay out of the offline cache.

export function useBankTransfers(filter: BankTransferFilter): PagedQuery<BankTransfer> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'bankTransfers', filter],
    fetchPage: cursor => listBankTransfers({ ...filter, cursor }),
    isPersisted: false,
  });
}

export function useBankTransfer(transferId: string): UseQueryResult<BankTransfer> {
  return useQuery({
    queryKey: [INVOICES_TOPIC, 'bankTransfer', transferId],
    queryFn: () => getBankTransfer(transferId),
    meta: { isPersisted: false },
  });
}

export function useRecordTransfer(
  transferId: string,
  options?: SaveOptions<BankTransfer>,
): TransferMutation<TransferAssignment> {
  const { currency } = useServerConfig();

  async function recordTransfer(assignment: TransferAssignment): Promise<BankTransfer> {
    const transfer = await recordBankTransfer(transferId, assignment);
    showToast(describeRecording(transfer, currency));
    return transfer;
  }

  return useSaveMutation(INVOICE_RELATED_TOPICS, recordTransfer, options);
}

export function useSkipTransfer(): TransferMutation<string> {
  return useSaveMutation([INVOICES_TOPIC], skipBankTransfer, { showsErrorToast: true });
}

export function useReopenTransfer(): TransferMutation<string> {
  return useSaveMutation([INVOICES_TOPIC], reopenBankTransfer, { showsErrorToast: true });
}
