import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { Banner, Button, MenuCard, ProgressBar, type MenuItem } from '../../components/common';
import { useCalendar } from '../../hooks/common/useCalendar';
import { usePdfUpload } from '../../hooks/files/usePdfUpload';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { RequestDetail } from '../../types/requests';
import { formatEventTime } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';

type RequestDocumentsProps = { request: RequestDetail };

/** The attached PDFs and, for staff, the button that adds one. */
export function RequestDocuments({ request }: RequestDocumentsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const command = useRequestCommand(request.id, { showsErrorToast: true });
  const upload = usePdfUpload(({ url }) =>
    command.mutate({ action: 'attachments', body: { url } }),
  );

  const items = request.events.flatMap<MenuItem>(({ attachmentUrl, text, createdAt }) => {
    if (!attachmentUrl || !text) {
      return [];
    }
    const title = text.replace(/\.pdf$/, '');
    return {
      icon: FileText,
      tone: 'success',
      title,
      subtitle: joinDetails(t('requests.pdf'), formatEventTime(createdAt, calendar)),
      onPress: () =>
        navigation.navigate('PdfViewer', {
          title,
          subtitle: t('requests.shortNumber', { number: request.number }),
          filePath: attachmentUrl,
        }),
    };
  });

  return (
    <>
      {items.length > 0 && <MenuCard items={items} />}
      {request.actions.includes('attach') && (
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('requests.attach')}
          isLoading={upload.isPending || command.isPending}
          onPress={upload.pickPdf}
        />
      )}
      {upload.percent !== null && (
        <ProgressBar label={t('requests.uploading')} percent={upload.percent} />
      )}
      {upload.errorMessage !== undefined && (
        <Banner icon={CircleAlert} tone="danger" message={upload.errorMessage} />
      )}
    </>
  );
}
