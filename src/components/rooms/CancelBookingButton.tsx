import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useCancelBooking } from '../../hooks/rooms/useBookings';
import type { Booking, CancellationScope } from '../../types/rooms';
import { AppText, Button, ConfirmDialog, OptionRow, type ButtonVariant } from '../common';

const SCOPES: CancellationScope[] = ['single', 'following'];

type CancelBookingButtonProps = { booking: Booking; variant: ButtonVariant };

export function CancelBookingButton({
  booking,
  variant,
}: CancelBookingButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOwner = useCurrentUser().id === booking.userId;
  const [scope, setScope] = useState<CancellationScope>('single');
  const cancelBooking = useCancelBooking(booking.id);
  const { openDialog, dialogProps } = useConfirmedAction(() => cancelBooking.mutateAsync(scope));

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
        confirmLabel={t(`bookings.cancelDialog.confirm.${scope}`)}
        dismissLabel={t('bookings.cancelDialog.dismiss')}
      >
        {booking.seriesId ? (
          <View role="radiogroup" aria-label={t('bookings.cancel')}>
            {SCOPES.map(value => (
              <OptionRow
                key={value}
                role="radio"
                title={t(`bookings.cancelDialog.scopes.${value}`)}
                isSelected={value === scope}
                onPress={() => setScope(value)}
              />
            ))}
          </View>
        ) : null}
      </ConfirmDialog>
    </>
  );
}
