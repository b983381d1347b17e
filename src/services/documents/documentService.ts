import type { Creation, Page, QueryParams, RequestBody } from '../../types/api';
import type {
  CodeDelivery,
  DocumentFilter,
  DocumentRecipient,
  NewDocument,
  SignDocument,
  SigningState,
} from '../../types/documents';
import { apiClient, postCreation } from '../apiClient';

/** `documentId` can come from a deep link. */
function getDocumentPath(documentId: string): string {
  return `/documents/${encodeURIComponent(documentId)}`;
}

export async function listDocuments(params: DocumentFilter): Promise<Page<SignDocument>> {
  const { data } = await apiClient.get<Page<SignDocument>>('/documents', { params });
  return data;
}

export async function listRecipients(
  params: QueryParams<'listDocumentRecipients'>,
): Promise<Page<DocumentRecipient>> {
  const { data } = await apiClient.get<Page<DocumentRecipient>>('/documents/recipients', {
    params,
  });
  return data;
}

export async function getDocument(documentId: string): Promise<SignDocument> {
  const { data } = await apiClient.get<SignDocument>(getDocumentPath(documentId));
  return data;
}

export async function getSigningState(): Promise<SigningState> {
  const { data } = await apiClient.get<SigningState>('/documents/signing-state');
  return data;
}

export function createDocument(document: NewDocument): Promise<Creation<SignDocument>> {
  return postCreation('/documents', document);
}

export async function requestSigningCode(
  documentId: string,
  params: QueryParams<'requestSigningCode'>,
): Promise<CodeDelivery> {
  const path = `${getDocumentPath(documentId)}/sign/code`;
  const { data } = await apiClient.post<CodeDelivery>(path, undefined, { params });
  return data;
}

export async function signDocument(
  documentId: string,
  body: RequestBody<'signDocument'>,
): Promise<SignDocument> {
  const { data } = await apiClient.post<SignDocument>(`${getDocumentPath(documentId)}/sign`, body);
  return data;
}

export async function declineDocument(
  documentId: string,
  body: RequestBody<'declineDocument'>,
): Promise<SignDocument> {
  const { data } = await apiClient.post<SignDocument>(
    `${getDocumentPath(documentId)}/decline`,
    body,
  );
  return data;
}

export async function withdrawDocument(documentId: string): Promise<SignDocument> {
  const { data } = await apiClient.post<SignDocument>(`${getDocumentPath(documentId)}/withdraw`);
  return data;
}
