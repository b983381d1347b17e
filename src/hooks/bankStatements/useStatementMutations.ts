import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import {
  chooseStatementColumns,
  chooseStatementFormats,
  commitBankStatement,
  createBankStatement,
  deleteBankStatement,
  skipLikelyDuplicates,
} from '../../services/bankStatements/bankStatementService';
import type { BankStatement, TextEncoding } from '../../types/bankStatements';
import type { BillingSection } from '../../types/billing';
import type { PickedFile } from '../../types/files';
import type { ColumnChoice, ImportFormats } from '../../types/imports';
import { assertFileSize } from '../../utils/files/fileSize';
import { INVOICES_TOPIC } from '../billing/invoices/useRefreshInvoices';
import { refreshTopics } from '../common/useRefresh';
import { useServerConfig } from '../common/useServerConfig';
import {
  useDeleteMutation,
  useSaveMutation,
  type DeleteMutation,
} from '../common/useWriteMutations';
import { getStatementKey } from './useBankStatements';

type StatementMutation<Variables = void> = UseMutationResult<BankStatement, Error, Variables>;

/**
 * Opens the document picker and uploads the file. Given an encoding, it uploads the last file again.
 * Cancelling the picker calls nothing.
 */
export function useUploadStatement(
  section: BillingSection,
  onUploaded: (statementId: string) => void,
): UseMutationResult<BankStatement | null, Error, TextEncoding | void> {
  const { documentPicker, fileStore } = usePlatform();
  const { limits } = useServerConfig();
  const queryClient = useQueryClient();
  const [lastFile, setLastFile] = useState<PickedFile | null>(null);

  return useMutation({
    async mutationFn(encoding) {
      const file = encoding ? lastFile : await documentPicker.pickDocument('bankStatement');
      if (!file) {
        return null;
      }
      setLastFile(file);
      assertFileSize(file, limits.importFileMaxBytes);
      return createBankStatement(fileStore, file, { section, encoding: encoding ?? undefined });
    },
    onSuccess(statement) {
      if (statement) {
        void refreshTopics(queryClient, [INVOICES_TOPIC]);
        queryClient.setQueryData(getStatementKey(statement.id), statement);
        onUploaded(statement.id);
      }
    },
  });
}

function useStatementMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<BankStatement>,
  { showsErrorToast = true } = {},
): StatementMutation<Variables> {
  return useSaveMutation([INVOICES_TOPIC], mutationFn, {
    getResultKey: statement => getStatementKey(statement.id),
    showsErrorToast,
  });
}

export function useChooseStatementColumns(statementId: string): StatementMutation<ColumnChoice> {
  return useStatementMutation(choice => chooseStatementColumns(statementId, choice), {
    showsErrorToast: false,
  });
}

export function useChooseStatementFormats(statementId: string): StatementMutation<ImportFormats> {
  return useStatementMutation(formats => chooseStatementFormats(statementId, formats));
}

export function useCommitStatement(statementId: string): StatementMutation {
  return useStatementMutation(() => commitBankStatement(statementId));
}

export function useSkipLikelyDuplicates(statementId: string): StatementMutation {
  return useStatementMutation(() => skipLikelyDuplicates(statementId));
}

export function useDeleteStatement(statementId: string): DeleteMutation {
  return useDeleteMutation([INVOICES_TOPIC], () => deleteBankStatement(statementId));
}
