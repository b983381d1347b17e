import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { usePdf } from '../../hooks/files/usePdf';
import { useShareFile } from '../../hooks/files/useShareFile';
import type { SignDocument } from '../../types/documents';
import { describeOtherParty, getPdfFile } from '../../utils/documents/documents';
import { isStaff } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { IconButton, ScreenHeader, ScreenLayout } from '../common';
import { PdfContent } from '../files/PdfContent';
import { SigningActions } from './SigningActions';
import { WithdrawActions } from './WithdrawActions';

type AwaitingDocumentProps = { document: SignDocument };

/** The PDF fills the screen, so that it is read where it is signed. */
export function AwaitingDocument({ document }: AwaitingDocumentProps): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  const pdf = usePdf(getPdfFile(document));
  const shareFile = useShareFile();
  const [isRendered, setIsRendered] = useState(false);
  const { file } = pdf;
  const isRecipient = document.expertId === user.id;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={document.title}
          subtitle={joinDetails(
            describeOtherParty(document, isRecipient ? 'expert' : 'staff'),
            calendar.formatShortDate(document.createdAt),
          )}
          action={
            file && (
              <IconButton
                icon={Share}
                label={t('documents.files.sharePdf')}
                onPress={() => shareFile.mutate(file)}
              />
            )
          }
        />
      }
      footer={
        <>
          {isRecipient && (
            <SigningActions
              documentId={document.id}
              isPdfDisplayed={file !== undefined && isRendered}
            />
          )}
          {isStaff(user, 'expert') && <WithdrawActions document={document} />}
        </>
      }
      isScrollable={false}
    >
      <PdfContent pdf={pdf} onRenderEnd={setIsRendered} />
    </ScreenLayout>
  );
}
