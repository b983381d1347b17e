import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../components/common';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { DOCUMENT_APPEARANCE } from '../../config/documentStatuses';
import { useDocuments } from '../../hooks/documents/useDocuments';

export function DocumentsTab(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documentsQuery = useDocuments({ scope: 'own' });

  return (
    <PagedList
      query={documentsQuery}
      getGroupTitle={({ status }) =>
        t(status === 'awaiting' ? 'documents.groups.awaiting' : 'documents.groups.closed')
      }
      renderItem={document => (
        <DocumentCard
          document={document}
          audience="expert"
          onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
        />
      )}
      emptyState={
        <EmptyState
          {...DOCUMENT_APPEARANCE.awaiting}
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
        />
      }
    />
  );
}
