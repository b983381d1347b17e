import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useReadership, useSendReminder } from '../../hooks/news/useReadership';
import { showToast } from '../../utils/toasts';
import { AppText, Button, Card, ConfirmDialog, ProgressBar, QueryFallback } from '../common';

const BLOCK_HEIGHTS = [140];

type ReadershipCardProps = { newsItemId: string };

/** How many have opened an announcement, with a reminder for the rest. */
export function ReadershipCard({ newsItemId }: ReadershipCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const readershipQuery = useReadership(newsItemId);
  const sendReminder = useSendReminder(newsItemId);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await sendReminder.mutateAsync();
    showToast(t('readership.reminded'));
  });

  if (!readershipQuery.data) {
    return <QueryFallback query={readershipQuery} blockHeights={BLOCK_HEIGHTS} />;
  }
  const { recipientCount, readCount, unreachedStudentCount, lastRemindedOn } = readershipQuery.data;
  const unreadCount = recipientCount - readCount;
  const isRemindedToday = lastRemindedOn === calendar.getToday();
  const summary = t('readership.summary', { count: recipientCount, readCount });

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {summary}
      </AppText>
      {recipientCount > 0 && (
        <ProgressBar label={summary} percent={Math.floor((readCount / recipientCount) * 100)} />
      )}
      {unreachedStudentCount > 0 && (
        <AppText variant="caption" color="mutedText">
          {t('readership.unreached', { count: unreachedStudentCount })}
        </AppText>
      )}
      {lastRemindedOn && unreadCount > 0 && (
        <AppText variant="caption" color="mutedText">
          {isRemindedToday
            ? t('readership.remindedToday')
            : t('readership.remindedOn', { date: calendar.formatShortDate(lastRemindedOn) })}
        </AppText>
      )}
      {unreadCount > 0 && !isRemindedToday && (
        <Button
          variant="secondary"
          icon={BellRing}
          label={t('readership.remind', { count: unreadCount })}
          onPress={openDialog}
        />
      )}
      <ConfirmDialog
        {...dialogProps}
        title={t('readership.dialog.title', { count: unreadCount })}
        message={t('readership.dialog.message')}
        confirmLabel={t('readership.dialog.confirm')}
        confirmVariant="primary"
      />
    </Card>
  );
}
