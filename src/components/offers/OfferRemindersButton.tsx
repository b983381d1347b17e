import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useSendOfferReminders } from '../../hooks/offers/useOfferMutations';
import type { Offer } from '../../types/offers';
import { showToast } from '../../utils/toasts';
import { Button, ConfirmDialog } from '../common';

type OfferRemindersButtonProps = { offer: Offer; unansweredCount: number };

export function OfferRemindersButton({
  offer,
  unansweredCount,
}: OfferRemindersButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRemindedToday = offer.lastRemindedOn === useCalendar().getToday();
  const sendReminders = useSendOfferReminders(offer.id);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    const { studentCount } = await sendReminders.mutateAsync();
    showToast(t('offers.reminders.sent', { count: studentCount }));
  });

  return (
    <>
      <Button
        icon={BellRing}
        label={t(isRemindedToday ? 'offers.reminders.sentToday' : 'offers.reminders.open')}
        isDisabled={isRemindedToday || !isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('offers.reminders.title')}
        message={t('offers.reminders.message', { count: unansweredCount })}
        confirmLabel={t('offers.reminders.confirm')}
        confirmVariant="primary"
      />
    </>
  );
}
