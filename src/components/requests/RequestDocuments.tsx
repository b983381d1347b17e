import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { usePdfUpload, type UploadedPdf } from '../../hooks/files/usePdfUpload';
import type { RequestDetail } from '../../types/requests';
import { listRequestEvents } from '../../utils/requests/requestDetails';
import { formatEventTime } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';
import { Banner, Button, Card, Divider, IconTile, ListRow, ProgressBar } from '../common';
import { AttachmentRow } from './AttachmentRow';
import { AttachmentSheet } from './AttachmentSheet';

type RequestDocumentsProps = { request: RequestDetail };

/** The attached and the removed PDFs and, for staff, the button that adds one. */
export function RequestDocuments({ request }: RequestDocumentsProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [uploadedPdf, setUploadedPdf] = useState<UploadedPdf | null>(null);
  const upload = usePdfUpload(setUploadedPdf);
  const events = listRequestEvents(request, 'attached', 'attachment_removed');

  return (
    <>
      {events.length > 0 && (
        <Card>
          {events.map(({ id, attachmentUrl: url, text: name, actorName, createdAt }, index) => (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              {url && name ? (
                <AttachmentRow request={request} attachment={{ url, name, createdAt }} />
              ) : (
                <ListRow
                  leading={<IconTile icon={FileX} tone="neutral" />}
                  title={t('requests.attachment.removed')}
                  titleColor="mutedText"
                  subtitle={joinDetails(actorName, formatEventTime(createdAt, calendar))}
                />
              )}
            </Fragment>
          ))}
        </Card>
      )}
      {request.actions.includes('attach') && (
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('requests.attach')}
          isLoading={upload.isPending}
          onPress={upload.pickPdf}
        />
      )}
      {upload.percent !== null && (
        <ProgressBar label={t('requests.uploading')} percent={upload.percent} />
      )}
      {upload.errorMessage !== undefined && (
        <Banner icon={CircleAlert} tone="danger" message={upload.errorMessage} />
      )}
      {uploadedPdf && (
        <AttachmentSheet request={request} pdf={uploadedPdf} onClose={() => setUploadedPdf(null)} />
      )}
    </>
  );
}
