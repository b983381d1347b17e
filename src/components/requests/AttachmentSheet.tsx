import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { UploadedPdf } from '../../hooks/files/usePdfUpload';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { RequestDetail } from '../../types/requests';
import { getErrorMessage } from '../../utils/errorMessages';
import { getAccountKind } from '../../utils/memberships/memberships';
import { getPdfViewerParams } from '../../utils/requests/requestDetails';
import { describeRequest } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';
import { AppText, Banner, BottomSheet, Button, DetailRow, MenuCard } from '../common';

type AttachmentSheetProps = { request: RequestDetail; pdf: UploadedPdf; onClose: () => void };

/** Shows an uploaded PDF with its recipient, and attaches it after a confirmation. */
export function AttachmentSheet({
  request,
  pdf,
  onClose,
}: AttachmentSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const command = useRequestCommand(request.id);
  const canDeliver = request.actions.includes('deliver');
  const pendingAction = command.isPending ? command.variables.action : null;

  function sendPdf(action: 'attachments' | 'deliver'): void {
    command.mutate({ action, body: { url: pdf.url } }, { onSuccess: onClose });
  }

  /** Closing the sheet during the request would hide a failure. */
  function closeUnlessPending(): void {
    if (!command.isPending) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('requests.attachment.title')}
      footer={
        <>
          {command.error && (
            <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(command.error)} />
          )}
          {canDeliver && (
            <Button
              variant="accent"
              label={t('requests.attachment.deliver')}
              isLoading={pendingAction === 'deliver'}
              isDisabled={pendingAction === 'attachments'}
              onPress={() => sendPdf('deliver')}
            />
          )}
          <Button
            variant={canDeliver ? 'secondary' : 'primary'}
            label={t(canDeliver ? 'requests.attachment.keepOpen' : 'requests.attachment.send')}
            isLoading={pendingAction === 'attachments'}
            isDisabled={pendingAction === 'deliver'}
            onPress={() => sendPdf('attachments')}
          />
        </>
      }
      onDismiss={closeUnlessPending}
    >
      <MenuCard
        items={[
          {
            icon: FileText,
            title: pdf.name,
            subtitle: t('requests.attachment.preview'),
            onPress: () => navigation.navigate('PdfViewer', getPdfViewerParams(request, pdf)),
          },
        ]}
      />
      <DetailRow
        label={t('requests.attachment.recipient')}
        value={request.authorName ?? t('requests.guest')}
      />
      <DetailRow
        label={t(`requests.fields.${getAccountKind(request.section)}`)}
        value={request.billingAccountName}
      />
      <DetailRow
        label={t('requests.request')}
        value={joinDetails(
          t('requests.shortNumber', { number: request.number }),
          describeRequest(request, calendar),
        )}
      />
      <AppText variant="caption" color="mutedText">
        {t('requests.attachment.hint')}
      </AppText>
    </BottomSheet>
  );
}
