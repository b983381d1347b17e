import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { CertificateExpiryBanner } from '../../components/documents/CertificateExpiryBanner';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { SigningBanner } from '../../components/documents/SigningBanner';
import { DOCUMENT_APPEARANCE, DOCUMENT_STATUSES } from '../../config/documentStatuses';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useDocuments } from '../../hooks/documents/useDocuments';
import { useSigningState } from '../../hooks/documents/useSigningState';
import type { DocumentStatus } from '../../types/documents';
import type { ScreenProps } from '../../types/navigation';
import { isStaff } from '../../utils/memberships/memberships';

export function ManageDocumentsScreen({
  navigation,
}: ScreenProps<'ManageDocuments'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [status, setStatus] = useState<DocumentStatus>();
  const documentsQuery = useDocuments({ scope: 'all', status });
  const signingState = useSigningState();

  if (!isStaff(user, 'expert')) {
    return <UnavailableScreen title={t('documents.title')} />;
  }

  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...DOCUMENT_STATUSES.map(value => ({ value, label: t(`documents.statuses.${value}.label`) })),
  ];
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('documents.title')} subtitle={t('sections.expert')} />}
      footer={
        signingState.isAvailable ? (
          <Button
            icon={Plus}
            label={t('documents.send.title')}
            onPress={() => navigation.navigate('SendDocument')}
          />
        ) : (
          <SigningBanner state={signingState} />
        )
      }
      isScrollable={false}
    >
      <PagedList
        query={documentsQuery}
        header={
          <>
            {signingState.isAvailable && (
              <CertificateExpiryBanner expiresAt={signingState.certificateExpiresAt} />
            )}
            <ChipGroup
              label={t('documents.manage.status')}
              options={statusOptions}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={document => (
          <DocumentCard
            document={document}
            audience="staff"
            onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
          />
        )}
        emptyState={
          <EmptyState
            {...DOCUMENT_APPEARANCE[status ?? 'awaiting']}
            title={t('documents.manage.emptyTitle')}
            message={t('documents.manage.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
