import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useCancelBooking } from '../../hooks/rooms/useBookings';
import type { Booking } from '../../types/rooms';
import { AppText, Button, ConfirmDialog, type ButtonVariant } from '../common';

type CancelBookingButtonProps = { booking: Booking; variant: ButtonVariant };

export function CancelBookingButton({
  booking,
  variant,
}: CancelBookingButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOwner = useCurrentUser().id === booking.userId;
  const cancelBooking = useCancelBooking();
  const { openDialog, dialogProps } = useConfirmedAction(() =>
    cancelBooking.mutateAsync(booking.id),
  );

  return (
    <>
      <Button
        variant={variant}
        label={t('bookings.cancel')}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      {!isOnline && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('bookings.offline')}
        </AppText>
      )}
      <ConfirmDialog
        {...dialogProps}
        title={t('bookings.cancelDialog.title')}
        message={t(
          isOwner ? 'bookings.cancelDialog.ownerMessage' : 'bookings.cancelDialog.staffMessage',
        )}
        confirmLabel={t('bookings.cancelDialog.confirm')}
        dismissLabel={t('bookings.cancelDialog.dismiss')}
      />
    </>
  );
}
