import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ListedRecordQuery } from '../../hooks/common/useListedRecord';
import { useShareRemoteFile } from '../../hooks/files/useShareRemoteFile';
import type { SignDocument } from '../../types/documents';
import { getPdfFile, getSignatureFile } from '../../utils/documents/documents';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  DetailRow,
  MenuCard,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../common';
import { DocumentOutcome } from './DocumentOutcome';

type ClosedDocumentProps = { document: SignDocument; query: ListedRecordQuery<SignDocument> };

/** A signed, declined or withdrawn document. */
export function ClosedDocument({ document, query }: ClosedDocumentProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const sharePdf = useShareRemoteFile({ usesOfflineCopy: true });
  const shareSignature = useShareRemoteFile({ usesOfflineCopy: true });
  const signatureFile = getSignatureFile(document);
  const hasPdf = document.withdrawalReason !== 'account_deleted';
  const statusLabel = t(`documents.statuses.${document.status}.label`);

  function openPdf(): void {
    navigation.navigate('PdfViewer', {
      title: document.title,
      subtitle: statusLabel,
      filePath: document.pdfUrl,
    });
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('documents.document')} subtitle={statusLabel} />}
      footer={
        signatureFile && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('documents.files.shareSignature')}
              isLoading={shareSignature.isPending}
              onPress={() => shareSignature.mutate(signatureFile)}
            />
            <Button
              label={t('documents.files.sharePdf')}
              isLoading={sharePdf.isPending}
              onPress={() => sharePdf.mutate(getPdfFile(document))}
            />
          </ButtonRow>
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
        <Banner icon={ShieldCheck} tone="info" message={t('documents.files.signedHint')} />
      )}
    </ScreenLayout>
  );
}
