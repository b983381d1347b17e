import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps } from 'react';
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

  function getSendButtonProps(action: 'attachments' | 'deliver'): ComponentProps<typeof Button> {
    const isOwnAction = command.variables?.action === action;
    return {
      label: t(action === 'deliver' ? 'requests.attachment.deliver' : 'requests.attachment.send'),
      isLoading: command.isPending && isOwnAction,
      isDisabled: command.isPending && !isOwnAction,
      onPress: () => command.mutate({ action, body: { url: pdf.url } }, { onSuccess: onClose }),
    };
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
          {canDeliver && <Button variant="accent" {...getSendButtonProps('deliver')} />}
          <Button
            variant={canDeliver ? 'secondary' : 'primary'}
            {...getSendButtonProps('attachments')}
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
        {t(canDeliver ? 'requests.attachment.deliverHint' : 'requests.attachment.hint')}
      </AppText>
    </BottomSheet>
  );
}
