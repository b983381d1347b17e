import { useDocument } from '../../hooks/documents/useDocuments';
import type { ScreenProps } from '../../navigation/types';
import { AwaitingDocument } from './AwaitingDocument';
import { ClosedDocument } from './ClosedDocument';
import { DocumentFallback } from './DocumentFallback';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): React.JSX.Element {
  const documentQuery = useDocument(route.params.documentId);
  const document = documentQuery.data;

  if (!document) {
    return <DocumentFallback query={documentQuery} />;
  }
  return document.status === 'awaiting' ? (
    <AwaitingDocument document={document} />
  ) : (
    <ClosedDocument document={document} query={documentQuery} />
  );
}
