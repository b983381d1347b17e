import type { Page } from '../../types/api';
import type {
  BankTransfer,
  BankTransferFilter,
  TransferAssignment,
} from '../../types/bankStatements';
import { apiClient } from '../apiClient';

/** `transferId` can come from a deep link. */
function getTransferPath(transferId: string): string {
  return `/bank-transfers/${encodeURIComponent(transferId)}`;
}

async function postAction(
  transferId: string,
  action: string,
  body?: object,
): Promise<BankTransfer> {
  const { data } = await apiClient.post<BankTransfer>(
    `${getTransferPath(transferId)}/${action}`,
    body,
  );
  return data;
}

export async function listBankTransfers(params: BankTransferFilter): Promise<Page<BankTransfer>> {
  const { data } = await apiClient.get<Page<BankTransfer>>('/bank-transfers', { params });
  return data;
}

export async function getBankTransfer(transferId: string): Promise<BankTransfer> {
  const { data } = await apiClient.get<BankTransfer>(getTransferPath(transferId));
  return data;
}

export function recordBankTransfer(
  transferId: string,
  assignment: TransferAssignment,
): Promise<BankTransfer> {
  return postAction(transferId, 'record', assignment);
}

export function skipBankTransfer(transferId: string): Promise<BankTransfer> {
  return postAction(transferId, 'skip');
}

export function reopenBankTransfer(transferId: string): Promise<BankTransfer> {
  return postAction(transferId, 'reopen');
}
