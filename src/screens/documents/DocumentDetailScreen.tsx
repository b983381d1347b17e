import { useTranslation } from 'react-i18next';
import { RecordFallback } from '../../components/common';
import { useDocument } from '../../hooks/documents/useDocuments';
import type { ScreenProps } from '../../navigation/types';
import { AwaitingDocument } from './AwaitingDocument';
import { ClosedDocument } from './ClosedDocument';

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
