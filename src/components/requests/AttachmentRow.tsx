import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRemoveAttachment } from '../../hooks/requests/useRequestDetail';
import type { Attachment, RequestDetail } from '../../types/requests';
import { isStaff } from '../../utils/memberships/memberships';
import { getPdfViewerParams } from '../../utils/requests/requestDetails';
import { formatEventTime } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';
import { Icon, IconTile, ListRow, RemoveButton, Touchable } from '../common';

type AttachmentRowProps = { request: RequestDetail; attachment: Attachment };

export function AttachmentRow({ request, attachment }: AttachmentRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const canRemove = isStaff(useSessionUser(), request.section);
  const removeAttachment = useRemoveAttachment(request.id);
  const viewerParams = getPdfViewerParams(request, attachment);
  const { title } = viewerParams;
  const name = request.authorName ?? t('requests.attachment.guest');

  return (
    <View style={styles.row}>
      <Touchable onPress={() => navigation.navigate('PdfViewer', viewerParams)} style={styles.file}>
        <ListRow
          isClamped
          leading={<IconTile icon={FileText} tone="success" />}
          title={title}
          subtitle={joinDetails(t('requests.pdf'), formatEventTime(attachment.createdAt, calendar))}
          trailing={!canRemove && <Icon icon={ChevronRight} color="mutedText" size={18} />}
        />
      </Touchable>
      {canRemove && (
        <RemoveButton
          label={t('requests.attachment.remove', { title })}
          dialog={{
            title: t('requests.attachment.removeDialog.title', { title }),
            message: t('requests.attachment.removeDialog.message', { name }),
            confirmLabel: t('requests.attachment.removeDialog.confirm'),
          }}
          onRemove={() => removeAttachment.mutateAsync(attachment.url)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  file: { flex: 1 },
});
