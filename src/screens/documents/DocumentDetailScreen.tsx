import { useTranslation } from 'react-i18next';
import { RecordFallback } from '../../components/common';
import { AwaitingDocument } from '../../components/documents/AwaitingDocument';
import { ClosedDocument } from '../../components/documents/ClosedDocument';
import { useDocument } from '../../hooks/documents/useDocuments';
import type { ScreenProps } from '../../types/navigation';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const documentQuery = useDocument(route.params.documentId);
  const document = documentQuery.data;

  if (!document) {
    return (
      <RecordFallback
        title={t('documents.document')}
        query={documentQuery}
        notFoundMessage={t('documents.removedMessage')}
      />
    );
  }
  return document.status === 'awaiting' ? (
    <AwaitingDocument document={document} />
  ) : (
    <ClosedDocument document={document} query={documentQuery} />
  );
}
