import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import type { UnsentRequest } from '../../types/requestForms';
import { getErrorMessage } from '../../utils/errorMessages';
import { getSendDeadline } from '../../utils/requests/requestRules';
import { AppText, Badge, Banner, Button, ButtonRow, Card, ConfirmDialog, Divider } from '../common';
import { RequestSummary } from '../requests/RequestSummary';
import { UploadProgress } from './UploadProgress';

const STATUS_TONES: Record<UnsentRequest['status'], Tone> = {
  queued: 'neutral',
  sending: 'warning',
  failed: 'danger',
};

type UnsentRequestCardProps = {
  request: UnsentRequest;
  onRetry: () => void;
  onEdit: () => void;
  onDiscard: () => Promise<void>;
};

export function UnsentRequestCard({
  request,
  onRetry,
  onEdit,
  onDiscard,
}: UnsentRequestCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { openDialog, dialogProps } = useConfirmedAction(onDiscard);
  const { payload, status, error, uploadProgress } = request;
  const deadline = getSendDeadline(request)?.toISOString();
  const discardLabel = t('requestForms.unsent.discard');
  // A request that the server has refused would be refused again without an edit.
  const canRetry = (error?.status ?? 0) >= 500;

  return (
    <View>
      <Card>
        <RequestSummary
          content={payload}
          badge={
            <Badge label={t(`requestForms.unsent.status.${status}`)} tone={STATUS_TONES[status]} />
          }
        />
        <UploadProgress fraction={uploadProgress} />
        {status === 'queued' && (
          <>
            <Divider />
            <View style={styles.queuedRow}>
              <AppText variant="caption" color="mutedText" style={styles.queuedText}>
                {deadline
                  ? t('requestForms.unsent.deadlineHint', { time: calendar.formatTime(deadline) })
                  : t('requestForms.unsent.queuedHint')}
              </AppText>
              <Button variant="text" label={discardLabel} onPress={openDialog} />
            </View>
          </>
        )}
        {status === 'failed' && (
          <>
            <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />
            <ButtonRow>
              <Button variant="secondary" label={discardLabel} onPress={openDialog} />
              <Button
                variant={canRetry ? 'secondary' : 'primary'}
                label={t('requestForms.unsent.edit')}
                onPress={onEdit}
              />
              {canRetry && <Button label={t('queue.retry')} onPress={onRetry} />}
            </ButtonRow>
          </>
        )}
      </Card>
      <ConfirmDialog
        {...dialogProps}
        isVisible={dialogProps.isVisible && status !== 'sending'}
        title={t('requestForms.unsent.discardDialog.title')}
        message={t('requestForms.unsent.discardDialog.message')}
        confirmLabel={t('requestForms.unsent.discardDialog.confirm')}
        dismissLabel={t('requestForms.unsent.discardDialog.dismiss')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins absorb the text button's padding.
  queuedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
    marginBottom: -spacing.md,
  },
  queuedText: { flex: 1 },
});
