import {
  getDocument,
  listDocuments,
  listRecipients,
} from '../../services/documents/documentService';
import type { DocumentFilter, DocumentRecipient, SignDocument } from '../../types/documents';
import { createDocumentFilter } from '../../utils/documents/listFilters';
import { useSessionUser } from '../auth/useSessionUser';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';
import { HOME_TOPIC } from '../home/useHome';
import { MEMBERSHIPS_TOPIC } from '../memberships/useRefreshMemberships';

export const DOCUMENTS_TOPIC = 'documents';
const LIST_QUERY_KEY = [DOCUMENTS_TOPIC, 'list'];

export function getDocumentQueryKey(documentId: string): string[] {
  return [DOCUMENTS_TOPIC, 'detail', documentId];
}

export function useDocuments(filter: DocumentFilter): PagedQuery<SignDocument> {
  const user = useSessionUser();
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, { scope: 'own', ...filter }],
    fetchPage: cursor => listDocuments({ ...filter, cursor }),
    offlineList: createDocumentFilter(filter, user?.id),
  });
}

export function useDocument(documentId: string): ListedRecordQuery<SignDocument> {
  return useListedRecord({
    id: documentId,
    queryKey: getDocumentQueryKey(documentId),
    fetchRecord: getDocument,
  });
}

export function useRecipients(search: string | undefined): PagedQuery<DocumentRecipient> {
  return usePagedQuery({
    queryKey: [MEMBERSHIPS_TOPIC, 'documentRecipients', search],
    fetchPage: cursor => listRecipients({ search, cursor }),
    isPersisted: false,
  });
}

export function useRefreshDocuments(): () => Promise<unknown> {
  return useRefresh([DOCUMENTS_TOPIC, HOME_TOPIC]);
}
