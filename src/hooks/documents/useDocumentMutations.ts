import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createDocument,
  declineDocument,
  requestSigningCode,
  signDocument,
  withdrawDocument,
} from '../../services/documents/documentService';
import type { QueryParams } from '../../types/api';
import type { CodeDelivery, NewDocument, SignDocument } from '../../types/documents';
import { ApiError } from '../../utils/apiError';
import { useCreateMutation } from '../common/useCreateMutation';
import { DOCUMENTS_TOPIC, getDocumentQueryKey, useRefreshDocuments } from './useDocuments';

type DocumentMutation<Variables> = UseMutationResult<SignDocument, Error, Variables>;

/** A rejection means that a status or the attempt count changed, so it is shown after a refetch. */
function useInvalidateOnError(): (error: Error) => Promise<void> {
  const refreshDocuments = useRefreshDocuments();
  return async error => {
    if (error instanceof ApiError && error.isServerReachable) {
      await refreshDocuments();
    }
  };
}

function useDocumentMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<SignDocument>,
): DocumentMutation<Variables> {
  const queryClient = useQueryClient();
  const refreshDocuments = useRefreshDocuments();
  const invalidateOnError = useInvalidateOnError();
  return useMutation({
    mutationFn,
    onSuccess: document => {
      queryClient.setQueryData(getDocumentQueryKey(document.id), document);
      void refreshDocuments();
    },
    onError: invalidateOnError,
  });
}

export function useSendDocument(): DocumentMutation<Omit<NewDocument, 'clientId'>> {
  return useCreateMutation([DOCUMENTS_TOPIC], body => createDocument(body), {
    getResultKey: ({ id }) => getDocumentQueryKey(id),
    describeSaved: ({ id, title, expertName }) => ({
      summary: t('documents.send.savedSummary', { title, name: expertName }),
      path: `documents/${id}`,
    }),
  });
}

export function useRequestSigningCode(
  documentId: string,
  params: QueryParams<'requestSigningCode'>,
): UseMutationResult<CodeDelivery, Error, void> {
  const invalidateOnError = useInvalidateOnError();
  return useMutation({
    mutationFn: () => requestSigningCode(documentId, params),
    onError: invalidateOnError,
  });
}

export function useSignDocument(documentId: string): DocumentMutation<string> {
  return useDocumentMutation(code => signDocument(documentId, { code }));
}

export function useDeclineDocument(documentId: string): DocumentMutation<string> {
  return useDocumentMutation(reason => declineDocument(documentId, { reason }));
}

export function useWithdrawDocument(documentId: string): DocumentMutation<void> {
  return useDocumentMutation(() => withdrawDocument(documentId));
}
