import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { usePlatform } from '../../platform/PlatformContext';
import {
  answerImportDecision,
  chooseImportColumns,
  chooseImportFormats,
  commitImport,
  createImport,
  getTemplatePath,
} from '../../services/imports/importService';
import type {
  ColumnChoice,
  ImportDecisionAnswer,
  ImportDetail,
  ImportFormats,
  ImportTarget,
} from '../../types/imports';
import { assertFileSize } from '../../utils/files/fileSize';
import { getImportSubject } from '../../utils/imports/imports';
import { showErrorToast } from '../../utils/toasts';
import { useServerConfig } from '../common/useServerConfig';
import { useShareRemoteFile } from '../files/useShareRemoteFile';
import { getImportQueryKey } from './useImports';

/** Opens the document picker and uploads the file. Cancelling the picker calls nothing. */
export function useUploadImport(
  { section, kind }: ImportTarget,
  onUploaded: (importId: string) => void,
): UseMutationResult<ImportDetail | null, Error, void> {
  const { documentPicker, fileStore } = usePlatform();
  const { limits } = useServerConfig();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const file = await documentPicker.pickDocument('spreadsheet');
      if (!file) {
        return null;
      }
      assertFileSize(file, limits.importFileMaxBytes);
      return createImport(fileStore, file, { section, kind });
    },
    onSuccess(draft) {
      if (draft) {
        queryClient.setQueryData(getImportQueryKey(draft.id), draft);
        onUploaded(draft.id);
      }
    },
  });
}

type AnswerMutation<Answer> = UseMutationResult<ImportDetail, Error, Answer>;

function useAnswerMutation<Answer>(
  importId: string,
  postAnswer: (importId: string, answer: Answer) => Promise<ImportDetail>,
  showError?: (error: Error) => void,
): AnswerMutation<Answer> {
  const queryClient = useQueryClient();
  return useMutation({
    // Answers are sent one after another, because each preview builds on the previous answer.
    scope: { id: importId },
    mutationFn: answer => postAnswer(importId, answer),
    // importId is that of another file if the manager has chosen one during the request.
    onSuccess: draft => queryClient.setQueryData(getImportQueryKey(draft.id), draft),
    onError(error) {
      showError?.(error);
      // The server may have stored the answer, and the preview must show what it would import.
      return queryClient.invalidateQueries({ queryKey: getImportQueryKey(importId) });
    },
  });
}

export function useChooseImportColumns(importId: string): AnswerMutation<ColumnChoice> {
  return useAnswerMutation(importId, chooseImportColumns);
}

export function useChooseImportFormats(importId: string): AnswerMutation<ImportFormats> {
  return useAnswerMutation(importId, chooseImportFormats, showErrorToast);
}

export function useAnswerImportDecision(importId: string): AnswerMutation<ImportDecisionAnswer> {
  return useAnswerMutation(importId, answerImportDecision, showErrorToast);
}

export function useCommitImport(importId: string): UseMutationResult<ImportDetail, Error, void> {
  const queryClient = useQueryClient();
  const queryKey = getImportQueryKey(importId);

  return useMutation({
    mutationFn: () => commitImport(importId),
    onSuccess: startedImport => queryClient.setQueryData(queryKey, startedImport),
    async onError(error) {
      // When only the response was lost, the import has started and there is no error to show.
      await queryClient.invalidateQueries({ queryKey });
      const status = queryClient.getQueryData<ImportDetail>(queryKey)?.status;
      if (status !== 'running' && status !== 'completed') {
        showErrorToast(error);
      }
    },
  });
}

export function useShareTemplate(target: ImportTarget): { isPending: boolean; mutate: () => void } {
  const { isPending, mutate } = useShareRemoteFile();
  const template = {
    path: getTemplatePath(target),
    name: t(`imports.subjects.${getImportSubject(target)}.templateFileName`),
    mimeType: 'text/csv',
  };
  return { isPending, mutate: () => mutate(template) };
}
