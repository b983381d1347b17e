import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QUEUE_STATUS_TONES } from '../../config/queueStatuses';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { UnsentRequest } from '../../types/queue';
import { getEntryMessage } from '../../utils/queue/entries';
import { getSendDeadline } from '../../utils/requests/requestRules';
import { AppText, Badge, Banner, Button, ButtonRow, Card, ConfirmDialog, Divider } from '../common';
import { RequestSummary } from './RequestSummary';
import { UploadProgress } from './UploadProgress';

type UnsentRequestCardProps = {
  request: UnsentRequest;
  onRetry: () => void;
  onEdit: () => void;
  onDiscard: () => Promise<void>;
  onOpenSaved: (requestId: string) => void;
};

export function UnsentRequestCard({
  request,
  onRetry,
  onEdit,
  onDiscard,
  onOpenSaved,
}: UnsentRequestCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const { openDialog, dialogProps } = useConfirmedAction(onDiscard);
  const { payload, status, problem, uploadProgress, unconfirmedVersion, savedRecordId } = request;
  const explanation = getEntryMessage(request);
  const conflict = problem?.code === 'not_cancelled' ? 'not_cancelled' : 'earlier_version_saved';
  const statusLabel = t(`queue.request.status.${savedRecordId ? conflict : status}`);

  function getQueuedHint(): string {
    // The deadline does not apply to an order that the server may have.
    const deadline = unconfirmedVersion ? null : getSendDeadline(request);
    if (deadline) {
      return t('queue.request.deadlineHint', { time: calendar.formatTime(deadline.toISOString()) });
    }
    return t(unconfirmedVersion ? 'queue.request.unconfirmedHint' : 'queue.request.queuedHint');
  }

  function renderActions(): ReactNode {
    if (savedRecordId) {
      return (
        <ButtonRow>
          <Button variant="secondary" label={t('queue.request.dismiss')} onPress={onDiscard} />
          <Button label={t('queue.request.openSaved')} onPress={() => onOpenSaved(savedRecordId)} />
        </ButtonRow>
      );
    }
    if (problem) {
      // A request that the server has rejected would be rejected again without an edit.
      const canRetry = status === 'unconfirmed' || (problem.status ?? 0) >= 500;
      return (
        <ButtonRow>
          <Button variant="secondary" label={t('queue.discard')} onPress={openDialog} />
          <Button
            variant={canRetry ? 'secondary' : 'primary'}
            label={t('queue.edit')}
            onPress={onEdit}
          />
          {canRetry && <Button label={t('queue.retry')} onPress={onRetry} />}
        </ButtonRow>
      );
    }
    return (
      status === 'queued' && (
        <>
          <Divider />
          <View style={styles.queuedRow}>
            <AppText variant="caption" color="mutedText" style={styles.queuedText}>
              {getQueuedHint()}
            </AppText>
            <Button variant="text" label={t('queue.discard')} onPress={openDialog} />
            {request.retryProblem && isOnline && (
              <Button variant="text" label={t('queue.retry')} onPress={onRetry} />
            )}
          </View>
        </>
      )
    );
  }

  return (
    <View>
      <Card>
        <RequestSummary
          content={payload}
          badge={<Badge label={statusLabel} tone={QUEUE_STATUS_TONES[status]} />}
        />
        <UploadProgress fraction={uploadProgress} />
        {explanation !== undefined && (
          <Banner
            icon={CircleAlert}
            tone={status === 'failed' ? 'danger' : 'warning'}
            message={explanation}
          />
        )}
        {renderActions()}
      </Card>
      <ConfirmDialog
        {...dialogProps}
        isVisible={dialogProps.isVisible && status !== 'sending'}
        title={t('queue.request.discardDialog.title')}
        message={t(
          `queue.request.discardDialog.${unconfirmedVersion ? 'unconfirmedMessage' : 'message'}`,
        )}
        confirmLabel={t('queue.request.discardDialog.confirm')}
        dismissLabel={t('queue.request.discardDialog.dismiss')}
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
