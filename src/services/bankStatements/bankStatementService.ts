import type { FileStore } from '../../platform/types';
import type { Page } from '../../types/api';
import type {
  BankStatement,
  BankStatementFilter,
  BankStatementSummary,
  StatementUploadParams,
} from '../../types/bankStatements';
import type { BillingSection } from '../../types/billing';
import type { LocalFile } from '../../types/files';
import type { ColumnChoice, ImportFormats } from '../../types/imports';
import { apiClient } from '../apiClient';
import { postFile } from '../files/uploadService';

/** `statementId` can come from a deep link. */
function getStatementPath(statementId: string): string {
  return `/bank-statements/${encodeURIComponent(statementId)}`;
}

async function postAction(
  statementId: string,
  action: string,
  body?: object,
): Promise<BankStatement> {
  const { data } = await apiClient.post<BankStatement>(
    `${getStatementPath(statementId)}/${action}`,
    body,
  );
  return data;
}

export async function listBankStatements(
  params: BankStatementFilter,
): Promise<Page<BankStatement>> {
  const { data } = await apiClient.get<Page<BankStatement>>('/bank-statements', { params });
  return data;
}

export async function getBankStatementSummary(
  section: BillingSection,
): Promise<BankStatementSummary> {
  const { data } = await apiClient.get<BankStatementSummary>('/bank-statements/summary', {
    params: { section },
  });
  return data;
}

export async function getBankStatement(statementId: string): Promise<BankStatement> {
  const { data } = await apiClient.get<BankStatement>(getStatementPath(statementId));
  return data;
}

export function createBankStatement(
  fileStore: FileStore,
  file: LocalFile,
  params: StatementUploadParams,
): Promise<BankStatement> {
  return postFile(fileStore, { path: '/bank-statements', params, file });
}

export function chooseStatementColumns(
  statementId: string,
  choice: ColumnChoice,
): Promise<BankStatement> {
  return postAction(statementId, 'choose-columns', choice);
}

export function chooseStatementFormats(
  statementId: string,
  formats: ImportFormats,
): Promise<BankStatement> {
  return postAction(statementId, 'choose-formats', formats);
}

export function commitBankStatement(statementId: string): Promise<BankStatement> {
  return postAction(statementId, 'commit');
}

export function skipLikelyDuplicates(statementId: string): Promise<BankStatement> {
  return postAction(statementId, 'skip-duplicates');
}

export async function deleteBankStatement(statementId: string): Promise<void> {
  await apiClient.delete(getStatementPath(statementId));
}
