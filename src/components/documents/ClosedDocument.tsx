import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { ListedRecordQuery } from '../../hooks/common/useListedRecord';
import { findOfflineCopy } from '../../stores/offlineFileStore';
import type { SignDocument } from '../../types/documents';
import { getPdfFile, getSignatureFile, getSignedPdfFile } from '../../utils/documents/documents';
import {
  AppText,
  Banner,
  ButtonRow,
  Card,
  DetailRow,
  MenuCard,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../common';
import { DocumentOutcome } from './DocumentOutcome';
import { ShareFileButton } from './ShareFileButton';

type ClosedDocumentProps = { document: SignDocument; query: ListedRecordQuery<SignDocument> };

/** A signed, declined or withdrawn document. */
export function ClosedDocument({ document, query }: ClosedDocumentProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const signedPdfFile = getSignedPdfFile(document);
  const signatureFile = getSignatureFile(document);
  const hasPdf = document.withdrawalReason !== 'account_deleted';
  const statusLabel = t(`documents.statuses.${document.status}.label`);

  function openPdf(): void {
    const { pdfUrl, signedPdfUrl } = document;
    // Offline, the phone may have only the original that the expert read before signing.
    const isSignedPdfAvailable = signedPdfUrl && (isOnline || findOfflineCopy(signedPdfUrl));
    navigation.navigate('PdfViewer', {
      title: document.title,
      subtitle: statusLabel,
      filePath: isSignedPdfAvailable ? signedPdfUrl : pdfUrl,
    });
  }

  function renderDetachedButtons(): ReactNode {
    return (
      signatureFile && (
        <ButtonRow>
          <ShareFileButton
            variant="secondary"
            file={signatureFile}
            label={t('documents.files.shareSignature')}
          />
          <ShareFileButton
            variant={signedPdfFile ? 'secondary' : 'primary'}
            file={getPdfFile(document)}
            label={t(signedPdfFile ? 'documents.files.shareOriginal' : 'documents.files.sharePdf')}
          />
        </ButtonRow>
      )
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('documents.document')} subtitle={statusLabel} />}
      footer={
        signedPdfFile ? (
          <ShareFileButton file={signedPdfFile} label={t('documents.files.shareSignedPdf')} />
        ) : (
          renderDetachedButtons()
        )
      }
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      <DocumentOutcome document={document} />
      {hasPdf && (
        <MenuCard
          items={[
            {
              icon: FileText,
              title: t('documents.files.pdf'),
              subtitle: t('documents.files.pdfHint'),
              onPress: openPdf,
            },
          ]}
        />
      )}
      <Card>
        <DetailRow label={t('documents.sentTo')} value={document.expertName} />
        <DetailRow label={t('documents.sentBy')} value={document.senderName} />
        <DetailRow label={t('documents.sentOn')} value={calendar.formatDate(document.createdAt)} />
      </Card>
      {signatureFile && (
        <Banner
          icon={ShieldCheck}
          tone="info"
          message={t(
            signedPdfFile ? 'documents.files.signedHint' : 'documents.files.detachedOnlyHint',
          )}
        />
      )}
      {signedPdfFile && (
        <Card title={t('documents.files.detachedTitle')}>
          <AppText variant="caption" color="mutedText">
            {t('documents.files.detachedHint')}
          </AppText>
          {renderDetachedButtons()}
        </Card>
      )}
    </ScreenLayout>
  );
}
